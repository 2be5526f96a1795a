import dayjs from "dayjs";
import "dayjs/locale/de";
import "dayjs/locale/nl";
import { useTranslation } from "react-i18next";

/** Inclusive calendar dates ("YYYY-MM-DD"). `endDate` is null until the second day is chosen. */
export interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

export const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

/** Returns a function that applies a Day.js pattern to a calendar date in the active language. */
export function useDateFormatter(): (date: string, pattern: string) => string {
  const { language } = useTranslation().i18n;
  return (date, pattern) =>
    dayjs(date)
      .locale(language)
      .format(language === "de" ? pattern.replace("D M", "D. M") : pattern);
}
