import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Period } from "../format/periods";
import { PLAN_RESOURCES, type RoleOnBoard } from "./assignments";
import { api, unwrap, type Schemas } from "./client";

export type Board = Schemas["Board"];
export type BoardAbsence = Schemas["BoardAbsence"];
export type BoardAssignment = Schemas["BoardAssignment"];
export type BoardVessel = Schemas["BoardVessel"];
export type VesselPlan = Schemas["VesselPlan"];
export type Gap = Schemas["Gap"];
export type Availability = Schemas["Availability"];
export type Candidate = Schemas["Candidate"];
export type Conflict = Schemas["Conflict"];

export interface DayWindow {
  startDate: string;
  dayCount: number;
}

/** A role to fill on a vessel. */
export interface Vacancy extends Period {
  vesselId: string;
  roleOnBoard: RoleOnBoard;
}

/** Keeps the previous window on screen while the next one loads. */
export function useBoard({ startDate, dayCount }: DayWindow): UseQueryResult<Board> {
  return useQuery({
    queryKey: ["board", startDate, dayCount],
    queryFn: () =>
      unwrap(api.GET("/api/board", { params: { query: { from: startDate, days: dayCount } } })),
    placeholderData: keepPreviousData,
    meta: { dependsOn: [...PLAN_RESOURCES, "tickets"] },
  });
}

/** The 60 days from today. */
export function useVesselPlan(id: string): UseQueryResult<VesselPlan> {
  return useQuery({
    queryKey: ["vessel-plan", id],
    queryFn: () => unwrap(api.GET("/api/vessels/{id}/plan", { params: { path: { id } } })),
    meta: { dependsOn: [...PLAN_RESOURCES, "tickets"] },
  });
}

/** Every active person. Without a `period`, the previous result stays. */
export function useAvailability(
  period: Period | undefined,
  excludeAssignmentId?: string,
): UseQueryResult<Availability[]> {
  return useQuery({
    queryKey: ["availability", period, excludeAssignmentId],
    queryFn:
      period === undefined
        ? skipToken
        : async () => {
            const query = { ...period, excludeAssignmentId };
            return (await unwrap(api.GET("/api/availability", { params: { query } }))).results;
          },
    placeholderData: keepPreviousData,
    meta: { dependsOn: PLAN_RESOURCES },
  });
}

export function useCandidates({
  vesselId,
  roleOnBoard,
  start,
  end,
}: Vacancy): UseQueryResult<Schemas["CandidateList"]> {
  const params = { path: { id: vesselId }, query: { roleOnBoard, start, end } };
  return useQuery({
    queryKey: ["candidates", params],
    queryFn: () => unwrap(api.GET("/api/vessels/{id}/candidates", { params })),
    meta: { dependsOn: PLAN_RESOURCES },
  });
}
