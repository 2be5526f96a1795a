import { fetchAssignments } from "../../../core/api/assignmentList";
import type { Assignment } from "../../../core/api/assignments";
import type { Candidate, Vacancy } from "../../../core/api/plans";
import { addDays, toCalendarDate } from "../../../core/format/dates";

interface Extension {
  assignment: Assignment;
  /** The side of `assignment` that the vacancy adjoins. */
  side: "start" | "end";
}

/** Finds the assignment of `candidate` that adjoins `vacancy` on the same vessel and in its role. */
export async function findExtension(
  { userId, reasons }: Candidate,
  { vesselId, roleOnBoard, start, end }: Vacancy,
): Promise<Extension | undefined> {
  if (!reasons.some(({ code }) => code === "stays_on_board")) return undefined;

  const dates = { from: addDays(toCalendarDate(start), -1), to: toCalendarDate(end) };
  const assignments = (await fetchAssignments({ userId, vesselId, ...dates })).filter(
    (assignment) => assignment.roleOnBoard === roleOnBoard,
  );
  const earlier = assignments.find((item) => Date.parse(item.end) === Date.parse(start));
  if (earlier) return { assignment: earlier, side: "end" };
  const later = assignments.find((item) => Date.parse(item.start) === Date.parse(end));
  return later && { assignment: later, side: "start" };
}
