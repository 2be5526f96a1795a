import { fireEvent, screen, within } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
  throwNetworkError,
} from "../../../test";
import {
  buildAbsence,
  buildCertificate,
  buildCurrentAssignment,
  buildPerson,
} from "../../../test/people";
import { PersonDetailScreen } from "./PersonDetailScreen";

const LONG_PERIOD_WARNING = {
  assignmentId: "assignment-1",
  start: "2027-03-01T12:00:00+01:00",
  end: "2027-04-05T12:00:00+02:00",
  reason: { code: "long_period", isWarning: true, count: 36 },
};

function renderPerson() {
  return renderScreen(<PersonDetailScreen />, { params: { userId: "person-1" } });
}

async function openDeactivation() {
  await renderPerson();
  fireEvent.press(await screen.findByRole("button", { name: "Deactivate" }));
}

function getConfirmButton() {
  return within(screen.getByLabelText("Deactivate Tomáš Dvořák?")).getByRole("button", {
    name: "Deactivate",
  });
}

beforeEach(() => {
  mockApi({
    "GET /users/:id": buildPerson(),
    "GET /users/:id/work-summary": {
      years: [{ year: 2027, sailedDayCount: 8, plannedDayCount: 170 }],
      warnings: [LONG_PERIOD_WARNING],
    },
    "GET /assignments": buildPage([buildCurrentAssignment()]),
    "GET /absences": buildPage([]),
    "GET /certificates": buildPage([buildCertificate()]),
  });
});

it.each([
  "Until 25 Jan",
  "+ 170 planned",
  /36 days/,
  "4 – 25 Jan · Crew",
  "Expires soon: 28 Jan 2027",
])("shows %s", async (text) => {
  await renderPerson();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("lists finished assignments under Past", async () => {
  const finishedAssignment = buildCurrentAssignment({ vesselName: "Loreley" });
  mockApi({
    "GET /assignments": ({ query }) =>
      buildPage(query.isFinished === "true" ? [finishedAssignment] : []),
  });
  await renderPerson();
  await screen.findByText("Nothing planned.");

  fireEvent.press(screen.getByRole("tab", { name: "Past" }));

  expect(await screen.findByRole("button", { name: /Loreley/ })).toBeOnTheScreen();
});

it("opens the decision on a leave request", async () => {
  mockApi({ "GET /absences": buildPage([buildAbsence()]) });
  const { navigations } = await renderPerson();

  fireEvent.press(await screen.findByRole("button", { name: "Decide" }));

  expect(navigations).toEqual([{ name: "LeaveRequest", params: { absenceId: "absence-1" } }]);
});

it("shows nothing of another company's person", async () => {
  mockApi({ "GET /users/:id": buildErrorResponse(404, { code: "not_found" }) });

  await renderPerson();

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
  expect(screen.queryByText("Assignments")).toBeNull();
});

it("deactivates after listing the affected assignments", async () => {
  mockApi({ "PATCH /users/:id": buildPerson({ active: false }) });
  await openDeactivation();
  await screen.findByText("This assignment will no longer count");

  fireEvent.press(getConfirmButton());

  await screen.findByText("Tomáš Dvořák is deactivated");
  expect(getRequests("PATCH /users/:id")[0]?.body).toMatchObject({ active: false });
});

it("cannot deactivate while the affected assignments are unknown", async () => {
  mockApi({ "GET /assignments": throwNetworkError });

  await openDeactivation();

  await screen.findAllByText("No connection");
  expect(getConfirmButton()).toBeDisabled();
});

it("explains that the last office user must stay", async () => {
  mockApi({ "PATCH /users/:id": buildErrorResponse(409, { code: "last_office_user" }) });
  await openDeactivation();
  await screen.findByText("This assignment will no longer count");

  fireEvent.press(getConfirmButton());

  expect(await screen.findByText(/needs at least one office user/)).toBeOnTheScreen();
});

it("reactivates a person", async () => {
  mockApi({ "GET /users/:id": buildPerson({ active: false }), "PATCH /users/:id": buildPerson() });
  await renderPerson();

  fireEvent.press(await screen.findByRole("button", { name: "Reactivate" }));

  await screen.findByText("Tomáš Dvořák is active again");
  expect(getRequests("PATCH /users/:id")[0]?.body).toMatchObject({ active: true });
});
