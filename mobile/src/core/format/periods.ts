import {
  addDays,
  countDaysBetween,
  formatDateRange,
  formatDateTime,
  formatTime,
  toCalendarDate,
  toZonedTime,
} from "./dates";
import { preventLineBreaks } from "./text";

/** A half-open period between two ISO timestamps. */
export interface Period {
  start: string;
  end: string;
}

/** The last calendar date that `period` covers: an end at midnight does not cover that day. */
export function getLastDate(period: Pick<Period, "end">): string {
  return toCalendarDate(Date.parse(period.end) - 1);
}

/** The duration in days. The two half days of a noon-to-noon period count as one. */
export function countPeriodDays(period: Period): number {
  return Math.max(1, countDaysBetween(period.start, period.end));
}

/** The period from the start of `startDate` to the end of `endDate`. */
export function toWholeDayPeriod(dates: { startDate: string; endDate: string }): Period {
  return {
    start: toZonedTime(dates.startDate).format(),
    end: toZonedTime(addDays(dates.endDate, 1)).format(),
  };
}

export function hasStarted(period: Period): boolean {
  return Date.parse(period.start) <= Date.now();
}

export function hasEnded(period: Period): boolean {
  return Date.parse(period.end) <= Date.now();
}

export function doPeriodsOverlap(first: Period, second: Period): boolean {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

/** "25 – 31 Jan". A line breaks only at the dash. */
export function formatPeriod(period: Period): string {
  return preventLineBreaks(formatDateRange(period.start, getLastDate(period)));
}

/** "25 Jan, 12:00 – 8 Feb, 12:00" or "25 Jan, 08:00 – 18:00". A line breaks only at the dash. */
export function formatPeriodWithTimes(period: Period): string {
  const isSameDay = countDaysBetween(period.start, period.end) === 0;
  const endText = isSameDay ? formatTime(period.end) : formatDateTime(period.end);
  return [formatDateTime(period.start), endText].map(preventLineBreaks).join(" – ");
}
