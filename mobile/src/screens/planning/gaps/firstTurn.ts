import type { Vacancy } from "../../../core/api/plans";
import { addDays, countDaysBetween, toCalendarDate, toTimestamp } from "../../../core/format/dates";
import { DEFAULT_DAY_COUNT } from "../assignment/assignmentSchema";
import { DEFAULT_CHANGE_TIME } from "../fields";

/** The server warns about any longer period on board. */
const MAX_TURN_DAY_COUNT = 31;

export function exceedsOneTurn({ start, end }: Vacancy): boolean {
  return countDaysBetween(start, end) > MAX_TURN_DAY_COUNT;
}

/** Shortens a vacancy that is too long for one person to the default length of an assignment. */
export function limitToFirstTurn(vacancy: Vacancy): Vacancy {
  if (!exceedsOneTurn(vacancy)) return vacancy;
  const endDate = addDays(toCalendarDate(vacancy.start), DEFAULT_DAY_COUNT);
  return { ...vacancy, end: toTimestamp(endDate, DEFAULT_CHANGE_TIME) };
}
