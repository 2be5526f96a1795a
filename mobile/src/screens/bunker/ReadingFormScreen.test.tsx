import { fireEvent, screen } from "@testing-library/react-native";

import { getRequests, mockApi, renderScreen } from "../../../test";
import { ReadingFormScreen } from "./ReadingFormScreen";

const updatedAt = "2027-01-07T07:10:43Z";

async function correctField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

beforeEach(async () => {
  mockApi({
    "GET /bunker-readings/:id": {
      id: "reading-1",
      levelLitres: 1_500,
      counterReading: null,
      takenAt: "2027-01-07T07:10:42Z",
      updatedAt,
    },
    "PATCH /bunker-readings/:id": {},
    "DELETE /bunker-readings/:id": null,
  });
  await renderScreen(<ReadingFormScreen />, { params: { readingId: "reading-1" } });
});

it.each(["15.000", "15,000", "15 000"])("saves %s as 15000 and leaves the time", async (text) => {
  await correctField("Level in litres", text);

  await screen.findByText("Previous screen");
  expect(getRequests("PATCH /bunker-readings/:id")[0]?.body).toEqual({
    levelLitres: 15_000,
    counterReading: null,
    updatedAt,
  });
});

it.each(["-1", "2.000.001", "15,5"])("refuses the level %s and keeps it", async (text) => {
  await correctField("Level in litres", text);

  expect(await screen.findByText("Enter a level from 0 to 2,000,000 L.")).toBeVisible();
  expect(screen.getByLabelText("Level in litres")).toHaveDisplayValue(text);
});

it("saves a corrected time in the company's time zone", async () => {
  await correctField("Time", "06:00");

  await screen.findByText("Previous screen");
  expect(getRequests("PATCH /bunker-readings/:id")[0]?.body.takenAt).toBe(
    "2027-01-07T06:00:00+01:00",
  );
});

it("deletes the reading after a confirmation", async () => {
  fireEvent.press(await screen.findByRole("button", { name: "Delete reading" }));
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  await screen.findByText("Previous screen");
  expect(getRequests("DELETE /bunker-readings/reading-1")).toHaveLength(1);
});
