import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
  signInAs,
} from "../../../test";
import { NOW } from "../../../test/clock";
import { buildBunkerStatus, captain, crewMember, mockAssignment } from "../../../test/onBoard";
import { bunkerOutbox } from "../../core/api/bunker";
import { invalidateResources } from "../../core/api/queryClient";
import { flushOutbox } from "../../core/offline/outboxSender";
import { getOutboxItems } from "../../core/offline/outboxStore";
import { QuickBunkerScreen } from "./QuickBunkerScreen";

function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) fireEvent.press(screen.getByRole("button", { name }));
}

async function renderQuickBunker(params?: object) {
  await renderScreen(<QuickBunkerScreen />, { user: captain, params });
  await screen.findByText(/^Last: /);
}

async function saveReading() {
  pressButtons(/^Save/);
  await screen.findByText("Previous screen");
  return getOutboxItems().map((item) => item.payload);
}

beforeEach(() => {
  mockAssignment();
  mockApi({ "GET /bunker-status": { vessels: [buildBunkerStatus()] } });
});

it("queues a level for the current vessel while offline, and sends it later", async () => {
  mockApi({ "POST /bunker-readings": {} });
  await renderQuickBunker();
  await setOnline(false);

  pressButtons("1", "5", "000");
  await saveReading();
  expect(screen.getByText("15,000 L saved. We send it when you have a signal.")).toBeVisible();

  await setOnline(true);
  await act(flushOutbox);
  expect(getRequests("POST /bunker-readings").map(({ body }) => body)).toEqual([
    {
      vesselId: "vessel-1",
      levelLitres: 15_000,
      counterReading: null,
      takenAt: expect.stringContaining(NOW.slice(0, 16)),
      clientId: expect.any(String),
    },
  ]);
});

it.each([
  [["1", "5", "000"], "850 L a day"],
  [["1", "5", "0", "0"], "4,225 L a day. Usually 892 L: check the level."],
  [["3", "0", "000"], "Refuel +11,600 L"],
])("shows what the keys %j imply", async (keys, expectedHint) => {
  await renderQuickBunker();

  pressButtons(...keys);

  expect(screen.getByText("Last: 18,400 L on 7 Jan")).toBeVisible();
  expect(screen.getByText(expectedHint)).toBeVisible();
});

it("compares with a level that is still queued", async () => {
  signInAs(captain);
  await bunkerOutbox.enqueue({
    vesselId: "vessel-1",
    levelLitres: 16_000,
    counterReading: null,
    takenAt: "2027-01-10T07:00:00Z",
  });

  await renderQuickBunker();

  expect(screen.getByText("Last: 16,000 L on 10 Jan")).toBeVisible();
});

it("refuses a level above the limit and keeps the digits", async () => {
  await renderQuickBunker();

  pressButtons("2", "000", "0", "0", "1", "Save");
  await act(async () => undefined);

  expect(screen.getByText("Enter a level from 0 to 2,000,000 L.")).toBeVisible();
  expect(screen.getByLabelText("Level in litres")).toHaveDisplayValue("2000001");
  expect(getOutboxItems()).toEqual([]);
});

it("does not take an untouched keypad for an empty tank", async () => {
  await renderQuickBunker();

  pressButtons("Save");

  expect(await screen.findByText("Enter the level in litres.")).toBeVisible();
});

it("saves a typed zero", async () => {
  await renderQuickBunker();

  pressButtons("7", "Delete last digit", "000");

  expect(await saveReading()).toMatchObject([{ levelLitres: 0 }]);
});

it("saves the counter reading and an earlier time", async () => {
  await renderQuickBunker();

  pressButtons("9", "000", "Counter reading: Optional");
  fireEvent.changeText(screen.getByDisplayValue(""), "48.210");
  pressButtons("Done");
  await screen.findByRole("button", { name: "Counter reading: 48,210" });
  pressButtons("Time: Now");
  fireEvent.changeText(screen.getByLabelText("Time"), "06:30");
  pressButtons("Done");
  await screen.findByRole("button", { name: "Time: 11 Jan, 06:30" });

  expect(await saveReading()).toMatchObject([
    { counterReading: 48_210, takenAt: "2027-01-11T06:30:00+01:00" },
  ]);
});

it("refuses a time in the future", async () => {
  await renderQuickBunker();

  pressButtons("Time: Now");
  fireEvent.changeText(screen.getByLabelText("Time"), "09:00");
  pressButtons("Done");

  expect(await screen.findByText(/This time is in the future/)).toBeVisible();
});

it("replaces a refused reading with its correction, keeping its time", async () => {
  const payload = {
    vesselId: "vessel-1",
    levelLitres: 1_500,
    counterReading: 7,
    takenAt: "2027-01-10T07:00:00Z",
  };
  mockApi({ "POST /bunker-readings": buildErrorResponse(403, { code: "not_on_board" }) });
  signInAs(captain);
  const outboxItemId = await bunkerOutbox.enqueue(payload);
  await flushOutbox();
  await renderQuickBunker({ outboxItemId });

  pressButtons("0");

  expect(await saveReading()).toEqual([{ ...payload, levelLitres: 15_000 }]);
});

it("keeps the typed level when the assignment ends", async () => {
  await renderQuickBunker();
  pressButtons("1", "5");

  mockApi({ "GET /schedule": buildPage([]) });
  await act(() => invalidateResources(["assignments"]));

  expect(await saveReading()).toMatchObject([{ vesselId: "vessel-1", levelLitres: 15 }]);
});

it("tells a crew member that the captain enters the level", async () => {
  await renderScreen(<QuickBunkerScreen />, { user: crewMember });

  expect(await screen.findByText("Only the captain enters the level")).toBeVisible();
});
