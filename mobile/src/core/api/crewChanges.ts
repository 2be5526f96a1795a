import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { countDaysBetween, getToday } from "../format/dates";
import { INVALIDATES_ASSIGNMENTS, PLAN_RESOURCES, type Assignment } from "./assignments";
import { api, unwrap, type Schemas } from "./client";
import type { DayWindow } from "./plans";

export type CrewChange = Schemas["CrewChange"];
export type CrewChangeParticipant = Schemas["CrewChangeParticipant"];

const MAX_UPCOMING_DAY_COUNT = 60;

async function fetchCrewChanges(
  { startDate, dayCount }: DayWindow,
  vesselId: string | undefined,
): Promise<CrewChange[]> {
  const query = { from: startDate, days: dayCount, vesselId };
  return (await unwrap(api.GET("/api/crew-changes", { params: { query } }))).results;
}

/** Without `vesselId`, the office gets the whole fleet. */
export function useCrewChanges(
  dayWindow: DayWindow,
  vesselId?: string,
): UseQueryResult<CrewChange[]> {
  return useQuery({
    queryKey: ["crew-changes", dayWindow, vesselId],
    queryFn: () => fetchCrewChanges(dayWindow, vesselId),
    meta: { dependsOn: [...PLAN_RESOURCES, "tickets"] },
  });
}

/**
 * For a captain: the crew changes from today to the end of the current assignment. The key holds
 * no start date, so that the stored result is still found offline on a later day.
 */
export function useUpcomingCrewChanges(
  { vesselId, end }: Assignment,
  { enabled = true } = {},
): UseQueryResult<CrewChange[]> {
  return useQuery({
    queryKey: ["crew-changes", "upcoming", vesselId, end],
    queryFn() {
      const startDate = getToday();
      const dayCount = Math.min(countDaysBetween(startDate, end) + 1, MAX_UPCOMING_DAY_COUNT);
      return fetchCrewChanges({ startDate, dayCount }, vesselId);
    },
    select: (crewChanges) => crewChanges.filter(({ date }) => date >= getToday()),
    enabled,
    meta: { dependsOn: PLAN_RESOURCES, persist: true },
  });
}

export function useMoveCrewChange(): UseMutationResult<
  unknown,
  Error,
  Schemas["CrewChangeMoveRequest"]
> {
  return useMutation({
    mutationFn: (body) => api.POST("/api/crew-changes/move", { body }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}

export function useSetCrewChangeLocation(): UseMutationResult<
  unknown,
  Error,
  Schemas["CrewChangeLocationRequest"]
> {
  return useMutation({
    mutationFn: (body) => api.POST("/api/crew-changes/location", { body }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}
