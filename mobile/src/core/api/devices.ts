import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";
import { fetchAllPages } from "./cursorList";
import { invalidateResources } from "./queryClient";

export type Device = Schemas["Device"];

/** The devices on which the current user is signed in. */
export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: ["devices"],
    queryFn: () =>
      fetchAllPages((cursor) => unwrap(api.GET("/api/devices", { params: { query: { cursor } } }))),
    // A sign-in elsewhere sends no live event.
    staleTime: 0,
  });
}

export async function signOutDevice(id: string): Promise<void> {
  await api.DELETE("/api/devices/{id}", { params: { path: { id } } });
  await invalidateResources(["devices"]);
}
