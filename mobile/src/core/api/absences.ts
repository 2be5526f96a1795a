import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { addDays, getToday } from "../format/dates";
import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages, MAX_PAGE_SIZE } from "./cursorList";
import type { paths } from "./schema";

export type Absence = Schemas["Absence"];
export type AbsenceOutcome = Schemas["AbsenceOutcome"];
export type AssignmentAction = Schemas["AssignmentActionEnum"];
type AbsenceFilter = NonNullable<paths["/api/absences"]["get"]["parameters"]["query"]>;

const RECENT_DAY_COUNT = 90;

/** An approved absence can shorten or split assignments. */
const CHANGED_RESOURCES = ["absences", "assignments"];

export function useAbsences(filter: AbsenceFilter): UseQueryResult<Absence[]> {
  return useQuery({
    queryKey: ["absences", filter],
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrap(
          api.GET("/api/absences", {
            params: { query: { ...filter, cursor, pageSize: MAX_PAGE_SIZE } },
          }),
        ),
      ),
  });
}

/** A person's current and future absences, and those of the last three months. */
export function useRecentAbsences(userId: string): UseQueryResult<Absence[]> {
  return useAbsences({ userId, from: addDays(getToday(), -RECENT_DAY_COUNT) });
}

export function useLeaveRequests(): UseQueryResult<Absence[]> {
  return useAbsences({ status: "requested" });
}

export function useLeaveRequestCount(): number {
  return useLeaveRequests().data?.length ?? 0;
}

export function useAbsence(id: string): UseQueryResult<Absence> {
  return useQuery({
    queryKey: ["absences", id],
    queryFn: () => unwrap(api.GET("/api/absences/{id}", { params: { path: { id } } })),
  });
}

/** Updates the absence with `id`, or creates one when `id` is undefined. */
export function useSaveAbsence(
  id?: string,
): UseMutationResult<AbsenceOutcome, Error, Schemas["AbsenceRequest"]> {
  const clientId = useClientId();
  return useMutation({
    mutationFn: (body) =>
      id
        ? unwrap(api.PATCH("/api/absences/{id}", { params: { path: { id } }, body }))
        : unwrap(api.POST("/api/absences", { body: { ...body, clientId } })),
    meta: { invalidates: CHANGED_RESOURCES },
  });
}

export function useApproveAbsence(
  id: string,
): UseMutationResult<AbsenceOutcome, Error, AssignmentAction> {
  return useMutation({
    mutationFn: (assignmentAction) =>
      unwrap(
        api.POST("/api/absences/{id}/approve", {
          params: { path: { id } },
          body: { assignmentAction },
        }),
      ),
    meta: { invalidates: CHANGED_RESOURCES },
  });
}

export function useDeclineAbsence(id: string): UseMutationResult<AbsenceOutcome, Error, void> {
  return useMutation({
    mutationFn: () => unwrap(api.POST("/api/absences/{id}/decline", { params: { path: { id } } })),
    meta: { invalidates: ["absences"] },
  });
}

export function useDeleteAbsence(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.DELETE("/api/absences/{id}", { params: { path: { id } } }),
    meta: { invalidates: ["absences"] },
  });
}
