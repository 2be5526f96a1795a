import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPage, getRequests, mockApi, renderScreen, signInAs } from "../../../test";
import { NOW } from "../../../test/clock";
import {
  buildBunkerStatus,
  buildTask,
  captain,
  crewMember,
  mockAssignment,
} from "../../../test/onBoard";
import { bunkerOutbox } from "../../core/api/bunker";
import { workItemOutbox } from "../../core/api/tasks";
import { OnBoardScreen } from "./OnBoardScreen";

const MARK_DONE = { name: "Mark as done: Bilge pump leaks" };

beforeEach(() => {
  mockAssignment();
  mockApi({
    "GET /tasks": buildPage([buildTask({ status: "in_progress" })]),
    "GET /bunker-status": { vessels: [buildBunkerStatus()] },
  });
});

it("shows a crew member the vessel and its tasks, without the captain's controls", async () => {
  await renderScreen(<OnBoardScreen />, { user: crewMember });

  expect(await screen.findByText("Bilge pump leaks")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Rijnstroom" })).toBeVisible();
  expect(screen.queryByRole("button", MARK_DONE)).toBeNull();
  expect(getRequests("GET /bunker-status")).toEqual([]);
});

it("gives a crew member who sails as captain the bunker card", async () => {
  mockAssignment({ roleOnBoard: "captain" });

  await renderScreen(<OnBoardScreen />, { user: crewMember });

  expect(await screen.findByText("18,400 L")).toBeVisible();
});

it("lets the captain finish a task and undo it", async () => {
  mockApi({ "PATCH /tasks/:id": buildTask({ status: "done", updatedAt: NOW }) });
  await renderScreen(<OnBoardScreen />, { user: captain });

  fireEvent.press(await screen.findByRole("button", MARK_DONE));
  fireEvent.press(await screen.findByRole("button", { name: "Undo" }));

  await waitFor(() =>
    expect(getRequests("PATCH /tasks/:id").map(({ body }) => body)).toEqual([
      { status: "done", updatedAt: buildTask().updatedAt },
      { status: "in_progress", updatedAt: NOW },
    ]),
  );
});

it("shows a queued level and a queued work item", async () => {
  signInAs(captain);
  const vesselId = "vessel-1";
  await bunkerOutbox.enqueue({ vesselId, levelLitres: 15_000, counterReading: null, takenAt: NOW });
  await workItemOutbox.enqueue({ vesselId, title: "Loose rail", description: "", reportedAt: NOW });

  await renderScreen(<OnBoardScreen />, { user: captain });

  expect(await screen.findByRole("button", { name: /15,000 L/ })).toHaveTextContent(/Queued/);
  expect(screen.getByRole("button", { name: /Loose rail/ })).toHaveTextContent(/Queued/);
});

it("says when someone who is ashore boards next", async () => {
  mockAssignment({ start: "2027-01-18T11:00:00Z" });

  await renderScreen(<OnBoardScreen />, { user: crewMember });

  expect(await screen.findByText("You board Rijnstroom on Mon 18 Jan at 12:00.")).toBeVisible();
});

it("says so when nothing is planned", async () => {
  mockApi({ "GET /schedule": buildPage([]) });

  await renderScreen(<OnBoardScreen />, { user: crewMember });

  expect(await screen.findByText(/No assignment is planned yet/)).toBeVisible();
});
