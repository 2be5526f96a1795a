import FileText from "lucide-react-native/icons/file-text";
import Plane from "lucide-react-native/icons/plane";
import type { PropsWithChildren, ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FlightRoute, type RouteEnd } from "../../components/flights/FlightRoute";
import { openTicketFile } from "../../components/flights/openTicketFile";
import type { Ticket } from "../../core/api/tickets";
import { formatDuration } from "../../core/format/dates";
import { useIsWide } from "../../theme";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { TextLink } from "../../ui/TextLink";
import { type AirportValue, type TicketForm, getLegTimes } from "./ticketSchema";

interface LegCardProps extends PropsWithChildren {
  form: TicketForm;
  index: number;
  ticket: Ticket | undefined;
}

function toRouteEnd(airport: AirportValue | null, time: string): RouteEnd {
  return { code: airport?.code ?? "–", city: airport?.city ?? "", time };
}

/** The file, and the leg as it is typed. */
export function LegCard({ form, index, ticket, children }: LegCardProps): ReactElement | null {
  const { t } = useTranslation("tickets");
  const legs = useWatch({ control: form.control, name: "legs" });
  // In a dialog the list of legs replaces the route, so that every field stays in view.
  const showsRoute = !useIsWide() || legs.length === 1;
  const leg = legs[index];
  const fileName = ticket?.fileName;
  if (!leg) return null;

  const { departAt, arriveAt } = getLegTimes(leg);
  const hasDuration = departAt && arriveAt && Date.parse(arriveAt) > Date.parse(departAt);
  return (
    <Card>
      <CardHeader
        icon={fileName ? FileText : Plane}
        title={fileName ?? t("form.noFile")}
        subtitle={
          legs.length > 1
            ? t("form.position", { position: index + 1, total: legs.length })
            : undefined
        }
        trailing={
          fileName ? (
            <TextLink label={t("form.viewOriginal")} onPress={() => openTicketFile(ticket)} />
          ) : undefined
        }
      />
      {showsRoute && (leg.fromAirport ?? leg.toAirport) && (
        <FlightRoute
          from={toRouteEnd(leg.fromAirport, leg.departTime)}
          to={toRouteEnd(leg.toAirport, leg.arriveTime)}
          duration={hasDuration ? formatDuration(departAt, arriveAt) : undefined}
        />
      )}
      {children}
    </Card>
  );
}
