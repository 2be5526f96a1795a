import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
} from "../../../test";
import { buildExpense, buildExpenseSummary } from "../../../test/expenses";
import type { Expense } from "../../core/api/expenses";
import { invalidateResources } from "../../core/api/queryClient";
import { ExpenseInboxScreen } from "./ExpenseInboxScreen";
import { UNDO_DELAY_MS } from "./pendingApproval";

const TRAIN = buildExpense({ id: "train" });
const DINNER = buildExpense({
  id: "dinner",
  userId: "tomas",
  userName: "Tomáš Dvořák",
  amount: "640.00",
  currency: "CZK",
  note: "Dinner",
});
const TOTALS = [
  { currency: "EUR", amount: "42.50" },
  { currency: "CZK", amount: "640.00" },
];

async function renderInbox(expenses: Expense[], options = {}) {
  mockApi({
    "GET /expenses": buildPage(expenses),
    "GET /expenses/summary": buildExpenseSummary({ submitted: { count: 2, totals: TOTALS } }),
    "GET /users": buildPage([{ id: "andrei", name: "Andrei Popescu" }]),
    "GET /vessels": buildPage([]),
    "POST /expenses/batch-approve": null,
    "POST /expenses/batch-reject": null,
    "POST /expenses/batch-mark-paid": null,
  });
  return renderScreen(<ExpenseInboxScreen />, options);
}

async function pressFirstButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole("button", { name }))[0]);
}

function listSentBodies(action: string) {
  return getRequests(`POST /expenses/batch-${action}`).map(({ body }) => body);
}

async function visitOtherApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(undefined));
}

function passUndoDelay() {
  return act(() => jest.advanceTimersByTimeAsync(UNDO_DELAY_MS));
}

it("totals each currency and flags a duplicate", async () => {
  await renderInbox([{ ...TRAIN, duplicateId: "other" }, DINNER]);

  expect(await screen.findByText(/2 to approve · €42.50 and CZK\s640.00/)).toBeVisible();
  expect(await screen.findAllByText("Possible duplicate")).toHaveLength(1);
});

describe("approving", () => {
  beforeEach(async () => {
    await renderInbox([TRAIN, DINNER]);
    await pressFirstButton("Approve");
  });

  afterEach(passUndoDelay);

  it("removes the claim at once and sends it after the delay", async () => {
    expect(screen.queryByText("Train to Nijmegen")).toBeNull();
    expect(screen.getByText(/^1 to approve · CZK\s640.00$/)).toBeVisible();
    expect(listSentBodies("approve")).toEqual([]);

    await passUndoDelay();

    expect(listSentBodies("approve")).toEqual([{ ids: ["train"] }]);
  });

  it("sends nothing after Undo", async () => {
    await pressFirstButton("Undo");
    await passUndoDelay();

    expect(screen.getByText("Train to Nijmegen")).toBeVisible();
    expect(listSentBodies("approve")).toEqual([]);
  });

  it("undoes only the last of two approvals", async () => {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await pressFirstButton("Approve");
    await pressFirstButton("Undo");
    await passUndoDelay();

    expect(listSentBodies("approve")).toEqual([{ ids: ["train"] }]);
  });

  it("takes a double tap for one approval", async () => {
    await pressFirstButton("Approve");

    expect(screen.getByText("Dinner")).toBeVisible();
  });

  it("sends the approval after the user leaves the screen", async () => {
    screen.unmount();

    await passUndoDelay();

    expect(listSentBodies("approve")).toHaveLength(1);
  });

  it("sends the approval at once when the app moves to the background", async () => {
    await visitOtherApp();

    expect(listSentBodies("approve")).toHaveLength(1);
  });

  it("brings the claim back, with the cause, when sending fails", async () => {
    mockApi({
      "POST /expenses/batch-approve": buildErrorResponse(409, { code: "expense_is_paid" }),
    });

    await visitOtherApp();

    expect(
      await screen.findByText("Not approved. This claim has already been paid."),
    ).toBeVisible();
    expect(screen.getByText("Train to Nijmegen")).toBeVisible();
  });
});

it("refuses to approve offline", async () => {
  await renderInbox([TRAIN]);
  await screen.findByText("Train to Nijmegen");
  await setOnline(false);

  await pressFirstButton("Approve");

  expect(screen.getByText("You are offline")).toBeVisible();
  expect(screen.getByText("Train to Nijmegen")).toBeVisible();
});

it("takes a blank reason for no reason", async () => {
  await renderInbox([TRAIN]);
  await pressFirstButton("Reject");
  fireEvent.changeText(screen.getByLabelText("Reason"), "  ");

  await pressFirstButton("Reject claim");

  expect(await screen.findByText("Give a reason for rejecting.")).toBeVisible();
  expect(listSentBodies("reject")).toEqual([]);
});

it("rejects several claims with one reason", async () => {
  await renderInbox([TRAIN, DINNER]);
  await pressFirstButton("Select claims");
  fireEvent.press(screen.getByRole("checkbox", { name: "Select all" }));
  await pressFirstButton("Reject");
  fireEvent.changeText(screen.getByLabelText("Reason"), "Private");

  await pressFirstButton("Reject 2 claims");

  await screen.findByText("2 claims rejected");
  expect(listSentBodies("reject")).toEqual([{ ids: ["train", "dinner"], reason: "Private" }]);
});

it("totals approved claims by person and pays one person in one go", async () => {
  const claims = [TRAIN, DINNER, { ...DINNER, id: "lunch", reimbursedEur: "25.60" }];
  await renderInbox(
    claims.map((claim) => ({ ...claim, status: "approved" })),
    { params: { status: "approved" } },
  );
  expect(await screen.findByText(/^€25.60 and CZK\s640.00$/)).toBeVisible();

  await pressFirstButton("Mark paid: Tomáš Dvořák");
  fireEvent.press(screen.getAllByRole("button", { name: "Mark paid" }).at(-1));

  await screen.findByText("2 claims marked paid");
  expect(listSentBodies("mark-paid")).toEqual([{ ids: ["dinner", "lunch"] }]);
});

it("filters the list and the totals by person", async () => {
  await renderInbox([TRAIN]);
  await pressFirstButton("Person: All people");

  fireEvent.press(await screen.findByRole("radio", { name: "Andrei Popescu" }));

  await waitFor(() => expect(getRequests("GET /expenses").at(-1)?.query.userId).toBe("andrei"));
  expect(getRequests("GET /expenses/summary").at(-1)?.query.userId).toBe("andrei");
});

it("shows a claim beside the list on a computer instead of opening it", async () => {
  const { navigations } = await renderInbox([TRAIN, DINNER], { isWide: true });

  await pressFirstButton(/Dinner/);

  expect(screen.getByRole("heading", { name: /CZK\s640.00/ })).toBeVisible();
  expect(navigations).toEqual([]);
});

it("keeps the claim beside the list when a newer one arrives", async () => {
  await renderInbox([TRAIN], { isWide: true });
  await screen.findByRole("heading", { name: "€42.50" });
  mockApi({ "GET /expenses": buildPage([DINNER, TRAIN]) });

  await act(() => invalidateResources(["expenses"]));

  await screen.findByText("Dinner");
  expect(screen.getByRole("heading", { name: "€42.50" })).toBeVisible();
});

it("shows a failed request as an error, not as an empty inbox", async () => {
  mockApi({ "GET /expenses": buildErrorResponse(500, { code: "error" }) });

  await renderScreen(<ExpenseInboxScreen />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
  expect(screen.queryByText("Nothing to approve")).toBeNull();
});
