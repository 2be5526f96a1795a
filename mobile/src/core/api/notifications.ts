import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";
import { type CursorList, useCursorList } from "./cursorList";

export type AppNotification = Schemas["Notification"];

export function useNotifications(): CursorList<AppNotification> {
  return useCursorList({
    queryKey: ["notifications", "list"],
    fetchPage: (cursor) => unwrap(api.GET("/api/notifications", { params: { query: { cursor } } })),
    meta: { persist: true },
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ["notifications", "unreadCount"],
    queryFn: () => unwrap(api.GET("/api/notifications/unread-count")),
    meta: { persist: true },
  });
  return data?.count ?? 0;
}

/** The first page, newest first. */
export async function fetchUnreadNotifications(): Promise<AppNotification[]> {
  return (await unwrap(api.GET("/api/notifications", { params: { query: { read: false } } })))
    .results;
}

export function useMarkRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      api.PATCH("/api/notifications/{id}", { params: { path: { id } }, body: { read: true } }),
    meta: { invalidates: ["notifications"] },
  });
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.POST("/api/notifications/mark-all-read"),
    meta: { invalidates: ["notifications"] },
  });
}
