import Pencil from "lucide-react-native/icons/pencil";
import Plane from "lucide-react-native/icons/plane";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Flight, useAssignmentFlights } from "../../core/api/tickets";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Column } from "../../ui/Column";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { RowGroup } from "../../ui/RowGroup";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { QueryView } from "../QueryView";
import { FlightPanel } from "./FlightPanel";
import { FlightWarnings } from "./FlightWarnings";

/** The office's view of an assignment's tickets. */
export function TicketsCard({ assignmentId }: { assignmentId: string }): ReactElement {
  const { t } = useTranslation("tickets");
  const navigation = useAppNavigation();
  const query = useAssignmentFlights(assignmentId);
  const isEmpty = query.data?.length === 0;
  return (
    <Card aria-label={t("title")}>
      <CardHeader icon={Plane} title={t("title")} subtitle={isEmpty ? t("empty") : undefined} />
      {!isEmpty && (
        <QueryView query={query} skeleton={<Skeleton />}>
          {(flights) => (
            <RowGroup>
              {flights.map((flight) => (
                <ManagedFlight key={flight.id} flight={flight} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
      <Button
        label={t("add")}
        icon={Plus}
        variant={isEmpty ? "primary" : "secondary"}
        onPress={() => navigation.navigate("TicketImport", { assignmentId })}
      />
    </Card>
  );
}

function ManagedFlight({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation("tickets");
  const navigation = useAppNavigation();
  const editTicket = (): void => navigation.navigate("EditTicket", { ticketId: flight.id });
  const direction = t(flight.isInbound ? "inbound" : "homebound");
  const passengerName = flight.warnings.includes("reassigned")
    ? flight.userName
    : flight.warnings.includes("passenger_differs") && flight.passengerName;
  return (
    <Column gap="sm">
      <Row>
        <Text variant="label" color="secondary" grow>
          {passengerName ? `${direction} · ${passengerName}` : direction}
        </Text>
        <RoundButton
          icon={Pencil}
          variant="plain"
          label={`${t("edit.title")}: ${flight.flightNo}`}
          onPress={editTicket}
        />
      </Row>
      <FlightWarnings warnings={flight.warnings} />
      <FlightPanel flight={flight} onPress={editTicket} />
    </Column>
  );
}
