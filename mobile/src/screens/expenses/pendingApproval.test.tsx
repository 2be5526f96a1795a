import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { getRequests, mockApi, renderScreen, setOnline } from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildExpense, buildExpenseSummary } from "../../../test/expenses";
import { useUndecidedExpenseCount } from "../../core/api/approvalStore";
import { invalidateResources } from "../../core/api/queryClient";
import { signOut } from "../../core/session/lifecycle";
import { getSession } from "../../core/session/session";
import { UNDO_DELAY_MS, approveWithUndo } from "./pendingApproval";

function BadgeCount() {
  return <Text>{useUndecidedExpenseCount()} undecided</Text>;
}

function mockSubmittedCount(count: number) {
  mockApi({ "GET /expenses/summary": buildExpenseSummary({ submitted: { count, totals: [] } }) });
}

function mockApprovalLatency(milliseconds: number) {
  mockApi({
    "POST /expenses/batch-approve": () =>
      new Promise((resolve) => setTimeout(resolve, milliseconds)),
  });
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

describe("after an approval", () => {
  beforeEach(async () => {
    mockSubmittedCount(3);
    mockApi({ "POST /expenses/batch-approve": null, "POST /auth/sign-out": null });
    await renderScreen(<BadgeCount />);
    await screen.findByText("3 undecided");
    await act(async () => approveWithUndo([buildExpense()]));
  });

  afterEach(() => advanceTime(UNDO_DELAY_MS));

  it("deducts a claim while Undo is offered", () => {
    expect(screen.getByText("2 undecided")).toBeOnTheScreen();
  });

  it("counts the claim again after Undo", async () => {
    await pressButton("Undo");

    expect(screen.getByText("3 undecided")).toBeOnTheScreen();
  });

  it("deducts the claim once when the summary arrives before the approval's response", async () => {
    mockApprovalLatency(1000);
    await advanceTime(UNDO_DELAY_MS + 100);
    mockSubmittedCount(2);

    await act(async () => void invalidateResources(["expenses"]));
    await advanceTime(100);

    expect(screen.getByText("2 undecided")).toBeOnTheScreen();
  });

  it("sends the approval once, with the token, on sign-out", async () => {
    await act(signOut);
    await advanceTime(UNDO_DELAY_MS);

    expect(getRequests("POST /expenses/batch-approve")).toMatchObject([
      { body: { ids: ["expense-1"] }, headers: { Authorization: "Token token-of-user-1" } },
    ]);
  });

  it.each([
    ["deferred", 0],
    ["in flight", UNDO_DELAY_MS],
  ])(
    "revokes the token only after the response to an approval that is %s",
    async (_state, elapsedMs) => {
      mockApprovalLatency(1000);
      await advanceTime(elapsedMs);

      await act(async () => void signOut());
      await advanceTime(900);
      expect(getRequests("POST /auth/sign-out")).toHaveLength(0);
      await advanceTime(200);

      expect(getRequests("POST /auth/sign-out")).toHaveLength(1);
      expect(getRequests("POST /expenses/batch-approve")).toHaveLength(1);
    },
  );

  it("offers no Undo after sign-out", async () => {
    await act(signOut);

    expect(screen.getByText("Claim approved")).toBeOnTheScreen();
    expect(screen.queryByText("Undo")).toBeNull();
  });

  it("sends no approval on sign-out after Undo", async () => {
    await pressButton("Undo");

    await act(signOut);

    expect(getRequests("POST /expenses/batch-approve")).toEqual([]);
  });

  it("signs out while offline, and reports the unsent approval", async () => {
    await setOnline(false);

    await act(signOut);

    expect(getSession()).toBeNull();
    expect(screen.getByText(/not approved/i)).toBeOnTheScreen();
  });
});
