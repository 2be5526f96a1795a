import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { launchCameraAsync } from "expo-image-picker";

import {
  buildPage,
  buildUser,
  createPhoto,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
  signInAs,
} from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildExpense } from "../../../test/expenses";
import { addDays, getToday, toTimestamp } from "../../core/format/dates";
import { flushOutbox } from "../../core/offline/outboxSender";
import { getOutboxItems, setOutboxItemStatus } from "../../core/offline/outboxStore";
import { ClaimFormScreen } from "./ClaimFormScreen";
import { claimOutbox } from "./claimOutbox";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const CREW = buildUser({ role: "crew" });

function buildAssignment(vesselName: string, startDayOffset: number, endDayOffset: number) {
  return {
    vesselId: vesselName.toLowerCase(),
    vesselName,
    start: toTimestamp(addDays(getToday(), startDayOffset), "00:00"),
    end: toTimestamp(addDays(getToday(), endDayOffset), "00:00"),
  };
}

async function submitWithPhoto(amount: string) {
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [createPhoto()] } as never);
  await pressButton("Take photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
  fireEvent.changeText(screen.getByLabelText("Amount"), amount);
  await pressButton("Submit claim");
}

beforeEach(() => {
  mockApi({
    "GET /expenses": buildPage([buildExpense({ currency: "CHF" })]),
    "GET /assignments": buildPage([
      buildAssignment("Loreley", -14, 0),
      buildAssignment("Rijnstroom", 0, 14),
    ]),
    "POST /expenses": buildExpense(),
  });
});

it("uploads the photo with today's vessel and the last currency", async () => {
  await renderScreen(<ClaimFormScreen />, { user: CREW });
  await screen.findByRole("button", { name: "Vessel: Rijnstroom" });

  await submitWithPhoto("1.234,50");
  await screen.findByText("Claim saved");
  await act(flushOutbox);

  expect(getRequests("POST /expenses")[0]?.body).toEqual({
    amount: "1234.50",
    currency: "CHF",
    spentOn: getToday(),
    category: "travel",
    vesselId: "rijnstroom",
    note: "",
    clientId: expect.any(String),
    receipt: expect.any(File),
  });
});

it("keeps the choice of no vessel", async () => {
  await renderScreen(<ClaimFormScreen />, { user: CREW });
  await pressButton("Vessel: Rijnstroom");
  fireEvent.press(screen.getByRole("radio", { name: "No vessel" }));

  await submitWithPhoto("5");

  await waitFor(() => expect(getOutboxItems()[0]?.payload).toMatchObject({ vesselId: null }));
});

it("queues a claim offline, with nothing stored to suggest from", async () => {
  await setOnline(false);
  await renderScreen(<ClaimFormScreen />, { user: CREW });

  await submitWithPhoto("42.50");

  await screen.findByText("Claim saved");
  expect(getOutboxItems()).toMatchObject([{ status: "queued", payload: { currency: "EUR" } }]);
});

it("requires a receipt", async () => {
  await renderScreen(<ClaimFormScreen />, { user: CREW });

  await pressButton("Submit claim");

  expect(await screen.findByText("Add a photo of the receipt.")).toBeVisible();
});

it.each([
  ["", "Enter the amount."],
  ["abc", "Enter an amount such as 42.50."],
  ["1.234", /can be read in two ways/],
  ["0,00", /more than 0/],
  ["100000,01", /at most 100,000/],
])("explains why the amount %j is refused", async (amount, expectedMessage) => {
  await renderScreen(<ClaimFormScreen />, { user: CREW });

  await submitWithPhoto(amount);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(getOutboxItems()).toEqual([]);
});

it("opens a failed claim with its values and replaces it", async () => {
  signInAs(CREW);
  const payload = {
    amount: "18.40",
    currency: "PLN",
    spentOn: "2027-01-02",
    category: "food" as const,
    vesselId: null,
    note: "Lunch",
  };
  const outboxItemId = await claimOutbox.enqueue(payload, { files: [createPhoto()] });
  await setOutboxItemStatus(outboxItemId, "failed", [{ code: "file_corrupt" }]);
  await renderScreen(<ClaimFormScreen />, { user: CREW, params: { outboxItemId } });
  expect(screen.getByText(/file is damaged/)).toBeVisible();

  await pressButton("Submit claim");

  await screen.findByText("Claim saved");
  expect(getOutboxItems()).toMatchObject([{ status: "queued", payload }]);
});
