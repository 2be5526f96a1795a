import { fireEvent, screen } from "@testing-library/react-native";

import { buildErrorResponse, buildUser, getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import { buildExpense } from "../../../test/expenses";
import type { Expense } from "../../core/api/expenses";
import { ClaimDetailScreen } from "./ClaimDetailScreen";

const SUBMITTER = buildUser({ id: "andrei", role: "crew" });

async function renderClaim(values: Partial<Expense>, user = buildUser()) {
  mockApi({ "GET /expenses/:id": buildExpense(values) });
  await renderScreen(<ClaimDetailScreen />, { user, params: { expenseId: "expense-1" } });
  await screen.findByText("Train to Nijmegen");
}

it("says who decided and when, and no longer offers deletion", async () => {
  await renderClaim(
    { status: "approved", decidedByName: "Eva Bakker", decidedAt: "2027-01-10T08:30:00Z" },
    SUBMITTER,
  );

  expect(screen.getByText("Approved by Eva Bakker")).toBeVisible();
  expect(screen.getByText(/10 Jan.*09:30/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /Delete claim|Mark paid/ })).toBeNull();
});

it("lets the submitter delete a submitted claim", async () => {
  mockApi({ "DELETE /expenses/:id": null });
  await renderClaim({}, SUBMITTER);

  await pressButton("Delete claim");
  await pressButton("Delete");

  expect(await screen.findByText("Previous screen")).toBeVisible();
  expect(getRequests("DELETE /expenses/:id")).toHaveLength(1);
});

it("explains a deletion that lost the race with the approval", async () => {
  mockApi({ "DELETE /expenses/:id": buildErrorResponse(409, { code: "expense_is_approved" }) });
  await renderClaim({}, SUBMITTER);

  await pressButton("Delete claim");
  await pressButton("Delete");

  expect(await screen.findByText("This claim has already been approved.")).toBeVisible();
});

it.each([
  ["25,60", "25.60"],
  [" ", null],
])("saves the euro amount %j as %j", async (text, expectedAmount) => {
  mockApi({ "PATCH /expenses/:id": buildExpense() });
  await renderClaim({ status: "approved", currency: "CZK", reimbursedEur: "1.00" });

  await pressButton(/Reimbursed as/);
  fireEvent.changeText(screen.getByLabelText("Amount in euros"), text);
  await pressButton("Save");

  await screen.findByText("Saved");
  expect(getRequests("PATCH /expenses/:id")[0]?.body.reimbursedEur).toBe(expectedAmount);
});
