import { screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../../test";
import { pressButton } from "../../../../test/controls";
import {
  buildAssignment,
  buildReason,
  getNoon,
  LORELEY_CONFLICT,
  VESSEL,
} from "../../../../test/planning";
import { GapCandidatesScreen } from "./GapCandidatesScreen";

const vacancy = {
  vesselId: VESSEL.id,
  roleOnBoard: "captain",
  start: getNoon(18),
  end: getNoon(25),
};
const joost = {
  userId: "joost",
  name: "Joost Smeets",
  phone: "+31612345678",
  reasons: [
    buildReason({ code: "short_notice", isWarning: true, requiredCount: 10 }),
    buildReason({ code: "rested", count: 18 }),
    buildReason({ code: "sailed_here", count: 1 }),
  ],
};

const boatman = {
  ...joost,
  userId: "bram",
  name: "Bram Jansen",
  reasons: [buildReason({ code: "not_captain", isWarning: true })],
};
const longGap = { ...vacancy, end: "2027-04-01T00:00:00+02:00" };

function renderCandidates(results = [joost], gap = vacancy) {
  mockApi({
    "GET /vessels/:id": VESSEL,
    "GET /vessels/:id/candidates": { eligibleCount: 0, results },
    "POST /assignments": buildAssignment({ id: "created", userName: joost.name }),
    "DELETE /assignments/:id": null,
  });
  return renderScreen(<GapCandidatesScreen />, { params: gap });
}

it("gives the reasons in words, with Call beside Plan", async () => {
  await renderCandidates();

  expect(await screen.findByText("Rested 18 days\nSailed here once")).toBeOnTheScreen();
  expect(screen.getByText("Needs 10 days of notice")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Joost Smeets" })).toBeOnTheScreen();
});

it("plans a candidate for the whole gap in one press", async () => {
  await renderCandidates();

  await pressButton("Plan Joost Smeets");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /assignments")).toMatchObject([
    { body: { ...vacancy, userId: "joost" } },
  ]);
});

it("plans a gap that is already open from the current quarter of an hour", async () => {
  jest.setSystemTime(Date.parse("2027-01-11T10:22:00+01:00"));
  await renderCandidates([joost], { ...vacancy, start: getNoon(8) });

  await pressButton("Plan Joost Smeets");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /assignments")).toMatchObject([
    { body: { start: "2027-01-11T10:15:00+01:00" } },
  ]);
});

describe("a candidate whose assignment adjoins the gap", () => {
  async function planAdjoining(values: Parameters<typeof buildAssignment>[0]) {
    mockApi({
      "GET /assignments": buildPage([buildAssignment(values)]),
      "PATCH /assignments/:id": buildAssignment({ updatedAt: getNoon(11) }),
    });
    await renderCandidates([{ ...joost, reasons: [buildReason({ code: "stays_on_board" })] }]);
    await pressButton("Plan Joost Smeets");
    await screen.findByText("Previous screen");
  }

  it.each([
    ["stays longer", { start: getNoon(4), end: vacancy.start }, { end: vacancy.end }],
    ["boards earlier", { start: vacancy.end, end: getNoon(31) }, { start: vacancy.start }],
  ])("%s in that assignment, until Undo", async (_name, period, expectedChange) => {
    await planAdjoining(period);
    await pressButton("Undo");

    await screen.findByText("Change undone");
    expect(getRequests("PATCH /assignments/:id").map((request) => request.body)).toEqual([
      { ...expectedChange, updatedAt: getNoon(1) },
      { ...period, updatedAt: getNoon(11) },
    ]);
  });

  it("gets a new assignment for another role", async () => {
    await planAdjoining({ end: vacancy.start, roleOnBoard: "crew" });

    expect(getRequests("POST /assignments")).toMatchObject([{ body: vacancy }]);
  });
});

it("deletes the new assignment on Undo, after the screen has closed", async () => {
  await renderCandidates();
  await pressButton("Plan Joost Smeets");

  await pressButton("Undo");

  await screen.findByText("Change undone");
  expect(getRequests("DELETE /assignments/:id")).toMatchObject([{ params: { id: "created" } }]);
});

it("stays open and says why when the candidate was planned elsewhere meanwhile", async () => {
  await renderCandidates();
  mockApi({
    "POST /assignments": buildErrorResponse(409, {
      code: "assignment_overlap",
      meta: LORELEY_CONFLICT,
    }),
  });

  await pressButton("Plan Joost Smeets");

  expect(await screen.findByText(/is already on Loreley/)).toBeOnTheScreen();
});

it("offers the prefilled form when nobody is free", async () => {
  const { navigations } = await renderCandidates([]);
  await screen.findByText("Nobody is free for the whole period");

  await pressButton("Other person or dates");

  expect(navigations).toEqual([{ name: "AssignmentForm", params: vacancy }]);
});

it("omits people who are not captains while a captain is free", async () => {
  await renderCandidates([joost, boatman]);

  await screen.findByText(joost.name);
  expect(screen.queryByText(boatman.name)).toBeNull();
});

it("lists other people when no captain is free", async () => {
  await renderCandidates([boatman]);

  expect(await screen.findByText("Not a captain")).toBeOnTheScreen();
});

it("plans only the first two weeks of a gap that is too long for one person", async () => {
  await renderCandidates([joost], longGap);

  await pressButton("Plan Joost Smeets");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /assignments")).toMatchObject([
    { body: { start: vacancy.start, end: "2027-02-01T12:00:00+01:00" } },
  ]);
});

it("offers a rotation from the first day of a long gap", async () => {
  const { navigations } = await renderCandidates([joost], longGap);

  await pressButton(/Too long for one person/);

  const params = { vesselId: VESSEL.id, roleOnBoard: "captain", startDate: "2027-01-18" };
  expect(navigations).toEqual([{ name: "RotationForm", params }]);
});
