import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, buildPage, getRequests, mockApi, renderScreen } from "../../../test";
import { buildTask, crewMember, mockAssignment } from "../../../test/onBoard";
import { FleetTasksScreen } from "./FleetTasksScreen";
import { OnBoardTasksScreen } from "./OnBoardTasksScreen";
import { VesselTasksTab } from "./VesselTasksTab";

const vessel = { id: "vessel-1", name: "Rijnstroom", minCrew: 4 };

beforeEach(() => {
  mockApi({
    "GET /vessels": buildPage([vessel]),
    "GET /vessels/:id": vessel,
    "GET /users": buildPage([crewMember]),
    "GET /tasks": buildPage([buildTask({ deadline: "2027-01-09", isOverdue: true })]),
  });
});

it.each([false, true])("marks an overdue task and opens it (wide: %s)", async (isWide) => {
  const { navigations } = await renderScreen(<FleetTasksScreen />, { isWide });

  const row = await screen.findByRole("button", { name: /Bilge pump leaks/ });
  fireEvent.press(row);

  expect(row).toHaveTextContent(/Rijnstroom.*Overdue · 9 Jan/);
  expect(navigations).toEqual([{ name: "TaskDetail", params: { taskId: "task-1" } }]);
});

it("combines the status and assignee filters", async () => {
  await renderScreen(<FleetTasksScreen />);

  fireEvent.press(await screen.findByRole("tab", { name: "Done" }));
  fireEvent.press(screen.getByRole("button", { name: "Assignee: Everyone" }));
  fireEvent.press(await screen.findByText("Andrei Popescu"));

  await waitFor(() =>
    expect(getRequests("GET /tasks").at(-1)?.query).toEqual({
      status: "done",
      userId: crewMember.id,
      pageSize: "25",
    }),
  );
});

it("adds a task to the vessel whose tab is open", async () => {
  const { navigations } = await renderScreen(<VesselTasksTab vesselId="vessel-1" />);

  fireEvent.press(await screen.findByRole("button", { name: "Add task" }));

  expect(getRequests("GET /tasks")[0]?.query.vesselId).toBe("vessel-1");
  expect(navigations).toEqual([{ name: "TaskForm", params: { vesselId: "vessel-1" } }]);
});

it("explains an empty list", async () => {
  mockApi({ "GET /tasks": buildPage([]) });

  await renderScreen(<FleetTasksScreen />);

  expect(await screen.findByText("Nothing to do")).toBeVisible();
});

it("does not show a failed request as an empty list", async () => {
  mockApi({ "GET /tasks": buildErrorResponse(500, { code: "error" }) });

  await renderScreen(<FleetTasksScreen />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeVisible();
  expect(screen.queryByText("Nothing to do")).toBeNull();
});

it("lists the tasks for the crew without asking for the company's people", async () => {
  mockAssignment();

  await renderScreen(<OnBoardTasksScreen />, {
    user: crewMember,
    params: { vesselId: "vessel-1" },
  });

  expect(await screen.findByText("Bilge pump leaks")).toBeVisible();
  expect(getRequests("GET /users")).toEqual([]);
});
