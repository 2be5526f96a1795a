import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { INVALIDATES_ASSIGNMENTS, PLAN_RESOURCES } from "./assignments";
import { api, unwrap, type Schemas } from "./client";

export type GapFill = Schemas["GapFill"];
export type Proposal = Schemas["Proposal"];
export type OpenGap = Schemas["OpenGap"];
export type CoverageComparison = Schemas["CoverageComparison"];
export type VesselComparison = Schemas["VesselComparison"];

const POLL_INTERVAL_MS = 600;

export function isInProgress(gapFill: GapFill | undefined): boolean {
  return gapFill?.status === "queued" || gapFill?.status === "running";
}

/** `onStarted` is also called after the component has unmounted. */
export function useStartGapFill(
  onStarted: (gapFill: GapFill) => void,
): UseMutationResult<GapFill, Error, Schemas["GapFillStartRequest"]> {
  return useMutation({
    mutationFn: (body) => unwrap(api.POST("/api/gap-fills", { body })),
    onSuccess: onStarted,
  });
}

/** Polls until the run has ended. */
export function useGapFill(id: string): UseQueryResult<GapFill> {
  return useQuery({
    queryKey: ["gap-fills", id],
    queryFn: () => unwrap(api.GET("/api/gap-fills/{id}", { params: { path: { id } } })),
    refetchInterval: ({ state }) => isInProgress(state.data) && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Keeps the previous comparison on screen while the one for a new selection loads. */
export function useCoverageComparison(
  id: string,
  excluded: number[],
): UseQueryResult<CoverageComparison> {
  const params = { path: { id }, query: { excluded } };
  return useQuery({
    queryKey: ["gap-fill-coverage", params],
    queryFn: () => unwrap(api.GET("/api/gap-fills/{id}/coverage", { params })),
    placeholderData: keepPreviousData,
    meta: { dependsOn: PLAN_RESOURCES },
  });
}

export function useCancelGapFill(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.POST("/api/gap-fills/{id}/cancel", { params: { path: { id } } }),
  });
}

export function useApplyProposals(id: string): UseMutationResult<unknown, Error, number[]> {
  return useMutation({
    mutationFn: (proposalIndexes) =>
      api.POST("/api/gap-fills/{id}/apply", {
        params: { path: { id } },
        body: { proposalIndexes },
      }),
    meta: INVALIDATES_ASSIGNMENTS,
  });
}
