import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPage, buildUser, getRequests, mockApi, renderScreen } from "../../../test";
import { buildTask, captain, crewMember, mockAssignment } from "../../../test/onBoard";
import { TaskFormScreen } from "./TaskFormScreen";

const PHOTOS_PATH = "/api/tasks/task-1/photos";

async function saveForm() {
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Previous screen");
}

beforeEach(() => {
  mockAssignment();
  mockApi({
    "GET /vessels": buildPage([{ id: "vessel-1", name: "Rijnstroom" }]),
    "GET /users": buildPage([crewMember, buildUser({ name: "Former Colleague", active: false })]),
  });
});

it("creates a task for an active assignee", async () => {
  mockApi({ "POST /tasks": buildTask() });
  await renderScreen(<TaskFormScreen />, { params: { vesselId: "vessel-1" } });

  fireEvent.changeText(screen.getByLabelText("Title"), " Paint the roof ");
  fireEvent.press(screen.getByRole("button", { name: "Assignee: Nobody" }));
  const option = await screen.findByText("Andrei Popescu");
  expect(screen.queryByText("Former Colleague")).toBeNull();
  fireEvent.press(option);
  await saveForm();

  expect(getRequests("POST /tasks")[0]?.body).toMatchObject({
    vesselId: "vessel-1",
    title: "Paint the roof",
    assigneeId: crewMember.id,
  });
});

it("needs a title and a vessel", async () => {
  await renderScreen(<TaskFormScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findAllByText("Fill in this field.")).toHaveLength(2);
});

it("deletes a removed photo, but not one that someone else added meanwhile", async () => {
  const task = buildTask({ photos: [`${PHOTOS_PATH}/kept`, `${PHOTOS_PATH}/removed`] });
  mockApi({
    "GET /tasks/:id": task,
    "PATCH /tasks/:id": { ...task, photos: [...task.photos, `${PHOTOS_PATH}/added`] },
    "DELETE /tasks/:id/photos/:photo": null,
  });
  await renderScreen(<TaskFormScreen />, { params: { taskId: task.id } });

  fireEvent.press(await screen.findByRole("button", { name: "Remove photo 2" }));
  await saveForm();

  const deletions = getRequests("DELETE /tasks/:id/photos/:photo");
  expect(deletions.map(({ params }) => params.photo)).toEqual(["removed"]);
});

it("lets a captain assign a shipmate, but not move the task", async () => {
  mockApi({
    "GET /tasks/:id": buildTask(),
    "PATCH /tasks/:id": buildTask(),
    "GET /assignments/:id/shipmates": buildPage([{ userId: "crew-2", name: "Ion Marin" }]),
  });
  await renderScreen(<TaskFormScreen />, { user: captain, params: { taskId: "task-1" } });
  await screen.findByLabelText("Title");
  await waitFor(() => expect(getRequests("GET /assignments/:id/shipmates")).toHaveLength(1));
  expect(screen.queryByRole("button", { name: /^Vessel/ })).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Assignee: Nobody" }));
  fireEvent.press(await screen.findByText("Ion Marin"));
  await saveForm();

  expect(getRequests("PATCH /tasks/:id")[0]?.body).toMatchObject({
    assigneeId: "crew-2",
    updatedAt: buildTask().updatedAt,
  });
});
