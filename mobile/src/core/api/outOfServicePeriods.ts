import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages } from "./cursorList";

export type OutOfServicePeriod = Schemas["OutOfServicePeriod"];

const RESOURCE = "out-of-service-periods";

/** The current and future periods of a vessel. */
export function useOutOfServicePeriods(vesselId: string): UseQueryResult<OutOfServicePeriod[]> {
  return useQuery({
    queryKey: [RESOURCE, { vesselId }],
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrap(
          api.GET("/api/out-of-service-periods", {
            params: { query: { vesselId, isFinished: false, cursor } },
          }),
        ),
      ),
  });
}

export function useOutOfServicePeriod(id: string): UseQueryResult<OutOfServicePeriod> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: () =>
      unwrap(api.GET("/api/out-of-service-periods/{id}", { params: { path: { id } } })),
  });
}

/** Updates the period with `id`, or creates one when `id` is undefined. */
export function useSaveOutOfServicePeriod(
  id: string | undefined,
): UseMutationResult<OutOfServicePeriod, Error, Schemas["OutOfServicePeriodRequest"]> {
  const clientId = useClientId();
  return useMutation({
    mutationFn: (body) =>
      id
        ? unwrap(api.PATCH("/api/out-of-service-periods/{id}", { params: { path: { id } }, body }))
        : unwrap(api.POST("/api/out-of-service-periods", { body: { ...body, clientId } })),
    meta: { invalidates: [RESOURCE] },
  });
}

export function useDeleteOutOfServicePeriod(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      api.DELETE("/api/out-of-service-periods/{id}", { params: { path: { id } } }),
    meta: { invalidates: [RESOURCE] },
  });
}
