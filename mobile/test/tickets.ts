import type { Flight, Suggestion } from "../src/core/api/tickets";

const OTP = {
  code: "OTP",
  name: "Otopeni",
  city: "Bucharest",
  timeZone: "Europe/Bucharest",
};
const AMS = {
  code: "AMS",
  name: "Schiphol",
  city: "Amsterdam",
  timeZone: "Europe/Amsterdam",
};

/** OTP 06:00 to AMS 07:55 on Monday 18 January 2027. */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  return {
    id: "ticket-1",
    companyId: "company-1",
    createdAt: "2027-01-04T10:00:00Z",
    updatedAt: "2027-01-04T10:00:00Z",
    assignmentId: "assignment-1",
    userId: "pieter",
    userName: "Pieter de Wit",
    status: "confirmed",
    fileUrl: "/api/tickets/ticket-1/file",
    fileType: "pdf",
    fileName: "e-ticket.pdf",
    airline: "KLM",
    flightNo: "KL1372",
    fromAirport: OTP.code,
    fromCity: OTP.city,
    fromTimeZone: OTP.timeZone,
    toAirport: AMS.code,
    toCity: AMS.city,
    toTimeZone: AMS.timeZone,
    departAt: "2027-01-18T04:00:00Z",
    arriveAt: "2027-01-18T06:55:00Z",
    bookingRef: "X7K2PQ",
    passengerName: "Pieter de Wit",
    isInbound: true,
    extraction: "done",
    suggestion: null,
    warnings: [],
    ...overrides,
  };
}

export function buildField(value: string, needsCheck = false) {
  return { value, confidence: needsCheck ? 0.5 : 0.95, needsCheck };
}

export function buildSuggestedLeg(overrides: Partial<Suggestion["legs"][number]> = {}) {
  return {
    airline: buildField("KLM"),
    flightNo: buildField("KL1372"),
    fromAirport: buildField("OTP"),
    toAirport: buildField("AMS"),
    departLocal: buildField("2027-01-18T06:00"),
    arriveLocal: buildField("2027-01-18T07:55"),
    isPreselected: true,
    ...overrides,
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    passengerName: buildField("Pieter de Wit"),
    passengerNames: [buildField("Pieter de Wit")],
    bookingRef: buildField("X7K2PQ"),
    legs: [buildSuggestedLeg()],
    airports: [AMS, OTP],
    ...overrides,
  };
}
