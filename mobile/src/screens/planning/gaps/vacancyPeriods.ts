import type { Vacancy } from "../../../core/api/plans";
import {
  addDays,
  countDaysBetween,
  getToday,
  toCalendarDate,
  toTimestamp,
  toZonedTime,
} from "../../../core/format/dates";
import { DEFAULT_DAY_COUNT } from "../assignment/assignmentSchema";
import { DEFAULT_CHANGE_TIME } from "../fields";

/** The server warns about any longer period on board. */
const MAX_TURN_DAY_COUNT = 31;
const START_STEP_MS = 15 * 60_000;

function startNoEarlierThan(vacancy: Vacancy, time: number): Vacancy {
  const isInside = Date.parse(vacancy.start) < time && time < Date.parse(vacancy.end);
  return isInside ? { ...vacancy, start: toZonedTime(time).format() } : vacancy;
}

export function exceedsOneTurn({ start, end }: Vacancy): boolean {
  return countDaysBetween(start, end) > MAX_TURN_DAY_COUNT;
}

/** Shortens a vacancy that is too long for one person to the default length of an assignment. */
function limitToFirstTurn(vacancy: Vacancy): Vacancy {
  if (!exceedsOneTurn(vacancy)) return vacancy;
  const endDate = addDays(toCalendarDate(vacancy.start), DEFAULT_DAY_COUNT);
  return { ...vacancy, end: toTimestamp(endDate, DEFAULT_CHANGE_TIME) };
}

/**
 * The part of `gap` to find candidates for. It keeps today's elapsed hours, because the server
 * identifies the leaver by the start.
 */
export function getOfferedVacancy(gap: Vacancy): Vacancy {
  return limitToFirstTurn(startNoEarlierThan(gap, toZonedTime(getToday()).valueOf()));
}

/** Starts an open vacancy at `now`, rounded down so that planning it leaves no gap before it. */
export function removeElapsedTime(vacancy: Vacancy, now: number): Vacancy {
  return startNoEarlierThan(vacancy, now - (now % START_STEP_MS));
}
