import type { Assignment } from "../../core/api/assignments";
import { formatPeriod } from "../../core/format/periods";

/** "Andrei Popescu · 18 Jan – 15 Feb" */
export function formatAssignment(assignment: Assignment): string {
  return `${assignment.userName} · ${formatPeriod(assignment)}`;
}
