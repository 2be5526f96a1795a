/** The signed-in user's flights. Each card is absent when it has none to show. */
import type { UseQueryResult } from "@tanstack/react-query";
import dayjs from "dayjs";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Flight, useAssignmentFlights, useOwnFlights } from "../../core/api/tickets";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { useNow } from "../../core/useNow";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Notice } from "../../ui/Notice";
import { FlightPanel } from "./FlightPanel";
import { OfflineChip } from "./OfflineChip";

const DELAY_MARGIN_HOURS = 3;
const MAX_LAYOVER_HOURS = 24;

/** The first flight that may not have landed yet, with its connections. */
function selectNextJourney(flights: Flight[], now: number): Flight[] {
  const remaining = flights.filter(
    ({ arriveAt }) => dayjs(now).diff(arriveAt, "hour") < DELAY_MARGIN_HOURS,
  );
  const endIndex = remaining.findIndex(({ departAt }, index) => {
    const previous = remaining[index - 1];
    return previous && dayjs(departAt).diff(previous.arriveAt, "hour") >= MAX_LAYOVER_HOURS;
  });
  return endIndex === -1 ? remaining : remaining.slice(0, endIndex);
}

export function NextFlightCard(): ReactElement {
  const { t } = useTranslation("tickets");
  const query = useOwnFlights();
  const now = useNow();
  const flights = query.data && selectNextJourney(query.data, now);
  return <FlightsCard title={t("nextFlight")} flights={flights} query={query} />;
}

export function UpcomingFlightsCard(): ReactElement {
  const { t } = useTranslation("tickets");
  const query = useOwnFlights();
  return <FlightsCard title={t("flights")} flights={query.data} query={query} />;
}

/** Offline, it shows the stored upcoming flights. */
export function AssignmentFlightsCard({ assignmentId }: { assignmentId: string }): ReactElement {
  const { t } = useTranslation("tickets");
  const userId = useCurrentUser().id;
  const query = useAssignmentFlights(assignmentId);
  const storedFlights = useOwnFlights().data;
  const flights = (query.data ?? storedFlights)?.filter(
    (flight) => flight.assignmentId === assignmentId && flight.userId === userId,
  );
  return <FlightsCard title={t("flights")} flights={flights} query={query} />;
}

interface FlightsCardProps {
  title: string;
  flights: Flight[] | undefined;
  query: UseQueryResult<Flight[]>;
}

function FlightsCard({ title, flights, query }: FlightsCardProps): ReactElement | null {
  const { t } = useTranslation(["tickets", "common"]);
  const navigation = useAppNavigation();
  if (!flights && query.isError) {
    const action = { label: t("common:retry"), onPress: () => void query.refetch() };
    return <Notice tone="warning" message={t("loadFailed")} action={action} />;
  }
  if (!flights?.length) return null;

  return (
    <Card aria-label={title}>
      <CardHeader icon={Plane} title={title} trailing={<OfflineChip tickets={flights} />} />
      {flights.map((flight) => (
        <FlightPanel
          key={flight.id}
          flight={flight}
          onPress={() => navigation.navigate("TicketDetail", { ticketId: flight.id })}
        />
      ))}
    </Card>
  );
}
