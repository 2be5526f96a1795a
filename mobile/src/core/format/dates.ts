/**
 * Dates and times in the active language.
 *
 * Timestamps are shown in the company's time zone unless `timeZone` is given. A calendar date
 * ("2027-05-01") is the same day in every time zone.
 */
import dayjs, { type Dayjs } from "dayjs";
import "dayjs/locale/de";
import dutchLocale from "dayjs/locale/nl";
import updateLocale from "dayjs/plugin/updateLocale";
import utc from "dayjs/plugin/utc";

import { getLanguage, i18n } from "../i18n/i18n";
import { getUtcOffset, resolveLocalTime } from "./utcOffsets";

dayjs.extend(utc);
dayjs.extend(updateLocale);
// "ma 25 jan": Day.js gives Dutch weekdays a full stop, but not the months.
dayjs.updateLocale("nl", { weekdaysShort: dutchLocale.weekdaysMin });

/** An ISO timestamp, a calendar date, epoch milliseconds or a Day.js object. */
export type DateInput = string | number | Dayjs;

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";
const LOCAL_TIME_PATTERN = /^\d{4}-\d\d-\d\d(T[\d:.]+)?$/;
const DAY_OF_MONTH_FORMATS = { en: "D", nl: "D", de: "D." };
const WEEKDAY_SEPARATORS = { en: " ", nl: " ", de: ", " };
export const DAYS_PER_WEEK = 7;
const DAYS_PER_MONTH = 30.4;
const MAX_RELATIVE_DAYS = 20;
const MAX_RELATIVE_WEEKS = 12;
const MINUTES_PER_HOUR = 60;

let companyTimeZone = "Europe/Amsterdam";

export function setCompanyTimeZone(timeZone: string): void {
  companyTimeZone = timeZone;
}

/**
 * A string without an offset, such as "2027-05-01T12:00", is read as local to `timeZone`. The
 * result has a fixed offset, so arithmetic on it ignores clock changes; use `addDays` instead.
 */
export function toZonedTime(value: DateInput, timeZone = companyTimeZone): Dayjs {
  const parsed = dayjs.utc(value);
  if (!parsed.isValid()) return parsed;
  const isLocal = typeof value === "string" && LOCAL_TIME_PATTERN.test(value);
  const time = isLocal ? resolveLocalTime(parsed.valueOf(), timeZone) : parsed.valueOf();
  return dayjs.utc(time).utcOffset(getUtcOffset(time, timeZone)).locale(getLanguage());
}

