import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages, MAX_PAGE_SIZE } from "./cursorList";

export type Vessel = Schemas["Vessel"];

/** Every vessel that the user may see, by name. */
export function useVessels(): UseQueryResult<Vessel[]> {
  return useQuery({
    queryKey: ["vessels"],
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrap(api.GET("/api/vessels", { params: { query: { cursor, pageSize: MAX_PAGE_SIZE } } })),
      ),
    meta: { persist: true },
  });
}

export function useVessel(id: string): UseQueryResult<Vessel> {
  return useQuery({
    queryKey: ["vessels", id],
    queryFn: () => unwrap(api.GET("/api/vessels/{id}", { params: { path: { id } } })),
    meta: { persist: true },
  });
}

/** Updates the vessel with `id`, or creates one when `id` is undefined. */
export function useSaveVessel(
  id: string | undefined,
): UseMutationResult<Vessel, Error, Schemas["VesselRequest"]> {
  const clientId = useClientId();
  return useMutation({
    mutationFn: (body) =>
      id
        ? unwrap(api.PATCH("/api/vessels/{id}", { params: { path: { id } }, body }))
        : unwrap(api.POST("/api/vessels", { body: { ...body, clientId } })),
    meta: { invalidates: ["vessels"] },
  });
}

export function useDeleteVessel(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.DELETE("/api/vessels/{id}", { params: { path: { id } } }),
    meta: { invalidates: ["vessels"] },
  });
}
