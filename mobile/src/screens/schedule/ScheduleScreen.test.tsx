import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildPage, buildUser, getRequests, mockApi, renderScreen } from "../../../test";
import { pressButton } from "../../../test/controls";
import {
  buildAssignment,
  buildCrewChange,
  buildParticipant,
  getNoon,
} from "../../../test/planning";
import { ScheduleScreen } from "./ScheduleScreen";

const current = buildAssignment({ roleOnBoard: "crew" });
const later = buildAssignment({
  id: "later",
  vesselName: "Loreley",
  start: getNoon(25),
  end: getNoon(31),
});
const shipmate = {
  assignmentId: "other",
  name: "Karel Novák",
  phone: "+420123456",
  rank: null,
  roleOnBoard: "captain",
  start: getNoon(4),
  end: getNoon(25),
};

function renderSchedule(results = [current, later]) {
  mockApi({
    "GET /schedule": { results },
    "GET /assignments/:id/shipmates": { results: [shipmate] },
  });
  return renderScreen(<ScheduleScreen />, { user: buildUser({ id: "pieter", role: "crew" }) });
}

it("shows the current assignment with its shipmates, and the later ones", async () => {
  await renderSchedule();

  expect(await screen.findByRole("button", { name: "Call Karel Novák" })).toBeOnTheScreen();
  expect(screen.getByText("Leaves 12:00")).toBeOnTheScreen();
  expect(screen.getByText("25 – 31 Jan")).toBeOnTheScreen();
  expect(getRequests("GET /crew-changes")).toEqual([]);
});

it("tells someone ashore where they board and whom they relieve", async () => {
  const relieves = { assignmentId: "other", name: "Karel Novák", phone: "" };

  await renderSchedule([{ ...later, startLocation: "Lobith", relieves }]);

  expect(await screen.findByText("In 14 days")).toBeOnTheScreen();
  expect(screen.getByText("Lobith")).toBeOnTheScreen();
  expect(screen.getByText("Relieves Karel Novák")).toBeOnTheScreen();
});

it("leaves out a stored assignment that has ended since", async () => {
  await renderSchedule([buildAssignment({ end: getNoon(10) })]);

  expect(await screen.findByText("Nothing planned yet")).toBeOnTheScreen();
});

it("confirms only the unconfirmed assignments, in the version that was shown", async () => {
  mockApi({ "POST /assignments/:id/acknowledge": later });
  await renderSchedule([current, { ...later, acknowledgedAt: null }]);

  await pressButton(/New in your schedule/);

  await screen.findByText("The office sees that you confirmed");
  expect(getRequests("POST /assignments/:id/acknowledge")).toMatchObject([
    { params: { id: "later" }, body: { updatedAt: later.updatedAt } },
  ]);
});

it("shows the captain on board the incoming relief and the location, but no Move", async () => {
  const joiners = [buildParticipant({ userId: "joost", userName: "Joost Smeets", phone: "+316" })];
  mockApi({ "GET /crew-changes": { results: [buildCrewChange({ joiners, location: "Lobith" })] } });
  const { navigations } = await renderSchedule([buildAssignment({ roleOnBoard: "captain" })]);

  await pressButton("Change location: Lobith");

  expect(navigations).toMatchObject([
    { name: "CrewChangeLocation", params: { date: "2027-01-18" } },
  ]);
  expect(screen.getByRole("button", { name: "Call Joost Smeets" })).toBeOnTheScreen();
  expect(screen.queryByText("Move")).toBeNull();
});

it("shows the captain the remaining crew changes offline on a later day", async () => {
  const results = [buildCrewChange({ date: "2027-01-12" }), buildCrewChange()];
  mockApi({ "GET /crew-changes": { results } });
  await renderSchedule([buildAssignment({ roleOnBoard: "captain" })]);
  await screen.findByText("Crew change · Tue 12 Jan");
  screen.unmount();
  onlineManager.setOnline(false);
  jest.setSystemTime(Date.parse(getNoon(13)));

  await renderSchedule();

  expect(await screen.findByText("Crew change · Mon 18 Jan")).toBeOnTheScreen();
  expect(screen.queryByText("Crew change · Tue 12 Jan")).toBeNull();
});

it("lists the user's own past assignments", async () => {
  mockApi({ "GET /assignments": buildPage([buildAssignment({ end: getNoon(8) })]) });
  await renderSchedule([]);

  fireEvent.press(screen.getByRole("tab", { name: "Past" }));

  expect(await screen.findByText("4 – 8 Jan")).toBeOnTheScreen();
  expect(getRequests("GET /assignments")[0]?.query).toEqual({
    userId: "pieter",
    isFinished: "true",
  });
});
