import type { Board, BoardAssignment, BoardVessel } from "../../../core/api/plans";
import { matchesSearch } from "../../../ui/matchesSearch";

export type TimelineView = "vessels" | "people";

export type BoardRowData = { id: string; name: string; assignments: BoardAssignment[] } & (
  { vessel: BoardVessel } | { person: Board["people"][number] }
);

/** Hermes has no `Map.groupBy`. */
function groupAssignments(
  assignments: readonly BoardAssignment[],
  key: "vesselId" | "userId",
): Map<string, BoardAssignment[]> {
  const groups = new Map<string, BoardAssignment[]>();
  for (const assignment of assignments) {
    groups.set(assignment[key], [...(groups.get(assignment[key]) ?? []), assignment]);
  }
  return groups;
}

/** A vessel also matches `searchText` by the people planned on it. */
export function listBoardRows(
  board: Board,
  view: TimelineView,
  searchText: string,
): BoardRowData[] {
  const groups = groupAssignments(board.assignments, view === "vessels" ? "vesselId" : "userId");
  const subjects =
    view === "vessels"
      ? board.vessels.map((vessel) => ({ id: vessel.id, name: vessel.name, vessel }))
      : board.people.map((person) => ({ id: person.id, name: person.name, person }));
  return subjects
    .map((subject) => ({ ...subject, assignments: groups.get(subject.id) ?? [] }))
    .filter(({ name, assignments }) =>
      matchesSearch(searchText, name, ...assignments.map(({ userName }) => userName)),
    );
}
