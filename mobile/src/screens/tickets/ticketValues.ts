/** Fills the ticket form from a suggestion or a saved flight. */
import type { Flight, Suggestion } from "../../core/api/tickets";
import { formatTime, toCalendarDate } from "../../core/format/dates";
import type { LegValues, TicketValues } from "./ticketSchema";

type SuggestedLeg = Suggestion["legs"][number];

/** The name of a suggested value, such as "bookingRef" or "0.departLocal". */
export type SuggestionKey =
  "bookingRef" | "passengerName" | `${number}.${Exclude<keyof SuggestedLeg, "isPreselected">}`;

const REQUIRED_LEG_FIELDS = [
  "flightNo",
  "fromAirport",
  "toAirport",
  "departLocal",
  "arriveLocal",
] as const;

export const EMPTY_LEG: LegValues = {
  isSelected: true,
  airline: "",
  flightNo: "",
  fromAirport: null,
  toAirport: null,
  departDate: null,
  departTime: "",
  arriveDate: null,
  arriveTime: "",
};

export const EMPTY_TICKET: TicketValues = { legs: [EMPTY_LEG], bookingRef: "", passengerName: "" };

function toLegValues(leg: SuggestedLeg, { airports }: Suggestion): LegValues {
  const [departDate = null, departTime = ""] = leg.departLocal?.value.split("T") ?? [];
  const [arriveDate = departDate, arriveTime = ""] = leg.arriveLocal?.value.split("T") ?? [];
  return {
    isSelected: leg.isPreselected,
    airline: leg.airline?.value ?? "",
    flightNo: leg.flightNo?.value ?? "",
    fromAirport: airports.find(({ code }) => code === leg.fromAirport?.value) ?? null,
    toAirport: airports.find(({ code }) => code === leg.toAirport?.value) ?? null,
    departDate,
    departTime,
    arriveDate,
    arriveTime,
  };
}

export function getSuggestedValues(suggestion: Suggestion): TicketValues {
  return {
    legs: suggestion.legs.map((leg) => toLegValues(leg, suggestion)),
    bookingRef: suggestion.bookingRef?.value ?? "",
    passengerName: suggestion.passengerName?.value ?? "",
  };
}

/** The values read with low confidence, and the required ones that were not found. */
export function listFlaggedKeys(suggestion: Suggestion): SuggestionKey[] {
  const bookingKeys = (["bookingRef", "passengerName"] as const).filter(
    (name) => suggestion[name]?.needsCheck,
  );
  const legKeys = suggestion.legs.flatMap((leg, index) =>
    [
      ...REQUIRED_LEG_FIELDS.filter((name) => leg[name]?.needsCheck ?? true),
      ...(leg.airline?.needsCheck ? (["airline"] as const) : []),
    ].map((name): SuggestionKey => `${index}.${name}`),
  );
  return [...bookingKeys, ...legKeys];
}

export function getSavedValues(flight: Flight): TicketValues {
  const { departAt, arriveAt, fromTimeZone, toTimeZone } = flight;
  const leg = {
    isSelected: true,
    airline: flight.airline,
    flightNo: flight.flightNo,
    fromAirport: { code: flight.fromAirport, city: flight.fromCity, timeZone: fromTimeZone },
    toAirport: { code: flight.toAirport, city: flight.toCity, timeZone: toTimeZone },
    departDate: toCalendarDate(departAt, fromTimeZone),
    departTime: formatTime(departAt, fromTimeZone),
    arriveDate: toCalendarDate(arriveAt, toTimeZone),
    arriveTime: formatTime(arriveAt, toTimeZone),
  };
  const { bookingRef, passengerName, updatedAt } = flight;
  return { legs: [leg], bookingRef, passengerName, updatedAt };
}
