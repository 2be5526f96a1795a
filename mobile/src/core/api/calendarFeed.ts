import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { type Schemas, api, unwrap } from "./client";

type CalendarFeed = Schemas["CalendarFeed"];

const QUERY_KEY = ["calendar-feed"] as const;

export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => unwrap(api.GET("/api/calendar-feed")) });
}

async function setFeedEnabled(isEnabled: boolean): Promise<CalendarFeed> {
  if (isEnabled) return unwrap(api.POST("/api/calendar-feed"));
  await api.DELETE("/api/calendar-feed");
  return { url: null };
}

/** Enabling always issues a new URL, which revokes the previous one. */
export function useSetCalendarFeedEnabled(): UseMutationResult<CalendarFeed, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setFeedEnabled,
    onSuccess: (feed) => queryClient.setQueryData(QUERY_KEY, feed),
  });
}
