import FileText from "lucide-react-native/icons/file-text";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmedRoute } from "../../components/flights/FlightPanel";
import { OfflineChip } from "../../components/flights/OfflineChip";
import { openTicketFile } from "../../components/flights/openTicketFile";
import { LastUpdated } from "../../components/LastUpdated";
import { QueryView } from "../../components/QueryView";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { type Flight, isFlight, useOwnFlights, useTicket } from "../../core/api/tickets";
import { formatRelativeDay, formatTime, formatWeekdayDate } from "../../core/format/dates";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { ValueRow } from "../../ui/ValueRow";
import { OriginalPane } from "./OriginalPane";

/** A passenger's ticket. Offline, it reads from the stored upcoming flights. */
export function TicketDetailScreen(): ReactElement {
  const { t } = useTranslation("tickets");
  const navigation = useAppNavigation();
  const { ticketId } = useRouteParams<"TicketDetail">();
  const query = useTicket(ticketId);
  const ownFlights = useOwnFlights();
  const ticket = query.data ?? ownFlights.data?.find(({ id }) => id === ticketId);
  return (
    <Screen
      title={t("detail.title")}
      narrow={ticket?.fileName === null}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
    >
      <QueryView query={{ ...query, data: ticket }}>
        {(data) =>
          isFlight(data) && (
            <OriginalPane ticket={data}>
              <FlightDetails flight={data} />
            </OriginalPane>
          )
        }
      </QueryView>
      <LastUpdated query={query.data ? query : ownFlights} />
    </Screen>
  );
}

function formatLocalTime(time: string, timeZone: string): string {
  return `${formatWeekdayDate(time, timeZone)}, ${formatTime(time, timeZone)}`;
}

function FlightDetails({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation("tickets");
  const facts = [
    { label: t("detail.departs"), value: formatLocalTime(flight.departAt, flight.fromTimeZone) },
    { label: t("detail.arrives"), value: formatLocalTime(flight.arriveAt, flight.toTimeZone) },
    { label: t("fields.airline"), value: flight.airline },
    { label: t("fields.bookingRef"), value: flight.bookingRef },
    { label: t("fields.passengerName"), value: flight.passengerName },
  ];
  return (
    <>
      <Card>
        <CardHeader
          icon={Plane}
          title={flight.flightNo}
          subtitle={formatRelativeDay(flight.departAt, flight.fromTimeZone)}
          trailing={<OfflineChip tickets={[flight]} />}
        />
        <ConfirmedRoute flight={flight} />
        {facts.map((fact) => fact.value !== "" && <ValueRow key={fact.label} {...fact} />)}
        {flight.fileName !== null && (
          <Button label={t("open")} icon={FileText} onPress={() => openTicketFile(flight)} />
        )}
      </Card>
      <Text variant="caption" color="secondary" align="center">
        {t("detail.localTimes")}
      </Text>
    </>
  );
}
