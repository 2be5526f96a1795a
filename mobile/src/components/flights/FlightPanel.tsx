import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Flight } from "../../core/api/tickets";
import {
  countDaysBetween,
  formatDuration,
  formatTime,
  formatWeekdayDate,
  toCalendarDate,
} from "../../core/format/dates";
import { Column } from "../../ui/Column";
import { Panel } from "../../ui/Panel";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { Touchable } from "../../ui/Touchable";
import { FlightRoute } from "./FlightRoute";
import { openTicketFile } from "./openTicketFile";

/** "00:20 +1" for an arrival on the day after the departure. */
function formatArrivalTime({ departAt, arriveAt, fromTimeZone, toTimeZone }: Flight): string {
  const dayOffset = countDaysBetween(
    toCalendarDate(departAt, fromTimeZone),
    toCalendarDate(arriveAt, toTimeZone),
  );
  const time = formatTime(arriveAt, toTimeZone);
  return dayOffset === 0 ? time : `${time}\u00a0${dayOffset > 0 ? "+" : ""}${dayOffset}`;
}

export function ConfirmedRoute({ flight }: { flight: Flight }): ReactElement {
  const departureTime = formatTime(flight.departAt, flight.fromTimeZone);
  return (
    <Panel>
      <FlightRoute
        from={{ code: flight.fromAirport, city: flight.fromCity, time: departureTime }}
        to={{ code: flight.toAirport, city: flight.toCity, time: formatArrivalTime(flight) }}
        duration={formatDuration(flight.departAt, flight.arriveAt)}
      />
    </Panel>
  );
}

interface FlightPanelProps {
  flight: Flight;
  onPress: () => void;
}

/** One flight inside a card, with the link to its original file. */
export function FlightPanel({ flight, onPress }: FlightPanelProps): ReactElement {
  const { t } = useTranslation("tickets");
  const { flightNo, bookingRef } = flight;
  return (
    <Column gap="md">
      <Touchable onPress={onPress}>
        <ConfirmedRoute flight={flight} />
      </Touchable>
      <Row>
        <Text variant="caption" color="secondary" grow>
          {`${formatWeekdayDate(flight.departAt, flight.fromTimeZone)} · ${flightNo}`}
          {bookingRef ? " · " : ""}
          <Text variant="captionStrong" selectable>
            {bookingRef}
          </Text>
        </Text>
        {flight.fileName !== null && (
          <TextLink
            label={t("open")}
            aria-label={`${t("open")}: ${flightNo}`}
            onPress={() => openTicketFile(flight)}
          />
        )}
      </Row>
    </Column>
  );
}
