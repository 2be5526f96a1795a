import { fireEvent, screen } from "@testing-library/react-native";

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
import { buildExpense, buildExpenseSummary } from "../../../test/expenses";
import { setOutboxItemStatus } from "../../core/offline/outboxStore";
import { MyExpensesScreen } from "./MyExpensesScreen";
import { claimOutbox } from "./claimOutbox";

function queueClaim() {
  signInAs();
  return claimOutbox.enqueue(
    {
      amount: "18.40",
      currency: "EUR",
      spentOn: "2027-01-02",
      category: "food",
      vesselId: null,
      note: "Lunch",
    },
    { files: [createPhoto()] },
  );
}

it("shows what is still to receive, and the reason of a rejection", async () => {
  const total = (amount: string) => ({ count: 1, totals: [{ currency: "EUR", amount }] });
  mockApi({
    "GET /expenses": buildPage([
      buildExpense({ status: "rejected", rejectReason: "Private trip" }),
    ]),
    "GET /expenses/summary": buildExpenseSummary({
      submitted: total("10.10"),
      approved: total("20.20"),
      paid: total("99.00"),
    }),
  });

  await renderScreen(<MyExpensesScreen />);

  expect(await screen.findByRole("heading", { name: "€30.30" })).toBeVisible();
  expect(screen.getByText("Private trip")).toBeVisible();
});

it("asks only for the own claims of an office user who sails", async () => {
  mockApi({ "GET /expenses": buildPage([]) });

  await renderScreen(<MyExpensesScreen />, { user: buildUser({ id: "owner" }) });

  expect(await screen.findByText("No claims yet")).toBeVisible();
  expect(getRequests("GET /expenses")[0]?.query.userId).toBe("owner");
});

it("lists a queued claim offline", async () => {
  await setOnline(false);
  await queueClaim();

  await renderScreen(<MyExpensesScreen />);

  expect(await screen.findByRole("button", { name: /Lunch/ })).toHaveTextContent(/€18.40Queued/);
});

it("opens the form of a failed claim", async () => {
  mockApi({ "GET /expenses": buildPage([]) });
  const outboxItemId = await queueClaim();
  await setOutboxItemStatus(outboxItemId, "failed", [{ code: "file_encrypted" }]);
  const { navigations } = await renderScreen(<MyExpensesScreen />);

  fireEvent.press(await screen.findByText(/PDF has a password/));

  expect(navigations).toEqual([{ name: "ClaimForm", params: { outboxItemId } }]);
});
