import {
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import dayjs from "dayjs";
import { z } from "zod";

import { formatDateTime } from "../format/dates";
import { formatLitres } from "../format/numbers";
import { i18n } from "../i18n/i18n";
import { defineOutboxKind } from "../offline/outboxKind";
import { type Schemas, api, unwrap } from "./client";

export type BunkerReading = Schemas["BunkerReading"];
export type BunkerStatus = Schemas["BunkerStatus"];
export type BunkerSummary = Schemas["BunkerSummary"];

const RESOURCE = "bunker-readings";

export const bunkerOutbox = defineOutboxKind({
  name: "bunker-reading",
  path: "/api/bunker-readings",
  invalidates: [RESOURCE],
  schema: z.object({
    vesselId: z.string(),
    levelLitres: z.number(),
    counterReading: z.number().nullable(),
    takenAt: z.string(),
  }),
  describe: ({ levelLitres, takenAt }) => ({
    title: `${i18n.t("bunker:bunkerLevel")} · ${formatLitres(levelLitres)}`,
    subtitle: formatDateTime(takenAt),
  }),
  editRoute: "QuickBunker",
});

export type UnsentReading = ReturnType<typeof bunkerOutbox.useItems>[number];

/** The readings of one vessel that are still in the outbox, newest first. */
export function useUnsentReadings(vesselId: string): UnsentReading[] {
  return bunkerOutbox
    .useItems()
    .filter((item) => item.payload.vesselId === vesselId)
    .sort((first, second) => dayjs(second.payload.takenAt).diff(first.payload.takenAt));
}

const statusQueryOptions = queryOptions({
  queryKey: [RESOURCE, "status"],
  queryFn: async () => (await unwrap(api.GET("/api/bunker-status"))).vessels,
  meta: { dependsOn: ["vessels", "assignments", "out-of-service-periods"], persist: true },
});

/** Every vessel for the office, and the current one for a captain. */
export function useBunkerStatuses(): UseQueryResult<BunkerStatus[]> {
  return useQuery(statusQueryOptions);
}

/** The data is null when the user may not read the vessel. */
export function useBunkerStatus(
  vesselId: string,
  { enabled = true } = {},
): UseQueryResult<BunkerStatus | null> {
  return useQuery({
    ...statusQueryOptions,
    select: (statuses) => statuses.find((status) => status.vesselId === vesselId) ?? null,
    enabled,
  });
}

export function useBunkerSummary(
  vesselId: string,
  dayCount: number,
): UseQueryResult<BunkerSummary> {
  return useQuery({
    queryKey: [RESOURCE, "summary", vesselId, dayCount],
    queryFn: () => {
      const from = dayjs()
        .subtract(dayCount * 24, "hour")
        .toISOString();
      return unwrap(
        api.GET("/api/vessels/{id}/bunker-summary", {
          params: { path: { id: vesselId }, query: { from } },
        }),
      );
    },
    placeholderData: keepPreviousData,
  });
}

export function useBunkerReading(id: string): UseQueryResult<BunkerReading> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: () => unwrap(api.GET("/api/bunker-readings/{id}", { params: { path: { id } } })),
  });
}

export function useCorrectReading(
  id: string,
): UseMutationResult<BunkerReading, Error, Schemas["PatchedBunkerReadingRequest"]> {
  return useMutation({
    mutationFn: (body) =>
      unwrap(api.PATCH("/api/bunker-readings/{id}", { params: { path: { id } }, body })),
    meta: { invalidates: [RESOURCE] },
  });
}

export function useDeleteReading(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/api/bunker-readings/{id}", { params: { path: { id } } }),
    meta: { invalidates: [RESOURCE] },
  });
}

export function useSetReminderDays(vesselId: string): UseMutationResult<unknown, Error, number> {
  return useMutation({
    mutationFn: (bunkerReminderDays) =>
      api.PATCH("/api/vessels/{id}", {
        params: { path: { id: vesselId } },
        body: { bunkerReminderDays },
      }),
    meta: { invalidates: ["vessels"] },
  });
}
