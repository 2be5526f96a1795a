import type { UseQueryResult } from "@tanstack/react-query";

import { hasEnded, hasStarted } from "../format/periods";
import { useCurrentUser } from "../session/session";
import { useNow } from "../useNow";
import { type AssignmentDetail, useSchedule } from "./assignments";

interface CurrentAssignment {
  query: UseQueryResult<AssignmentDetail[]>;
  current: AssignmentDetail | undefined;
  /** Whether the user is on board with a captain's rights, which the office has too. */
  isCaptain: boolean;
  next: AssignmentDetail | undefined;
}

/** Follows the clock rather than the server, so a crew change also takes effect offline. */
export function useCurrentAssignment(): CurrentAssignment {
  const query = useSchedule();
  const { role } = useCurrentUser();
  useNow();
  const unfinished = (query.data ?? []).filter((assignment) => !hasEnded(assignment));
  const current = unfinished.find(hasStarted);
  return {
    query,
    current,
    isCaptain: current !== undefined && (role !== "crew" || current.roleOnBoard === "captain"),
    next: unfinished.find((assignment) => !hasStarted(assignment)),
  };
}
