import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { addDays, getToday } from "../format/dates";
import { useCurrentUser } from "../session/session";
import { api, unwrap, type Schemas } from "./client";
import { useCursorList, type CursorList } from "./cursorList";

export type Assignment = Schemas["Assignment"];
export type AssignmentDetail = Schemas["AssignmentDetail"];
export type RoleOnBoard = Assignment["roleOnBoard"];
export type Shipmate = Schemas["Shipmate"];
export type Reason = Schemas["Reason"];

/** Which assignments of a rotation an edit or a deletion applies to. */
export type EditScope = "this" | "following";

interface AssignmentTarget {
  id: string;
  scope?: EditScope;
}

/** The resources that coverage, availability and warnings are computed from. */
export const PLAN_RESOURCES = [
  "assignments",
  "absences",
  "certificates",
  "out-of-service-periods",
  "users",
  "vessels",
];

const RECENT_DAY_COUNT = 90;

export const INVALIDATES_ASSIGNMENTS = { invalidates: ["assignments"] };

export function useAssignment(id: string): UseQueryResult<AssignmentDetail> {
  return useQuery({
    queryKey: ["assignments", id],
    queryFn: () => unwrap(api.GET("/api/assignments/{id}", { params: { path: { id } } })),
    // The edit form reads its values once, so it must not start from an unobserved, outdated entry.
    gcTime: 0,
    meta: { dependsOn: PLAN_RESOURCES },
  });
}

/** The current and future assignments of the signed-in user, earliest first. */
export function useSchedule(): UseQueryResult<AssignmentDetail[]> {
  return useQuery({
    queryKey: ["assignments", "schedule"],
    queryFn: async () => (await unwrap(api.GET("/api/schedule"))).results,
    meta: { dependsOn: ["vessels"], persist: true },
  });
}

/** The signed-in user's assignments within 90 days of today, before or after it. */
export function useRecentAssignments(): UseQueryResult<Assignment[]> {
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: ["assignments", "recent"],
    async queryFn() {
      const today = getToday();
      const query = {
        userId,
        from: addDays(today, -RECENT_DAY_COUNT),
        to: addDays(today, RECENT_DAY_COUNT),
      };
      return (await unwrap(api.GET("/api/assignments", { params: { query } }))).results;
    },
    meta: { dependsOn: ["vessels"], persist: true },
  });
}

/** Latest first. */
export function useFinishedAssignments(userId: string): CursorList<Assignment> {
  return useCursorList({
    queryKey: ["assignments", "finished", userId],
    fetchPage: (cursor) =>
      unwrap(
        api.GET("/api/assignments", { params: { query: { userId, isFinished: true, cursor } } }),
      ),
  });
}

export function useShipmates(id: string): UseQueryResult<Shipmate[]> {
  return useQuery({
    queryKey: ["assignments", id, "shipmates"],
    queryFn: async () =>
      (await unwrap(api.GET("/api/assignments/{id}/shipmates", { params: { path: { id } } })))
        .results,
    meta: { dependsOn: ["users"], persist: true },
  });
}

export function useCreateAssignment(): UseMutationResult<
  Assignment,
  Error,
  Schemas["AssignmentRequest"]
> {
  return useMutation({
    mutationFn: (body) => unwrap(api.POST("/api/assignments", { body })),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}

export function useUpdateAssignment(): UseMutationResult<
  Assignment,
  Error,
  AssignmentTarget & Schemas["PatchedAssignmentRequest"]
> {
  return useMutation({
    mutationFn: ({ id, scope, ...body }) =>
      unwrap(
        api.PATCH("/api/assignments/{id}", { params: { path: { id }, query: { scope } }, body }),
      ),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}

export function useDeleteAssignment(): UseMutationResult<unknown, Error, AssignmentTarget> {
  return useMutation({
    mutationFn: ({ id, scope }) =>
      api.DELETE("/api/assignments/{id}", { params: { path: { id }, query: { scope } } }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}

/** Acknowledges the given versions, so a change that the user has not seen stays unacknowledged. */
export function useAcknowledgeAssignments(): UseMutationResult<unknown, Error, Assignment[]> {
  return useMutation({
    mutationFn: (assignments) =>
      Promise.all(
        assignments.map(({ id, updatedAt }) =>
          api.POST("/api/assignments/{id}/acknowledge", {
            params: { path: { id } },
            body: { updatedAt },
          }),
        ),
      ),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}

export function useDismissWarning(id: string): UseMutationResult<unknown, Error, Reason["code"]> {
  return useMutation({
    mutationFn: (code) =>
      api.POST("/api/assignments/{id}/dismiss-warning", {
        params: { path: { id } },
        body: { code },
      }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}
