import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  buildUser,
  getRequests,
  mockApi,
  renderScreen,
  setOnline,
} from "../../../test";
import { chooseDateRange, pressButton } from "../../../test/controls";
import { buildAbsence, buildCurrentAssignment, buildPerson } from "../../../test/people";
import { AbsenceFormScreen } from "./AbsenceFormScreen";
import { LeaveRequestScreen } from "./LeaveRequestScreen";
import { MyAbsencesScreen } from "./MyAbsencesScreen";

const CREW_MEMBER = buildUser({ role: "crew" });
const VACANCY = {
  vesselId: "vessel-1",
  roleOnBoard: "crew",
  start: "2027-01-11T00:00:00+01:00",
  end: "2027-01-18T00:00:00+01:00",
};

beforeEach(() => {
  mockApi({
    "GET /users/:id": buildPerson(),
    "GET /assignments": buildPage([buildCurrentAssignment()]),
    "GET /absences/:id": buildAbsence(),
  });
});

describe("a sick report", () => {
  async function renderSickReport() {
    const result = await renderScreen(<AbsenceFormScreen />, {
      params: { userId: "person-1", kind: "sick" },
    });
    await screen.findByText("This overlaps an assignment");
    return result;
  }

  it("starts today and applies the chosen action to the assignment", async () => {
    mockApi({ "POST /absences": { vacatedPositions: [] } });
    await renderSickReport();

    fireEvent.press(screen.getByRole("radio", { name: "Shorten" }));
    await pressButton("Save");

    await screen.findByText("Previous screen");
    expect(getRequests("POST /absences")[0]?.body).toMatchObject({
      userId: "person-1",
      kind: "sick",
      startDate: "2027-01-11",
      endDate: "2027-01-17",
      assignmentAction: "shorten",
    });
  });

  it("leads to the candidates for the gap that it opens", async () => {
    mockApi({ "POST /absences": { vacatedPositions: [VACANCY] } });
    const { navigations } = await renderSickReport();

    await pressButton("Save");

    await screen.findByText("Saved");
    expect(navigations).toEqual([{ name: "GapCandidates", params: VACANCY }]);
  });

  it("treats adjoining assignments as one gap", async () => {
    const noon = "2027-01-14T12:00:00+01:00";
    const vacatedPositions = [
      { ...VACANCY, end: noon },
      { ...VACANCY, start: noon },
    ];
    mockApi({ "POST /absences": { vacatedPositions } });
    const { navigations } = await renderSickReport();

    await pressButton("Save");

    await screen.findByText("Saved");
    expect(navigations).toEqual([{ name: "GapCandidates", params: VACANCY }]);
  });

  it("names the dates of an earlier report that it duplicates", async () => {
    const meta = { startDate: "2027-01-10", endDate: "2027-01-12" };
    mockApi({ "POST /absences": buildErrorResponse(409, { code: "absence_duplicate", meta }) });
    await renderSickReport();

    await pressButton("Save");

    expect(
      await screen.findByText("This is already entered from 10 Jan to 12 Jan."),
    ).toBeOnTheScreen();
  });
});

describe("the office's decision on leave", () => {
  async function renderRequest() {
    await renderScreen(<LeaveRequestScreen />, { params: { absenceId: "absence-1" } });
    await screen.findByText("This overlaps an assignment");
  }

  it("splits the overlapped assignment by default", async () => {
    mockApi({ "POST /absences/:id/approve": { status: "approved", vacatedPositions: [] } });
    await renderRequest();

    await pressButton("Approve");

    await screen.findByText("Leave approved");
    expect(getRequests("POST /absences/:id/approve")[0]?.body).toEqual({
      assignmentAction: "split",
    });
  });

  it("can decline", async () => {
    mockApi({ "POST /absences/:id/decline": { status: "declined", vacatedPositions: [] } });
    await renderRequest();

    await pressButton("Decline");

    expect(await screen.findByText("Leave declined")).toBeOnTheScreen();
  });

  it("needs a connection", async () => {
    await renderRequest();
    await setOnline(false);

    await pressButton("Approve");

    expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  });
});

describe("a crew member", () => {
  it("requests leave for themselves", async () => {
    mockApi({ "POST /absences": buildAbsence() });
    await renderScreen(<AbsenceFormScreen />, { user: CREW_MEMBER });

    await chooseDateRange(
      "First and last day",
      "Monday 18 January 2027",
      "Wednesday 20 January 2027",
    );
    await pressButton("Send request");

    await screen.findByText("Request sent to the office");
    expect(getRequests("POST /absences")[0]?.body).toMatchObject({
      kind: "leave",
      startDate: "2027-01-18",
      endDate: "2027-01-20",
    });
  });

  it("can delete only an undecided request", async () => {
    mockApi({
      "GET /absences": buildPage([
        buildAbsence({ id: "absence-2", status: "approved" }),
        buildAbsence(),
      ]),
      "DELETE /absences/:id": null,
    });
    await renderScreen(<MyAbsencesScreen />, { user: CREW_MEMBER });

    fireEvent.press(await screen.findByRole("button", { name: "Delete request" }));
    await pressButton("Delete");

    await screen.findByText("Request deleted");
    expect(getRequests("DELETE /absences/:id")).toMatchObject([{ params: { id: "absence-1" } }]);
  });
});
