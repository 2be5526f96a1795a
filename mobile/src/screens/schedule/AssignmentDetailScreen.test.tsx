import { screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildUser,
  mockApi,
  renderScreen,
  throwNetworkError,
} from "../../../test";
import { buildAssignment } from "../../../test/planning";
import { AssignmentDetailScreen } from "./AssignmentDetailScreen";

const assignment = buildAssignment({ note: "Bring boots" });

function renderDetail() {
  mockApi({
    "GET /schedule": { results: [assignment] },
    "GET /assignments/:id/shipmates": { results: [] },
  });
  return renderScreen(<AssignmentDetailScreen />, {
    params: { assignmentId: assignment.id },
    user: buildUser({ role: "crew" }),
  });
}

it("reads from the schedule when the assignment cannot be fetched", async () => {
  mockApi({ "GET /assignments/:id": throwNetworkError });

  await renderDetail();

  expect(await screen.findByText("Bring boots")).toBeOnTheScreen();
  expect(await screen.findByText("Nobody else is planned yet.")).toBeOnTheScreen();
});

it("says so when the assignment was cancelled", async () => {
  mockApi({ "GET /assignments/:id": buildErrorResponse(404, { code: "not_found" }) });

  await renderDetail();

  expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
});
