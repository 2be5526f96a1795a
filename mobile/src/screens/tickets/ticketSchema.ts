/** The ticket form's values and rules. Dates and times are local to their airports. */
import dayjs from "dayjs";
import { z } from "zod";

import { type ZodForm, dateSchema, timeSchema } from "../../components/form";
import type { Leg } from "../../core/api/tickets";
import { addDays, toCalendarDate, toTimestamp } from "../../core/format/dates";
import { i18n } from "../../core/i18n/i18n";

const FLIGHT_NUMBER_PATTERN = /^[\s-]*([a-z0-9][\s-]*){2,10}$/i;

const airportSchema = z.object({ code: z.string(), city: z.string(), timeZone: z.string() });
const requiredAirportSchema = airportSchema.nullable().pipe(airportSchema);
const requiredTimeSchema = z.string().min(1).pipe(timeSchema);

const legFieldsSchema = z.object({
  airline: z.string().trim().max(100),
  flightNo: z
    .string()
    .trim()
    .min(1)
    .regex(FLIGHT_NUMBER_PATTERN, { error: () => i18n.t("tickets:errors.flight_no_invalid") }),
  fromAirport: requiredAirportSchema,
  toAirport: requiredAirportSchema,
  departDate: dateSchema,
  departTime: requiredTimeSchema,
  arriveDate: dateSchema,
  arriveTime: requiredTimeSchema,
});

export type AirportValue = z.infer<typeof airportSchema>;
export type LegFields = z.input<typeof legFieldsSchema>;
export type LegValues = LegFields & { isSelected: boolean };

const legSchema = legFieldsSchema.transform((leg, context): Leg => {
  const { airline, flightNo, fromAirport, toAirport } = leg;
  const departAt = toTimestamp(leg.departDate, leg.departTime, fromAirport.timeZone);
  const arriveAt = toTimestamp(leg.arriveDate, leg.arriveTime, toAirport.timeZone);
  if (fromAirport.code === toAirport.code) {
    const message = i18n.t("tickets:errors.same_airport");
    context.addIssue({ code: "custom", path: ["toAirport"], message });
  }
  if (!dayjs(arriveAt).isAfter(departAt)) {
    const message = i18n.t("tickets:errors.arrival_before_departure");
    context.addIssue({ code: "custom", path: ["arriveTime"], message });
  }
  const airports = { fromAirport: fromAirport.code, toAirport: toAirport.code };
  return { airline, flightNo, ...airports, departAt, arriveAt };
});

/** A leg that is not selected is neither validated nor saved. */
const selectableLegSchema = z
  .custom<LegValues>()
  .transform((leg): LegFields | null => (leg.isSelected ? leg : null))
  .pipe(legSchema.nullable());

export const ticketSchema = z
  .object({
    legs: z.array(selectableLegSchema),
    bookingRef: z.string().trim().max(30),
    passengerName: z.string().trim().max(200),
    updatedAt: z.string().optional(),
  })
  .transform(({ legs, updatedAt, ...booking }) => ({
    legs: legs.flatMap((leg): Leg | [] => (leg ? { ...leg, ...booking } : [])),
    updatedAt,
  }));

export type TicketValues = z.input<typeof ticketSchema>;
export type TicketForm = ZodForm<TicketValues, z.output<typeof ticketSchema>>;

function toInstant(
  date: string | null,
  time: string,
  airport: AirportValue | null,
): string | undefined {
  const isComplete = date && airport && timeSchema.safeParse(time).success;
  return isComplete ? toTimestamp(date, time, airport.timeZone) : undefined;
}

/** The instants of a leg, as far as it is filled in. */
export function getLegTimes(leg: LegFields): { departAt?: string; arriveAt?: string } {
  return {
    departAt: toInstant(leg.departDate, leg.departTime, leg.fromAirport),
    arriveAt: toInstant(leg.arriveDate, leg.arriveTime, leg.toAirport),
  };
}

/** The first date on which the arrival time follows the departure: 22:20 to 00:20 is a day later. */
export function inferArrivalDate(leg: LegFields): string | null {
  const { departAt } = getLegTimes(leg);
  if (!departAt || !leg.toAirport) return leg.departDate;

  const date = toCalendarDate(dayjs(departAt).valueOf(), leg.toAirport.timeZone);
  const arriveAt = toInstant(date, leg.arriveTime, leg.toAirport);
  if (!arriveAt) return leg.departDate;
  return dayjs(arriveAt).isAfter(departAt) ? date : addDays(date, 1);
}
