import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockApi, renderScreen } from "../../../../test";
import { pressButton } from "../../../../test/controls";
import {
  buildAssignment,
  buildBoardVessel,
  buildCrewChange,
  buildParticipant,
  buildReason,
  getNoon,
  VESSEL,
} from "../../../../test/planning";
import type { VesselPlan } from "../../../core/api/plans";
import { CrewPlanTab } from "./CrewPlanTab";

const vacancy = { roleOnBoard: "captain", start: getNoon(18), end: getNoon(25) } as const;
const vesselWithGap = buildBoardVessel({
  coverage: [
    { kind: "no_captain", startDate: "2027-01-19", endDate: "2027-01-24", missingCount: 1 },
  ],
  gaps: [{ ...vacancy, isHandover: false }],
});

function renderPlan(overrides: Partial<VesselPlan> = {}) {
  mockApi({
    "GET /vessels/:id": VESSEL,
    "GET /vessels/:id/candidates": { eligibleCount: 3, results: [] },
    "GET /vessels/:id/plan": {
      startDate: "2027-01-11",
      dayCount: 60,
      vessel: buildBoardVessel(),
      assignments: [buildAssignment()],
      absences: [],
      crewChanges: [],
      warnings: [],
      ticketWarnings: [],
      ...overrides,
    },
  });
  return renderScreen(<CrewPlanTab vesselId={VESSEL.id} />);
}

it("says so when there is no gap", async () => {
  await renderPlan();

  expect(await screen.findByText("Fully crewed for the next 60 days")).toBeOnTheScreen();
  expect(screen.getByText("ENI 02334517 · min. crew 2")).toBeOnTheScreen();
});

it("opens the crew change of a bar", async () => {
  const { navigations } = await renderPlan();

  await pressButton("Pieter de Wit, Captain, Rijnstroom, 4 Jan, 12:00 – 18 Jan, 12:00");

  expect(navigations).toEqual([
    { name: "CrewChangeDetail", params: { assignmentId: "assignment-1" } },
  ]);
});

it.each([/^Captain needed on Rijnstroom/, /No captain 19 – 24 Jan/])(
  "opens the candidates for the exact gap from %s",
  async (name) => {
    const { navigations } = await renderPlan({ vessel: vesselWithGap });
    await screen.findByText("From 18 Jan, 12:00 · 3 captains are free");

    await pressButton(name);

    expect(navigations).toEqual([
      { name: "GapCandidates", params: { vesselId: VESSEL.id, ...vacancy } },
    ]);
  },
);

it("marks a leaver without relief and a joiner who has not confirmed", async () => {
  const crewChange = buildCrewChange({
    leavers: [buildParticipant({ hasNoRelief: true })],
    joiners: [buildParticipant({ assignmentId: "assignment-2", awaitsAcknowledgement: true })],
  });

  await renderPlan({ crewChanges: [crewChange] });

  expect(await screen.findByText("Crew change · Mon 18 Jan")).toBeOnTheScreen();
  expect(screen.getByText("No relief")).toBeOnTheScreen();
  expect(screen.getByText("Not confirmed")).toBeOnTheScreen();
});

it.each([
  ["approved", 1],
  ["requested", 0],
] as const)("marks a bar during %s leave %d times", async (status, expectedCount) => {
  const dates = { startDate: "2027-01-12", endDate: "2027-01-13" };

  await renderPlan({
    absences: [{ id: "absence-1", userId: "pieter", kind: "leave", status, ...dates }],
  });

  await screen.findByText("P. de Wit");
  expect(screen.queryAllByLabelText(/absent for part of it$/)).toHaveLength(expectedCount);
});

it("words a rest warning", async () => {
  const reason = buildReason({ code: "short_rest_before", count: 2, requiredCount: 4 });

  await renderPlan({ warnings: [{ ...buildAssignment(), assignmentId: "assignment-1", reason }] });

  expect(await screen.findByText("Check rest: 2 of 4 rest days before")).toBeOnTheScreen();
});

it("shows nothing of a vessel that the user may not see", async () => {
  const notFound = buildErrorResponse(404, { code: "not_found" });
  mockApi({ "GET /vessels/:id": notFound, "GET /vessels/:id/plan": notFound });

  await renderScreen(<CrewPlanTab vesselId="foreign" />);

  expect(await screen.findByText(/you have no access/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add assignment" })).toBeNull();
});

it("shows which crew changes have a ticket, and a flight that lands too late", async () => {
  const crewChange = buildCrewChange({
    joiners: [buildParticipant({ ticketMark: "attached", flightNo: "KL1372" })],
    leavers: [buildParticipant({ assignmentId: "assignment-2", ticketMark: "missing" })],
  });
  const warning = { userName: "Ion Marin", flightNo: "RO361", code: "lands_after_boarding" };

  await renderPlan({ crewChanges: [crewChange], ticketWarnings: [warning] });

  expect(await screen.findByText("KL1372")).toBeOnTheScreen();
  expect(screen.getByText("No ticket")).toBeOnTheScreen();
  expect(screen.getByText("The flight lands after boarding time.")).toBeOnTheScreen();
});
