import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildExpense, buildExpenseSummary } from "../../../test/expenses";
import { invalidateResources } from "../../core/api/queryClient";
import { UNDO_DELAY_MS, approveWithUndo, useUndecidedExpenseCount } from "./pendingApproval";

function BadgeCount() {
  return <Text>{useUndecidedExpenseCount()} undecided</Text>;
}

function mockSubmittedCount(count: number) {
  mockApi({ "GET /expenses/summary": buildExpenseSummary({ submitted: { count, totals: [] } }) });
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

describe("after an approval", () => {
  beforeEach(async () => {
    mockSubmittedCount(3);
    mockApi({ "POST /expenses/batch-approve": null });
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
    mockApi({
      "POST /expenses/batch-approve": () => new Promise((resolve) => setTimeout(resolve, 1000)),
    });
    await advanceTime(UNDO_DELAY_MS + 100);
    mockSubmittedCount(2);

    await act(async () => void invalidateResources(["expenses"]));
    await advanceTime(100);

    expect(screen.getByText("2 undecided")).toBeOnTheScreen();
  });
});
