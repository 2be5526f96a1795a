import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  buildUser,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../test";
import type { FieldChange } from "../../core/api/changes";
import { ChangeHistoryButton } from "./ChangeHistoryButton";

function buildRecord(...changes: FieldChange[]) {
  const createdAt = "2020-05-01T10:00:00Z";
  return { id: "change-1", actorName: "Sanne Hendriks", action: "updated", createdAt, changes };
}

async function openHistory(reply: object) {
  mockApi({
    "GET /changes": reply,
    "GET /users": buildPage([
      { id: "user-2", name: "Jan Smit" },
      { id: "user-3", name: "Dirk Albers" },
    ]),
    "GET /vessels": buildPage([{ id: "vessel-1", name: "Loreley" }]),
  });
  await renderScreen(
    <ChangeHistoryButton recordId="record-1" timeZones={{ departAt: "Europe/Bucharest" }} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Change history" }));
}

it("shows who changed the record and when", async () => {
  await openHistory(buildPage([buildRecord()]));

  expect(await screen.findByText("Changed by Sanne Hendriks")).toBeOnTheScreen();
  expect(screen.getByText("1 May 2020, 12:00")).toBeOnTheScreen();
  expect(getRequests("GET /changes")[0]?.query).toEqual({ recordId: "record-1" });
});

it.each([
  ["userId", "user-2", "user-3", "Jan Smit → Dirk Albers"],
  ["vesselId", "vessel-9", "vessel-1", "Deleted vessel → Loreley"],
  ["roleOnBoard", "crew", "captain", "Crew → Captain"],
  ["status", "approved", "paid", "Approved → Paid"],
  ["note", "Bring boots", "", "Bring boots → None"],
  ["end", null, "2020-05-20T10:00:00+00:00", "20 May 2020, 12:00"],
  ["departAt", null, "2020-05-20T10:00:00+00:00", "20 May 2020, 13:00"],
])("words a change of %s", async (field, before, after, expectedText) => {
  await openHistory(buildPage([buildRecord({ field, before, after })]));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("leaves out an internal field", async () => {
  await openHistory(buildPage([buildRecord({ field: "fileId", before: null, after: "file-1" })]));

  await screen.findByText("Changed by Sanne Hendriks");
  expect(screen.queryByText(/file/)).not.toBeOnTheScreen();
});

it("says when nothing was recorded", async () => {
  await openHistory(buildPage([]));

  expect(await screen.findByText("No changes have been recorded yet.")).toBeOnTheScreen();
});

it("offers a retry when the history fails to load", async () => {
  await openHistory(buildErrorResponse(500, { code: "error" }));

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("is hidden from crew", async () => {
  await renderScreen(<ChangeHistoryButton recordId="record-1" />, {
    user: buildUser({ role: "crew" }),
  });

  expect(screen.queryByRole("button", { name: "Change history" })).not.toBeOnTheScreen();
});
