import type { UseQueryResult } from "@tanstack/react-query";

import { hasEnded, hasStarted } from "../format/periods";
import { useNow } from "../useNow";
import { type AssignmentDetail, useSchedule } from "./assignments";

interface CurrentAssignment {
  query: UseQueryResult<AssignmentDetail[]>;
  current: AssignmentDetail | undefined;
  next: AssignmentDetail | undefined;
}

/** Follows the clock rather than the server, so a crew change also takes effect offline. */
export function useCurrentAssignment(): CurrentAssignment {
  const query = useSchedule();
  useNow();
  const unfinished = (query.data ?? []).filter((assignment) => !hasEnded(assignment));
  return {
    query,
    current: unfinished.find(hasStarted),
    next: unfinished.find((assignment) => !hasStarted(assignment)),
  };
}