/** "2027-05-01" */
export function toCalendarDate(value: DateInput, timeZone?: string): string {
  return toZonedTime(value, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** ("2027-05-01", "12:00") gives "2027-05-01T12:00:00+02:00". */
export function toTimestamp(calendarDate: string, time: string, timeZone?: string): string {
  return toZonedTime(`${calendarDate}T${time}`, timeZone).format();
}

export function getToday(timeZone?: string): string {
  return toCalendarDate(Date.now(), timeZone);
}

export function addDays(calendarDate: string, dayCount: number): string {
  return dayjs.utc(calendarDate).add(dayCount, "day").format(CALENDAR_DATE_FORMAT);
}

/** The number of calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput, timeZone?: string): number {
  return dayjs
    .utc(toCalendarDate(end, timeZone))
    .diff(dayjs.utc(toCalendarDate(start, timeZone)), "day");
}

function getDayFormat(): string {
  return DAY_OF_MONTH_FORMATS[getLanguage()];
}

function getWeekdayFormat(weekdayToken: "ddd" | "dddd"): string {
  return `${weekdayToken}${WEEKDAY_SEPARATORS[getLanguage()]}${getDayFormat()}`;
}

function formatWithOptionalYear(time: Dayjs, format: string): string {
  const isCurrentYear = time.year() === toZonedTime(Date.now()).year();
  return time.format(isCurrentYear ? format : `${format} YYYY`);
}

/** "25 Jan", with the year when it is not the current one. */
export function formatDate(value: DateInput, timeZone?: string): string {
  return formatWithOptionalYear(toZonedTime(value, timeZone), `${getDayFormat()} MMM`);
}

/** "25 Jan 2027" */
export function formatDateWithYear(value: DateInput, timeZone?: string): string {
  return toZonedTime(value, timeZone).format(`${getDayFormat()} MMM YYYY`);
}

/** "Mon 25 Jan" */
export function formatWeekdayDate(value: DateInput, timeZone?: string): string {
  return formatWithOptionalYear(toZonedTime(value, timeZone), `${getWeekdayFormat("ddd")} MMM`);
}

/** "Monday 25 January" */
export function formatLongDate(value: DateInput, timeZone?: string): string {
  return formatWithOptionalYear(toZonedTime(value, timeZone), `${getWeekdayFormat("dddd")} MMMM`);
}

/** "08:05" */
export function formatTime(value: DateInput, timeZone?: string): string {
  return toZonedTime(value, timeZone).format("HH:mm");
}

/** "25 Jan, 08:05" */
export function formatDateTime(value: DateInput, timeZone?: string): string {
  return `${formatDate(value, timeZone)}, ${formatTime(value, timeZone)}`;
}

/** "25 – 31 Jan", "15 Feb – 8 Mar", or one date when both fall on the same day. */
export function formatDateRange(start: DateInput, end: DateInput, timeZone?: string): string {
  const startTime = toZonedTime(start, timeZone);
  const endText = formatDate(end, timeZone);
  const endTime = toZonedTime(end, timeZone);
  if (startTime.year() !== endTime.year()) return `${formatDate(start, timeZone)} – ${endText}`;

  const isSameMonth = startTime.month() === endTime.month();
  if (isSameMonth && startTime.date() === endTime.date()) return endText;

  const startText = startTime.format(isSameMonth ? getDayFormat() : `${getDayFormat()} MMM`);
  return `${startText} – ${endText}`;
}

/** "Today", "Yesterday", "4 days ago", "In 5 weeks" */
export function formatRelativeDay(value: DateInput, timeZone?: string): string {
  const dayOffset = countDaysBetween(Date.now(), value, timeZone);
  if (dayOffset === 0) return i18n.t("relative.today");
  if (dayOffset === 1) return i18n.t("relative.tomorrow");
  if (dayOffset === -1) return i18n.t("relative.yesterday");

  const dayCount = Math.abs(dayOffset);
  if (dayCount <= MAX_RELATIVE_DAYS) {
    return i18n.t(dayOffset > 0 ? "relative.inDays" : "relative.daysAgo", { count: dayCount });
  }
  const weekCount = Math.round(dayCount / DAYS_PER_WEEK);
  if (weekCount <= MAX_RELATIVE_WEEKS) {
    return i18n.t(dayOffset > 0 ? "relative.inWeeks" : "relative.weeksAgo", { count: weekCount });
  }
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return i18n.t(dayOffset > 0 ? "relative.inMonths" : "relative.monthsAgo", { count: monthCount });
}

/** A past instant: "Just now", "12 min ago", "Yesterday, 08:05", "3 Jan, 08:05" */
export function formatRelativeTime(value: DateInput): string {
  const minuteCount = dayjs().diff(value, "minute");
  if (minuteCount < 1) return i18n.t("relative.justNow");
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t("relative.minutesAgo", { count: minuteCount });

  const isTodayOrYesterday = countDaysBetween(value, Date.now()) <= 1;
  return isTodayOrYesterday
    ? `${formatRelativeDay(value)}, ${formatTime(value)}`
    : formatDateTime(value);
}

/** The elapsed time between two timestamps: "2 h 55 min" */
export function formatDuration(start: DateInput, end: DateInput): string {
  const minuteCount = dayjs(end).diff(start, "minute");
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  return hours > 0
    ? i18n.t("duration.hoursAndMinutes", { hours, minutes })
    : i18n.t("duration.minutes", { minutes });
}
