import type { Board, BoardAssignment, BoardVessel } from "../../../core/api/plans";
import { groupBy } from "../../../core/groupBy";
import { matchesSearch } from "../../../ui/matchesSearch";

export type TimelineView = "vessels" | "people";

export type BoardRowData = { id: string; name: string; assignments: BoardAssignment[] } & (
  { vessel: BoardVessel } | { person: Board["people"][number] }
);

/** A vessel also matches `searchText` by the people planned on it. */
export function listBoardRows(
  board: Board,
  view: TimelineView,
  searchText: string,
): BoardRowData[] {
  const groups = groupBy(board.assignments, ({ vesselId, userId }) =>
    view === "vessels" ? vesselId : userId,
  );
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
