import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FlightWarnings } from "../../components/flights/FlightWarnings";
import { FormLoader, FormScreen, useZodForm } from "../../components/form";
import { ChangeHistoryButton } from "../../components/history/ChangeHistoryButton";
import {
  type Flight,
  isFlight,
  useDeleteTicket,
  useTicket,
  useUpdateTicket,
} from "../../core/api/tickets";
import { useRouteParams } from "../../core/navigation/hooks";
import { LegCard } from "./LegCard";
import { LegWarnings } from "./LegWarnings";
import { OriginalPane, getDialogWidth } from "./OriginalPane";
import { TicketFields } from "./TicketFields";
import { ticketSchema } from "./ticketSchema";
import { getSavedValues } from "./ticketValues";

export function EditTicketScreen(): ReactElement {
  const { t } = useTranslation("tickets");
  const { ticketId } = useRouteParams<"EditTicket">();
  return (
    <FormLoader title={t("edit.title")} query={useTicket(ticketId)}>
      {(ticket) => isFlight(ticket) && <EditTicketForm flight={ticket} />}
    </FormLoader>
  );
}

function EditTicketForm({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation("tickets");
  const { id, flightNo, userName } = flight;
  const savedValues = getSavedValues(flight);
  const form = useZodForm(ticketSchema, savedValues);
  const update = useUpdateTicket(id);
  const deletion = useDeleteTicket(id);
  const timeZones = { departAt: flight.fromTimeZone, arriveAt: flight.toTimeZone };
  return (
    <FormScreen
      form={form}
      title={t("edit.title")}
      subtitle={userName}
      width={getDialogWidth(flight)}
      latestValues={savedValues}
      actions={<ChangeHistoryButton recordId={id} timeZones={timeZones} />}
      deletion={{
        label: t("edit.delete"),
        title: t("edit.deleteTitle", { flightNo }),
        message: t("edit.deleteMessage", { userName }),
        deletedMessage: t("edit.deleted"),
        onDelete: () => deletion.mutateAsync(),
      }}
      onSubmit={({ legs: [leg], updatedAt }) => update.mutateAsync({ ...leg, updatedAt })}
    >
      <OriginalPane ticket={flight}>
        <LegCard form={form} index={0} ticket={flight} />
        {flight.warnings.includes("reassigned") ? (
          <FlightWarnings warnings={flight.warnings} />
        ) : (
          <LegWarnings form={form} index={0} assignmentId={flight.assignmentId} />
        )}
        <TicketFields form={form} index={0} />
      </OriginalPane>
    </FormScreen>
  );
}
