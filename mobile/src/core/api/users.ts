import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages, MAX_PAGE_SIZE } from "./cursorList";

export type User = Schemas["User"];

/** Everyone in the company by name, deactivated people included. For the office only. */
export function useUsers({ enabled = true } = {}): UseQueryResult<User[]> {
  return useQuery({
    queryKey: ["users"],
    queryFn: () =>
      fetchAllPages((cursor) =>
        unwrap(api.GET("/api/users", { params: { query: { cursor, pageSize: MAX_PAGE_SIZE } } })),
      ),
    enabled,
  });
}

export function useUser(id: string): UseQueryResult<User> {
  return useQuery({
    queryKey: ["users", id],
    queryFn: () => unwrap(api.GET("/api/users/{id}", { params: { path: { id } } })),
  });
}

function updateUser(id: string, body: Schemas["PatchedUserRequest"]): Promise<User> {
  return unwrap(api.PATCH("/api/users/{id}", { params: { path: { id } }, body }));
}

/** Updates the person with `id`, or invites one when `id` is undefined. */
export function useSaveUser(
  id: string | undefined,
): UseMutationResult<User, Error, Schemas["UserRequest"]> {
  const clientId = useClientId();
  return useMutation({
    mutationFn: (body) =>
      id ? updateUser(id, body) : unwrap(api.POST("/api/users", { body: { ...body, clientId } })),
    meta: { invalidates: ["users"] },
  });
}

export function useSetUserActive({ id, updatedAt }: User): UseMutationResult<User, Error, boolean> {
  return useMutation({
    mutationFn: (active) => updateUser(id, { active, updatedAt }),
    meta: { invalidates: ["users"] },
  });
}

export function useResendInvitation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.POST("/api/users/{id}/invite", { params: { path: { id } } }),
  });
}

export function useWorkSummary(id: string): UseQueryResult<Schemas["WorkSummary"]> {
  return useQuery({
    queryKey: ["users", id, "work-summary"],
    queryFn: () => unwrap(api.GET("/api/users/{id}/work-summary", { params: { path: { id } } })),
    meta: { dependsOn: ["assignments", "absences", "certificates"] },
  });
}
