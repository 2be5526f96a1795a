import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { buildErrorResponse, createPhoto, getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildAssignment } from "../../../test/planning";
import { buildField, buildFlight, buildSuggestedLeg, buildSuggestion } from "../../../test/tickets";
import type { Suggestion, Ticket } from "../../core/api/tickets";
import { TicketImportScreen } from "./TicketImportScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const RETURN_LEG = buildSuggestedLeg({
  flightNo: buildField("KL1379"),
  fromAirport: buildField("AMS"),
  toAirport: buildField("OTP"),
  departLocal: buildField("2027-02-01T20:00"),
  arriveLocal: buildField("2027-02-01T23:45"),
});

function mockDraft(overrides: Partial<Ticket>) {
  const draft = { ...buildFlight(), status: "draft", departAt: null, arriveAt: null, ...overrides };
  mockApi({ "POST /tickets": draft, "GET /tickets/:id": draft });
}

function renderImport(draftId?: string) {
  return renderScreen(<TicketImportScreen />, {
    params: { assignmentId: "assignment-1", draftId },
  });
}

async function renderSuggestion(overrides: Partial<Suggestion> = {}) {
  mockDraft({ suggestion: buildSuggestion(overrides) });
  await renderImport("ticket-1");
  await screen.findByText("Check ticket");
}

async function choosePdf() {
  const file = { ...createPhoto("e-ticket.pdf"), mimeType: "application/pdf" };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [file] } as never);
  await pressButton("Choose PDF");
}

async function getConfirmedLegs() {
  await screen.findByText("Previous screen");
  return getRequests("POST /tickets/:id/confirm")[0]?.body.legs;
}

beforeEach(() => {
  mockApi({
    "GET /assignments/:id": buildAssignment(),
    "POST /tickets/check": { warnings: [] },
    "POST /tickets/:id/extract": {},
    "POST /tickets/:id/confirm": { results: [] },
  });
});

it("reads an uploaded PDF and saves the form in airport-local time", async () => {
  mockDraft({ extraction: "pending" });
  await renderImport();

  await choosePdf();
  await waitFor(() => expect(getRequests("GET /tickets/:id")).not.toEqual([]));
  expect(screen.getByText("Reading ticket…")).toBeOnTheScreen();
  mockDraft({ suggestion: buildSuggestion() });
  await screen.findByText("2 h 55 min", {}, { timeout: 5000 });
  await pressButton("Confirm ticket");

  expect(await getConfirmedLegs()).toMatchObject([
    {
      flightNo: "KL1372",
      departAt: "2027-01-18T06:00:00+02:00",
      arriveAt: "2027-01-18T07:55:00+01:00",
      bookingRef: "X7K2PQ",
    },
  ]);
});

it("marks a doubtful field until it is edited", async () => {
  await renderSuggestion({ bookingRef: buildField("X7K0PQ", true) });
  expect(screen.getByText("1 field needs a look")).toBeOnTheScreen();
  expect(screen.getByText("Check")).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText("Booking reference"), "X7KOPQ");

  await waitFor(() => expect(screen.queryByText("Check")).toBeNull());
});

it("steps through the legs and saves them together", async () => {
  await renderSuggestion({ legs: [buildSuggestedLeg(), RETURN_LEG] });

  await pressButton("Confirm and go to flight 2");
  await pressButton("Confirm 2 flights");

  expect(await getConfirmedLegs()).toMatchObject([{ flightNo: "KL1372" }, { flightNo: "KL1379" }]);
});

it("neither checks nor saves a leg that is not selected", async () => {
  const incompleteLeg = buildSuggestedLeg({ flightNo: null, isPreselected: false });
  await renderSuggestion({ legs: [incompleteLeg, RETURN_LEG] });

  await pressButton("Confirm ticket");

  expect(await getConfirmedLegs()).toMatchObject([{ flightNo: "KL1379" }]);
});

it("returns to a skipped leg that is incomplete", async () => {
  await renderSuggestion({ legs: [buildSuggestedLeg({ flightNo: null }), RETURN_LEG] });

  await pressButton(/AMS – OTP/);
  await pressButton("Confirm 2 flights");

  expect(await screen.findByText("Flight 1 of 2")).toBeOnTheScreen();
  expect(getRequests("POST /tickets/:id/confirm")).toEqual([]);
});

it("moves the arrival to the next day when its time is past midnight", async () => {
  await renderSuggestion({ legs: [RETURN_LEG] });

  fireEvent.changeText(screen.getByLabelText("Arrives (local time)"), "0020");

  expect(await screen.findByRole("button", { name: "Arrival date: 2 Feb 2027" })).toBeOnTheScreen();
});

it("says before confirming that other passengers are in the file and the flight is late", async () => {
  mockApi({ "POST /tickets/check": { warnings: ["lands_after_boarding"] } });

  await renderSuggestion({
    passengerNames: [buildField("Pieter de Wit"), buildField("Ion Marin")],
  });

  expect(screen.getByText(/Pieter de Wit will see the whole file/)).toBeOnTheScreen();
  expect(await screen.findByText("The flight lands after boarding time.")).toBeOnTheScreen();
});

it("opens the empty form when the read fails", async () => {
  mockDraft({ extraction: "failed" });

  await renderImport("ticket-1");

  expect(await screen.findByText("Could not read ticket")).toBeOnTheScreen();
  expect(screen.getByLabelText("Flight number")).toHaveDisplayValue("");
});

it("names the cause of a refused file and still offers manual entry", async () => {
  mockApi({ "POST /tickets": buildErrorResponse(400, { code: "file_encrypted", attr: "file" }) });
  await renderImport();

  await choosePdf();
  await screen.findByText(/This PDF has a password/);
  await pressButton("Enter manually");

  expect(screen.getByLabelText("Flight number")).toBeOnTheScreen();
});

it("adds a flight that the reader missed, starting at the last airport", async () => {
  await renderSuggestion();

  await pressButton("Add another flight");

  expect(await screen.findByText("Flight 2 of 2")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "From: AMS" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Flight number")).toHaveDisplayValue("");
});
