import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import { getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildFlight } from "../../../test/tickets";
import { EditTicketScreen } from "./EditTicketScreen";

const CLUJ = { code: "CLJ", name: "Avram Iancu", city: "Cluj", timeZone: "Europe/Bucharest" };

/** Whether the closest common ancestor of two fields lays them out horizontally. */
function areFieldsInRow(firstLabel: string, secondLabel: string) {
  let ancestor = screen.getByText(firstLabel);
  while (ancestor.parent && !within(ancestor).queryByText(secondLabel)) ancestor = ancestor.parent;
  return StyleSheet.flatten(ancestor.props.style)?.flexDirection === "row";
}

beforeEach(async () => {
  mockApi({
    "GET /tickets/:id": buildFlight(),
    "PATCH /tickets/:id": buildFlight(),
    "DELETE /tickets/:id": null,
    "POST /tickets/check": { warnings: [] },
    "GET /airports": { results: [CLUJ] },
  });
  await renderScreen(<EditTicketScreen />, { params: { ticketId: "ticket-1" } });
});

it("saves an airport found by search, on top of the loaded version", async () => {
  await pressButton("From: OTP");
  fireEvent.changeText(screen.getByLabelText("Search airports"), "cluj");
  await pressButton(/Avram Iancu/);
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("PATCH /tickets/:id")[0]?.body).toMatchObject({
    fromAirport: "CLJ",
    departAt: "2027-01-18T06:00:00+02:00",
    updatedAt: buildFlight().updatedAt,
  });
});

it("puts an invalid flight number's error at its field", async () => {
  fireEvent.changeText(await screen.findByLabelText("Flight number"), "KL/1");
  await pressButton("Save");

  expect(await screen.findByText(/Use letters and digits/)).toBeOnTheScreen();
  expect(getRequests("PATCH /tickets/:id")).toEqual([]);
});

it("deletes after a confirmation", async () => {
  await pressButton("Delete ticket");
  await pressButton("Delete");

  await screen.findByText("Previous screen");
  expect(getRequests("DELETE /tickets/:id")).toHaveLength(1);
});

it.each([
  { width: 360, fontScale: 1, expected: true },
  { width: 390, fontScale: 1.5, expected: false },
  { width: 768, fontScale: 1.5, expected: true },
])(
  "puts two fields in a row at width $width and font scale $fontScale: $expected",
  async ({ width, fontScale, expected }) => {
    await screen.findByLabelText("Flight number");

    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width, fontScale } }));

    expect(areFieldsInRow("Airline", "Flight number")).toBe(expected);
    expect(areFieldsInRow("Booking reference", "Passenger")).toBe(expected);
  },
);
