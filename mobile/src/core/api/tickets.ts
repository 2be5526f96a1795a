import {
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import type { LocalFile } from "../../platform/localFile";
import type { RemoteFile } from "../files/downloads";
import { useCurrentUser } from "../session/session";
import type { EditScope } from "./assignments";
import { type Schemas, api, unwrap } from "./client";
import { useClientId } from "./clientId";
import { fetchAllPages } from "./cursorList";
import { uploadFiles } from "./upload";

export type Ticket = Schemas["Ticket"];
/** A confirmed ticket. Only a draft lacks its times. */
export type Flight = Ticket & { departAt: string; arriveAt: string };
export type Leg = Schemas["LegRequest"];
export type Suggestion = Schemas["Suggestion"];
export type Airport = Schemas["Airport"];
export type FlightWarning = Schemas["FlightWarningEnum"];

const RESOURCE = "tickets";
const POLL_INTERVAL_MS = 700;
const INVALIDATES_TICKETS = { invalidates: [RESOURCE] };

interface FlightFilter {
  userId?: string;
  assignmentId?: string;
  fromAssignmentId?: string;
  isUpcoming?: boolean;
}

export function isFlight(ticket: Ticket): ticket is Flight {
  return ticket.departAt !== null && ticket.arriveAt !== null;
}

export function getTicketFile({ id, fileName }: Ticket): RemoteFile | undefined {
  return fileName === null ? undefined : { path: `/api/tickets/${id}/file`, name: fileName };
}

async function fetchFlights(filter: FlightFilter): Promise<Flight[]> {
  const tickets = await fetchAllPages((cursor) =>
    unwrap(api.GET("/api/tickets", { params: { query: { ...filter, cursor } } })),
  );
  return tickets.filter(isFlight);
}

/** The signed-in user's flights until a day after their arrival, earliest first. */
export function useOwnFlights(): UseQueryResult<Flight[]> {
  const userId = useCurrentUser().id;
  return useQuery({
    queryKey: [RESOURCE, "own"],
    queryFn: () => fetchFlights({ userId, isUpcoming: true }),
    meta: { persist: true },
  });
}

export function useAssignmentFlights(
  assignmentId: string,
  scope: EditScope = "this",
): UseQueryResult<Flight[]> {
  const filter = scope === "this" ? { assignmentId } : { fromAssignmentId: assignmentId };
  return useQuery({
    queryKey: [RESOURCE, "list", filter],
    queryFn: () => fetchFlights(filter),
    meta: { dependsOn: ["assignments", "users"] },
  });
}

/** Polls while the ticket is being read. */
export function useTicket(id: string): UseQueryResult<Ticket> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: () => unwrap(api.GET("/api/tickets/{id}", { params: { path: { id } } })),
    refetchInterval: ({ state }) => state.data?.extraction === "pending" && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useAirportSearch(search: string): UseQueryResult<Airport[]> {
  return useQuery({
    queryKey: ["airports", search],
    queryFn: search
      ? async () =>
          (await unwrap(api.GET("/api/airports", { params: { query: { search } } }))).results
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** The warnings that a flight would get once saved. */
export function useFlightWarnings(
  body: Schemas["FlightCheckRequest"] | undefined,
): UseQueryResult<FlightWarning[]> {
  return useQuery({
    queryKey: ["flight-warnings", body],
    queryFn: body
      ? async () => (await unwrap(api.POST("/api/tickets/check", { body }))).warnings
      : skipToken,
    placeholderData: body && keepPreviousData,
    meta: { dependsOn: ["assignments"] },
  });
}

export function useUploadTicket(assignmentId: string): UseMutationResult<Ticket, Error, LocalFile> {
  return useMutation({
    mutationFn: (file) => uploadFiles<Ticket>("/api/tickets", { assignmentId }, { file: [file] }),
  });
}

export function useStartExtraction(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => api.POST("/api/tickets/{id}/extract", { params: { path: { id } } }),
  });
}

/** Without `draftId`, it first creates a draft that has no file. */
export function useConfirmTicket(
  assignmentId: string,
  draftId: string | undefined,
): UseMutationResult<unknown, Error, Leg[]> {
  const clientId = useClientId();
  return useMutation({
    async mutationFn(legs) {
      const body = { assignmentId, clientId };
      const id = draftId ?? (await unwrap(api.POST("/api/tickets", { body }))).id;
      return api.POST("/api/tickets/{id}/confirm", { params: { path: { id } }, body: { legs } });
    },
    meta: INVALIDATES_TICKETS,
  });
}

export function useUpdateTicket(
  id: string,
): UseMutationResult<unknown, Error, Schemas["PatchedTicketEditRequest"]> {
  return useMutation({
    mutationFn: (body) => api.PATCH("/api/tickets/{id}", { params: { path: { id } }, body }),
    meta: INVALIDATES_TICKETS,
  });
}

export function useDeleteTicket(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/api/tickets/{id}", { params: { path: { id } } }),
    meta: INVALIDATES_TICKETS,
  });
}
