import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FlightWarnings } from "../../components/flights/FlightWarnings";
import { useFlightWarnings } from "../../core/api/tickets";
import { useDebouncedValue } from "../../core/useDebouncedValue";
import { type TicketForm, getLegTimes } from "./ticketSchema";

interface LegWarningsProps {
  form: TicketForm;
  index: number;
  assignmentId: string;
}

/** Warns while the office types. The saved ticket gets the same warnings. */
export function LegWarnings({ form, index, assignmentId }: LegWarningsProps): ReactElement {
  const { control } = form;
  const { departAt, arriveAt } = getLegTimes(useWatch({ control, name: `legs.${index}` }));
  const passengerName = useDebouncedValue(useWatch({ control, name: "passengerName" }));
  const query = useFlightWarnings(
    departAt && arriveAt ? { assignmentId, passengerName, departAt, arriveAt } : undefined,
  );
  return <FlightWarnings warnings={query.data ?? []} />;
}
