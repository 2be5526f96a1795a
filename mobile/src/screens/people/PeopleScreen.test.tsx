import { fireEvent, screen } from "@testing-library/react-native";

import { buildPage, mockApi, renderScreen, throwNetworkError } from "../../../test";
import { buildAbsence, buildCurrentAssignment, buildPerson } from "../../../test/people";
import type { Absence } from "../../core/api/absences";
import { PeopleScreen } from "./PeopleScreen";

function mockAbsences(absences: Absence[]) {
  mockApi({
    "GET /absences": ({ query }) =>
      buildPage(absences.filter(({ status }) => status === query.status)),
  });
}

beforeEach(() => {
  mockAbsences([]);
  mockApi({
    "GET /users": buildPage([
      buildPerson({
        id: "person-2",
        name: "Anna Smit",
        role: "captain",
        email: null,
        active: false,
      }),
      buildPerson(),
    ]),
    "GET /assignments": buildPage([buildCurrentAssignment()]),
  });
});

it("shows where each person is", async () => {
  await renderScreen(<PeopleScreen />);

  expect(await screen.findByText("Helmsman · Rijnstroom")).toBeOnTheScreen();
  expect(screen.getByText("Captain · Deactivated")).toBeOnTheScreen();
});

it("shows an absence instead of the assignment that it overlaps", async () => {
  mockAbsences([buildAbsence({ kind: "sick", status: "approved", startDate: "2027-01-10" })]);

  await renderScreen(<PeopleScreen />);

  expect(await screen.findByText("Helmsman · Sick")).toBeOnTheScreen();
});

it("finds people by the vessel they are on", async () => {
  await renderScreen(<PeopleScreen />);
  await screen.findByText("Helmsman · Rijnstroom");

  fireEvent.changeText(screen.getByLabelText("Search name, rank or vessel"), "rijn");

  expect(await screen.findByText("Tomáš Dvořák")).toBeOnTheScreen();
  expect(screen.queryByText("Anna Smit")).toBeNull();
});

it("marks people without e-mail in the computer's table", async () => {
  await renderScreen(<PeopleScreen />, { isWide: true });

  expect(await screen.findByText("No e-mail")).toBeOnTheScreen();
});

it("opens a waiting leave request", async () => {
  mockAbsences([buildAbsence()]);
  const { navigations } = await renderScreen(<PeopleScreen />);

  fireEvent.press(await screen.findByText("18 – 20 Jan · 3 days"));

  expect(navigations).toEqual([{ name: "LeaveRequest", params: { absenceId: "absence-1" } }]);
});

it("does not show a failed request as an empty list", async () => {
  mockApi({ "GET /users": throwNetworkError });

  await renderScreen(<PeopleScreen />);

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing found")).toBeNull();
});
