import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { LineChart } from "react-native-gifted-charts";

import { buildErrorResponse, getRequests, mockApi, renderScreen } from "../../../test";
import { buildBunkerStatus, captain } from "../../../test/onBoard";
import type { BunkerSummary } from "../../core/api/bunker";
import { OnBoardBunkerScreen } from "./OnBoardBunkerScreen";
import { VesselBunkerTab } from "./VesselBunkerTab";

const SUMMARY_ROUTE = "GET /vessels/:id/bunker-summary";
const TIMES = ["2027-01-01T07:00:00Z", "2027-01-02T07:00:00Z", "2027-01-07T07:00:00Z"] as const;
const reading = { counterReading: null, isBackDated: false, userName: "Pieter de Wit" };
const summary: BunkerSummary = {
  averageLitresPerDay: 700,
  readings: [
    { ...reading, id: "first", takenAt: TIMES[0], levelLitres: 9_000 },
    { ...reading, id: "second", takenAt: TIMES[1], levelLitres: 21_900, isBackDated: true },
    { ...reading, id: "third", takenAt: TIMES[2], levelLitres: 18_400 },
  ],
  intervals: [
    { start: TIMES[0], end: TIMES[1], litresPerDay: null, isRefuel: true },
    { start: TIMES[1], end: TIMES[2], litresPerDay: 700, isRefuel: false },
  ],
};

function renderTab() {
  return renderScreen(<VesselBunkerTab vesselId="vessel-1" />);
}

beforeEach(() => {
  mockApi({
    "GET /vessels/:id": { id: "vessel-1", name: "Rijnstroom", minCrew: 4 },
    "GET /bunker-status": { vessels: [buildBunkerStatus()] },
    [SUMMARY_ROUTE]: summary,
  });
});

it("shows the level, the consumption and how long the fuel lasts", async () => {
  await renderTab();

  expect(await screen.findByRole("heading", { name: "18,400 L" })).toBeVisible();
  for (const text of ["Reading overdue", "892 L", "27 Jan"])
    expect(screen.getByText(text)).toBeVisible();
});

it("marks the refuel and the back-dated reading, and opens a reading to correct it", async () => {
  const { navigations } = await renderTab();

  const row = await screen.findByRole("button", { name: /21,900 L/ });
  fireEvent.press(row);

  expect(row).toHaveTextContent(/Refuel.*Back-dated/);
  expect(navigations).toEqual([{ name: "BunkerReadingForm", params: { readingId: "second" } }]);
});

it("plots each reading at its own time, with a marker on the refuel only", async () => {
  await renderTab();

  const chart = await screen.findByRole("img", { name: /from 1 Jan to 7 Jan/ });
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });

  expect(screen.UNSAFE_getByType(LineChart).props.data).toMatchObject([
    { x: Date.parse(TIMES[0]), hideDataPoint: true },
    { x: Date.parse(TIMES[1]), hideDataPoint: false },
    { x: Date.parse(TIMES[2]), hideDataPoint: true },
  ]);
});

it("closes the chart's area beneath the last reading", async () => {
  await renderTab();
  const chart = await screen.findByRole("img", { name: /from 1 Jan to 7 Jan/ });

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });

  const { spacing, xScale } = screen.UNSAFE_getByType(LineChart).props;
  expect(spacing * (TIMES.length - 1)).toBeCloseTo(
    xScale * (Date.parse(TIMES[2]) - Date.parse(TIMES[0])),
  );
});

it.each([
  [40, /^9,000 L1 Jan, 08:00$/],
  [95, /^21,900 L2 Jan, 08:00Refuel$/],
  [300, /^18,400 L7 Jan, 08:00700 L a day$/],
])(
  "describes the reading that is nearest to a touch at x = %d",
  async (locationX, expectedText) => {
    await renderTab();
    const chart = await screen.findByRole("img", { name: /from 1 Jan to 7 Jan/ });
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
    const readout = screen.getByTestId("chart-readout");

    fireEvent(readout, "responderGrant", { nativeEvent: { locationX } });

    expect(readout).toHaveTextContent(expectedText);
  },
);

it("loads the chosen period", async () => {
  await renderTab();

  fireEvent.press(await screen.findByRole("radio", { name: "Year" }));

  await waitFor(() =>
    expect(getRequests(SUMMARY_ROUTE).map(({ query }) => query.from?.slice(0, 10))).toEqual([
      "2026-12-12",
      "2026-01-11",
    ]),
  );
});

it("changes the reminder interval", async () => {
  mockApi({ "PATCH /vessels/:id": {} });
  await renderTab();

  fireEvent.press(await screen.findByRole("button", { name: /After 3 days without a reading/ }));
  fireEvent.press(screen.getByRole("button", { name: "Increase Days without a reading" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await screen.findByText("Saved");
  expect(getRequests("PATCH /vessels/:id")[0]?.body).toEqual({ bunkerReminderDays: 4 });
});

it("explains the screen before the first reading", async () => {
  mockApi({
    "GET /bunker-status": {
      vessels: [buildBunkerStatus({ levelLitres: null, lastBunkerAt: null })],
    },
  });

  await renderTab();

  expect(await screen.findByText("No bunker level yet")).toBeVisible();
});

it("keeps the level in view when the chart fails to load", async () => {
  mockApi({ [SUMMARY_ROUTE]: buildErrorResponse(500, { code: "error" }) });

  await renderTab();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "18,400 L" })).toBeVisible();
});

it("offers a captain neither corrections nor the reminder setting", async () => {
  await renderScreen(<OnBoardBunkerScreen />, { user: captain, params: { vesselId: "vessel-1" } });

  expect(await screen.findByText("21,900 L")).toBeVisible();
  expect(screen.queryByRole("button", { name: /21,900 L|without a reading/ })).toBeNull();
});
