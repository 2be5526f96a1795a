import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
  throwNetworkError,
} from "../../../test";
import { buildTask, captain, crewMember, mockAssignment } from "../../../test/onBoard";
import { queryClient } from "../../core/api/queryClient";
import { TaskDetailScreen } from "./TaskDetailScreen";

const COMMENT_ROUTE = "POST /tasks/:id/comments";
const task = buildTask({
  description: "Drips at full load",
  photos: ["/api/tasks/task-1/photos/first", "/api/tasks/task-1/photos/second"],
});
const params = { taskId: task.id };

beforeEach(() => {
  mockAssignment();
  const event = { userName: "Eva Bakker", createdAt: "2027-01-06T09:00:00Z" };
  mockApi({
    "GET /tasks/:id": task,
    "GET /tasks/:id/events": {
      events: [
        { ...event, id: "comment", text: "Part is ordered", status: null },
        { ...event, id: "change", text: "", status: "in_progress" },
      ],
    },
  });
});

it("shows the description, comments and status history", async () => {
  await renderScreen(<TaskDetailScreen />, { params });

  for (const text of ["Drips at full load", "Part is ordered", "Status changed to"]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it("opens a photo in the viewer", async () => {
  await renderScreen(<TaskDetailScreen />, { params });

  fireEvent.press(await screen.findByRole("button", { name: "View photo 2" }));

  expect(screen.getByText("2 of 2")).toBeVisible();
});

it("opens offline from the cached list", async () => {
  queryClient.setQueryData(["tasks", "list", {}], { pages: [buildPage([task])], pageParams: [""] });
  await setOnline(false);

  await renderScreen(<TaskDetailScreen />, { user: captain, params });

  expect(screen.getByText("Drips at full load")).toBeVisible();
});

it("lets the captain change the status but not delete the task", async () => {
  mockApi({ "PATCH /tasks/:id": { ...task, status: "done" } });
  await renderScreen(<TaskDetailScreen />, { user: captain, params });

  fireEvent.press(await screen.findByRole("radio", { name: "Done" }));

  await waitFor(() =>
    expect(getRequests("PATCH /tasks/:id")[0]?.body).toEqual({
      status: "done",
      updatedAt: task.updatedAt,
    }),
  );
  expect(screen.queryByRole("button", { name: "Delete task" })).toBeNull();
});

it("restores the status when the change is refused", async () => {
  mockApi({ "PATCH /tasks/:id": buildErrorResponse(409, { code: "stale_edit" }) });
  await renderScreen(<TaskDetailScreen />, { params });

  fireEvent.press(await screen.findByRole("radio", { name: "Done" }));

  expect(await screen.findByText(/Someone else changed this/)).toBeVisible();
  await waitFor(() => expect(screen.getByRole("radio", { name: "Open" })).toBeChecked());
});

it("is read-only for a crew member who is not involved", async () => {
  await renderScreen(<TaskDetailScreen />, { user: crewMember, params });

  await screen.findByText("Part is ordered");

  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.queryByLabelText("Comment")).toBeNull();
});

it("lets a captain of another vessel only comment on an assigned task", async () => {
  mockAssignment({ vesselId: "vessel-2" });
  mockApi({ "GET /tasks/:id": { ...task, assigneeId: captain.id } });

  await renderScreen(<TaskDetailScreen />, { user: captain, params });

  await screen.findByText("Part is ordered");
  expect(screen.getByLabelText("Comment")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it("keeps a comment that failed, and retries it with the same clientId", async () => {
  mockApi({ [COMMENT_ROUTE]: throwNetworkError });
  await renderScreen(<TaskDetailScreen />, { params });
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Fitted");
  fireEvent.press(screen.getByRole("button", { name: "Send comment" }));
  await screen.findByText("No connection");

  mockApi({ [COMMENT_ROUTE]: {} });
  fireEvent.press(screen.getByRole("button", { name: "Send comment" }));

  await waitFor(() => expect(screen.getByLabelText("Comment")).toHaveDisplayValue(""));
  const [first, second] = getRequests(COMMENT_ROUTE).map(({ body }) => body);
  expect(first).toEqual({ text: "Fitted", clientId: expect.any(String) });
  expect(second).toEqual(first);
});

it("deletes the task after a confirmation", async () => {
  mockApi({ "DELETE /tasks/:id": null });
  await renderScreen(<TaskDetailScreen />, { params });

  fireEvent.press(await screen.findByRole("button", { name: "Delete task" }));
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  await screen.findByText("Previous screen");
  expect(getRequests("DELETE /tasks/task-1")).toHaveLength(1);
});
