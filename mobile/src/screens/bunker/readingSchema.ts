import dayjs from "dayjs";
import { z } from "zod";

import { dateSchema, timeSchema } from "../../components/form";
import { formatTime, toCalendarDate, toTimestamp } from "../../core/format/dates";
import { formatLitres, parseWholeNumber } from "../../core/format/numbers";
import { i18n } from "../../core/i18n/i18n";

export const MAX_LEVEL_LITRES = 2_000_000;
const MAX_COUNTER_READING = 999_999_999;
const MAX_CLOCK_SKEW_MINUTES = 5;

function isWholeNumberUpTo(text: string, maximum: number): boolean {
  return (parseWholeNumber(text) ?? Infinity) <= maximum;
}

export function formatLevelRangeError(): string {
  return i18n.t("bunker:validation.levelRange", { max: formatLitres(MAX_LEVEL_LITRES) });
}

export const levelSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t("bunker:validation.levelRequired") })
  .refine((text) => isWholeNumberUpTo(text, MAX_LEVEL_LITRES), { error: formatLevelRangeError })
  .transform(parseWholeNumber)
  .pipe(z.number());

/** An empty text gives null. */
export const counterSchema = z
  .string()
  .trim()
  .refine((text) => text === "" || isWholeNumberUpTo(text, MAX_COUNTER_READING), {
    error: () => i18n.t("bunker:validation.counter"),
  })
  .transform(parseWholeNumber);

export const takenAtSchema = z
  .object({ date: dateSchema, time: timeSchema })
  .refine(
    ({ date, time }) =>
      dayjs(toTimestamp(date, time)).diff(dayjs(), "minute", true) <= MAX_CLOCK_SKEW_MINUTES,
    {
      path: ["time"],
      error: () => i18n.t("bunker:errors.time_in_future"),
    },
  );

export function toDateAndTime(takenAt: string | number): z.input<typeof takenAtSchema> {
  return { date: toCalendarDate(takenAt), time: formatTime(takenAt) };
}
