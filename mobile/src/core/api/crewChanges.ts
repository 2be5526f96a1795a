import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { INVALIDATES_ASSIGNMENTS, PLAN_RESOURCES } from "./assignments";
import { api, unwrap, type Schemas } from "./client";
import type { DayWindow } from "./plans";

export type CrewChange = Schemas["CrewChange"];
export type CrewChangeParticipant = Schemas["CrewChangeParticipant"];

/** Without `vesselId`, the office gets the whole fleet. */
export function useCrewChanges(
  { startDate, dayCount }: DayWindow,
  vesselId?: string,
): UseQueryResult<CrewChange[]> {
  const query = { from: startDate, days: dayCount, vesselId };
  return useQuery({
    queryKey: ["crew-changes", query],
    queryFn: async () =>
      (await unwrap(api.GET("/api/crew-changes", { params: { query } }))).results,
    // A captain reads the crew changes of one vessel, often without a signal.
    meta: { dependsOn: [...PLAN_RESOURCES, "tickets"], persist: vesselId !== undefined },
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
