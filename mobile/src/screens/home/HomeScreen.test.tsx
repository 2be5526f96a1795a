import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildPage, buildUser, mockApi, renderScreen, throwNetworkError } from "../../../test";
import { buildCertificate, buildCurrentAssignment } from "../../../test/people";
import type { AssignmentDetail } from "../../core/api/assignments";
import { HomeScreen } from "./HomeScreen";

const USER = buildUser({ name: "Tomáš Dvořák", role: "crew" });
const NEXT_ASSIGNMENT = buildCurrentAssignment({
  id: "assignment-2",
  vesselName: "Loreley",
  start: "2027-02-15T12:00:00+01:00",
  end: "2027-03-08T12:00:00+01:00",
  startLocation: "Duisburg",
});

function renderHome(assignments: AssignmentDetail[]) {
  mockApi({ "GET /schedule": buildPage(assignments) });
  return renderScreen(<HomeScreen />, { user: USER });
}

it("shows the current vessel, the progress and the day of leaving", async () => {
  await renderHome([buildCurrentAssignment()]);

  expect(await screen.findByRole("heading", { name: "Rijnstroom" })).toBeOnTheScreen();
  expect(screen.getByText("Day 8 of 21")).toBeOnTheScreen();
  expect(screen.getByText("Mon 25 Jan")).toBeOnTheScreen();
});

it("opens the next assignment", async () => {
  const { navigations } = await renderHome([buildCurrentAssignment(), NEXT_ASSIGNMENT]);

  fireEvent.press(await screen.findByText("In 5 weeks"));

  expect(navigations).toEqual([
    { name: "AssignmentDetail", params: { assignmentId: "assignment-2" } },
  ]);
});

it("counts down to boarding while ashore", async () => {
  await renderHome([NEXT_ASSIGNMENT]);

  expect(await screen.findByText("You board in 35 days")).toBeOnTheScreen();
  expect(screen.getByText("Duisburg")).toBeOnTheScreen();
});

it("switches to the vessel when the boarding time passes", async () => {
  await renderHome([buildCurrentAssignment({ start: "2027-01-11T08:00:30+01:00" })]);
  await screen.findByText("You board today");

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText("Day 1 of 14")).toBeOnTheScreen();
});

it("says when nothing is planned", async () => {
  await renderHome([]);

  expect(await screen.findByText("Nothing planned yet")).toBeOnTheScreen();
});

it("does not show a failed request as an empty schedule", async () => {
  mockApi({ "GET /schedule": throwNetworkError });

  await renderScreen(<HomeScreen />, { user: USER });

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing planned yet")).toBeNull();
});

it("counts the certificates to renew", async () => {
  mockApi({
    "GET /certificates": buildPage([
      buildCertificate(),
      buildCertificate({ id: "certificate-2", status: "valid" }),
    ]),
  });

  await renderHome([]);

  expect(await screen.findByText("1 to renew")).toBeOnTheScreen();
});
