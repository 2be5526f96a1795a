import { useEffect } from "react";

import { getTicketFile, useOwnFlights } from "../api/tickets";
import { keepFilesOffline } from "../files/downloads";

/** Keeps the files of the user's upcoming flights on the device. Each refetch retries a failure. */
export function useOfflineTickets(): void {
  const { data: flights, dataUpdatedAt } = useOwnFlights();
  useEffect(() => {
    if (flights) void keepFilesOffline(flights.flatMap((flight) => getTicketFile(flight) ?? []));
  }, [flights, dataUpdatedAt]);
}
