import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../../test";
import { pressButton } from "../../../../test/controls";
import { AVAILABILITY, buildAssignment, getNoon, VESSEL } from "../../../../test/planning";
import { EditAssignmentScreen } from "./EditAssignmentScreen";

async function renderForm(assignment = buildAssignment()) {
  mockApi({
    "GET /vessels": buildPage([VESSEL]),
    "GET /availability": { results: AVAILABILITY },
    "GET /assignments/:id": assignment,
    "PATCH /assignments/:id": assignment,
    "DELETE /assignments/:id": null,
  });
  await renderScreen(<EditAssignmentScreen />, { params: { assignmentId: assignment.id } });
  await screen.findByLabelText("Note");
}

it("does not count the assignment itself as a conflict", async () => {
  await renderForm();

  expect(getRequests("GET /availability")[0]?.query.excludeAssignmentId).toBe("assignment-1");
});

it("offers no scope outside a rotation", async () => {
  await renderForm();

  expect(screen.queryByText("This and following")).toBeNull();
});

it("changes this and the following assignments of a rotation", async () => {
  await renderForm(buildAssignment({ rotationId: "rotation-1" }));

  fireEvent.press(screen.getByRole("radio", { name: "This and following" }));
  fireEvent.changeText(screen.getByLabelText("Leaves at"), "830");
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("PATCH /assignments/:id")).toMatchObject([
    {
      query: { scope: "following" },
      body: { end: "2027-01-18T08:30:00+01:00", updatedAt: getNoon(1) },
    },
  ]);
});

it("shows the newer version after a stale edit", async () => {
  await renderForm();
  mockApi({
    "GET /assignments/:id": buildAssignment({ note: "From a colleague", updatedAt: getNoon(11) }),
    "PATCH /assignments/:id": buildErrorResponse(409, { code: "stale_edit" }),
  });

  fireEvent.changeText(screen.getByLabelText("Note"), "Mine");
  await pressButton("Save");

  expect(await screen.findByDisplayValue("From a colleague")).toBeOnTheScreen();
});

it("asks before deleting, and names who is affected", async () => {
  await renderForm();

  await pressButton("Delete assignment");

  expect(
    screen.getByText(/^Pieter de Wit is taken off Rijnstroom for 4 – 18 Jan/),
  ).toBeOnTheScreen();
  expect(getRequests("DELETE /assignments/:id")).toEqual([]);
});

it("deletes the rest of a rotation on request", async () => {
  await renderForm(buildAssignment({ rotationId: "rotation-1" }));

  fireEvent.press(screen.getByRole("radio", { name: "This and following" }));
  await pressButton("Delete assignment");
  await pressButton(/^Delete$/);

  await screen.findByText("Previous screen");
  expect(getRequests("DELETE /assignments/:id")).toMatchObject([{ query: { scope: "following" } }]);
});

it("explains whose assignments this and following covers", async () => {
  await renderForm(buildAssignment({ rotationId: "rotation-1" }));

  fireEvent.press(screen.getByRole("radio", { name: "This and following" }));

  expect(screen.getByText(/not those of a partner/)).toBeOnTheScreen();
});

it("names the rest of the rotation before deleting it", async () => {
  await renderForm(buildAssignment({ rotationId: "rotation-1" }));

  fireEvent.press(screen.getByRole("radio", { name: "This and following" }));
  await pressButton("Delete assignment");

  expect(screen.getByText(/for 4 – 18 Jan and the rest of the rotation/)).toBeOnTheScreen();
});
