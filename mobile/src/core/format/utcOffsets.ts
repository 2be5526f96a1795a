/**
 * UTC offsets of named time zones, in minutes.
 *
 * Day.js's timezone plugin is wrong on iOS. It reads `formatToParts` with a zone name, and Hermes
 * there splits "GMT+1" and labels the "1" as a date or time field (facebook/hermes#1601).
 */
const MINUTE_MS = 60_000;
const HOURS_PER_DAY = 24;
const DAY_MS = HOURS_PER_DAY * 60 * MINUTE_MS;
/** Clocks change only at a multiple of this interval. */
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

// Each Intl call is slow on Hermes, and a timeline converts hundreds of times.
const formatters = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function computeUtcOffset(time: number, timeZone: string): number {
  // "01/25/2027, 08:05". Some engines write the hour after midnight as 24.
  const fields = getFormatter(timeZone).format(time).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  return (Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute) - time) / MINUTE_MS;
}

/** The offset at `time`, which is in epoch milliseconds. */
export function getUtcOffset(time: number, timeZone: string): number {
  const intervalStart = Math.floor(time / CACHE_INTERVAL_MS) * CACHE_INTERVAL_MS;
  const cacheKey = `${timeZone} ${intervalStart}`;
  const offset = offsets.get(cacheKey) ?? computeUtcOffset(intervalStart, timeZone);
  offsets.set(cacheKey, offset);
  return offset;
}

/**
 * The epoch milliseconds of a local time, which `localTime` encodes as if it were UTC. A repeated
 * local time gives its first occurrence, and a skipped one moves forward by the clock change.
 */
export function resolveLocalTime(localTime: number, timeZone: string): number {
  const earlierOffset = getUtcOffset(localTime - DAY_MS, timeZone);
  const laterOffset = getUtcOffset(localTime + DAY_MS, timeZone);
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getUtcOffset(localTime - offset * MINUTE_MS, timeZone) === offset,
  );
  return localTime - (validOffset ?? earlierOffset) * MINUTE_MS;
}
