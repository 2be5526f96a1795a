import { addDays, toZonedTime } from "../../core/format/dates";
import type { Period } from "../../core/format/periods";

/** Consecutive calendar days in the company's time zone, drawn as columns of equal width. */
export interface TimeScale {
  dates: string[];
  /** The local midnights around `dates`, in epoch milliseconds: one more than there are dates. */
  dayBoundaries: number[];
}

/** The visible part of a period, in days from the start of the scale. */
export interface DaySpan {
  startOffset: number;
  endOffset: number;
  isStartVisible: boolean;
  isEndVisible: boolean;
}

export function createTimeScale(startDate: string, dayCount: number): TimeScale {
  const dates = Array.from({ length: dayCount + 1 }, (_, index) => addDays(startDate, index));
  return {
    dates: dates.slice(0, -1),
    dayBoundaries: dates.map((date) => toZonedTime(date).valueOf()),
  };
}

/**
 * The position of `time` in days, clamped to the scale. Midnight is a whole number also after
 * a day of 23 or 25 hours.
 */
export function getDayOffset({ dates, dayBoundaries }: TimeScale, time: number): number {
  const endIndex = dayBoundaries.findIndex((boundary) => boundary > time);
  if (endIndex === 0) return 0;

  const dayStart = dayBoundaries[endIndex - 1];
  const dayEnd = dayBoundaries[endIndex];
  if (dayStart === undefined || dayEnd === undefined) return dates.length;
  return endIndex - 1 + (time - dayStart) / (dayEnd - dayStart);
}

/** A period outside the scale has an empty span at the nearer edge. */
export function getDaySpan(scale: TimeScale, period: Period): DaySpan {
  const start = Date.parse(period.start);
  const end = Date.parse(period.end);
  return {
    startOffset: getDayOffset(scale, start),
    endOffset: getDayOffset(scale, end),
    isStartVisible: scale.dayBoundaries.some((boundary) => boundary <= start),
    isEndVisible: scale.dayBoundaries.some((boundary) => boundary >= end),
  };
}
