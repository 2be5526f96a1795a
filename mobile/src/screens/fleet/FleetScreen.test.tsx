import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildPage, buildUser, mockApi, renderScreen, throwNetworkError } from "../../../test";
import { buildExpense } from "../../../test/expenses";
import { pressButton } from "../../../test/controls";
import { buildPerson } from "../../../test/people";
import type { Dashboard, DashboardVessel } from "../../core/api/dashboard";
import { UNDO_DELAY_MS, approveWithUndo } from "../expenses/pendingApproval";
import { FleetScreen } from "./FleetScreen";

const LORELEY: DashboardVessel = {
  id: "vessel-2",
  name: "Loreley",
  minCrew: 4,
  minCaptains: 1,
  crewCount: 4,
  captainName: "Sabine Becker",
  lastBunkerAt: null,
  isBunkerOverdue: false,
  openTaskCount: 0,
  pendingExpenseCount: 0,
  coverage: [],
};

const RIJNSTROOM: DashboardVessel = {
  ...LORELEY,
  id: "vessel-1",
  name: "Rijnstroom",
  crewCount: 3,
  captainName: "Pieter de Wit",
  lastBunkerAt: "2027-01-07T08:10:00+01:00",
  isBunkerOverdue: true,
  openTaskCount: 5,
  pendingExpenseCount: 1,
  coverage: [
    { kind: "understaffed", startDate: "2027-01-11", endDate: "2027-01-14", missingCount: 1 },
    { kind: "no_captain", startDate: "2027-01-25", endDate: "2027-01-31", missingCount: 1 },
    { kind: "understaffed", startDate: "2027-01-25", endDate: "2027-01-31", missingCount: 1 },
  ],
};

function mockDashboard(overrides: Partial<Dashboard> = {}) {
  mockApi({
    "GET /dashboard": {
      today: "2027-01-11",
      dayCount: 60,
      peopleCount: 12,
      hasAssignments: true,
      onBoardCount: 7,
      crewChangeCount: 6,
      vesselsNeedingCrewCount: 1,
      absenceRequestCount: 0,
      pendingExpenseCount: 4,
      overdueTaskCount: 2,
      vessels: [LORELEY, RIJNSTROOM],
      ...overrides,
    },
    "GET /users": buildPage([buildPerson()]),
  });
}

async function searchFor(text: string) {
  await screen.findByText("Loreley");
  fireEvent.press(screen.getByRole("button", { name: "Search" }));
  fireEvent.changeText(screen.getByLabelText("Search vessels and people"), text);
}

it.each([
  "1 vessel needs crew",
  "3 / 4",
  "P. de Wit",
  "Understaffed now",
  "No captain 25 Jan",
  "Fully crewed",
  "4 days ago",
  "5 tasks",
  "1 claim",
])("shows %j", async (text) => {
  mockDashboard();

  await renderScreen(<FleetScreen />);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("lists the vessel with the earliest shortage first", async () => {
  mockDashboard();

  await renderScreen(<FleetScreen />);

  const names = await screen.findAllByText(/^(Loreley|Rijnstroom)$/);
  expect(names.map((name) => name.props.children)).toEqual(["Rijnstroom", "Loreley"]);
});

it("mounts only some of 300 vessels", async () => {
  const vessels = Array.from({ length: 300 }, (_, index) => ({
    ...LORELEY,
    id: `vessel-${index}`,
  }));
  mockDashboard({ vessels });

  await renderScreen(<FleetScreen />);

  expect((await screen.findAllByText("Loreley")).length).toBeLessThan(vessels.length / 3);
});

it("opens a vessel", async () => {
  mockDashboard();
  const { navigations } = await renderScreen(<FleetScreen />);

  fireEvent.press(await screen.findByText("Loreley"));

  expect(navigations).toEqual([{ name: "VesselDetail", params: { vesselId: "vessel-2" } }]);
});

it("names the first shortage on a computer", async () => {
  mockDashboard();

  await renderScreen(<FleetScreen />, { isWide: true });

  expect(await screen.findByText("First: Rijnstroom, 1 short 11 – 14 Jan")).toBeOnTheScreen();
});

describe("while Undo is offered for an approval", () => {
  beforeEach(async () => {
    mockApi({ "POST /expenses/batch-approve": null });
    mockDashboard({
      pendingExpenseCount: 18,
      vessels: [
        { ...LORELEY, pendingExpenseCount: 6 },
        { ...RIJNSTROOM, pendingExpenseCount: 12 },
      ],
    });
    await renderScreen(<FleetScreen />);
    await screen.findByText("18");
    await act(async () => approveWithUndo([buildExpense({ vesselId: RIJNSTROOM.id })]));
  });

  afterEach(() => act(() => jest.advanceTimersByTimeAsync(UNDO_DELAY_MS)));

  it("deducts the claim from the total", () => {
    expect(screen.getByText("17")).toBeOnTheScreen();
  });

  it("deducts the claim from its own vessel only", () => {
    expect(screen.getByText("11 claims")).toBeOnTheScreen();
    expect(screen.getByText("6 claims")).toBeOnTheScreen();
  });

  it("counts the claim again after Undo", async () => {
    await pressButton("Undo");

    expect(screen.getByText("18")).toBeOnTheScreen();
  });
});

it("filters vessels by search", async () => {
  mockDashboard();
  await renderScreen(<FleetScreen />);

  await searchFor("lore");

  expect(await screen.findByText("Loreley")).toBeOnTheScreen();
  expect(screen.queryByText("Rijnstroom")).toBeNull();
});

it("finds a person whose name is typed without diacritics", async () => {
  mockDashboard();
  await renderScreen(<FleetScreen />);

  await searchFor("dvorak");

  expect(await screen.findByText("Tomáš Dvořák")).toBeOnTheScreen();
});

it("says when nothing matches", async () => {
  mockDashboard();
  await renderScreen(<FleetScreen />);

  await searchFor("titanic");

  expect(await screen.findByText("No vessel or person matches “titanic”.")).toBeOnTheScreen();
});

it.each([
  [{ vessels: [], peopleCount: 0 }, "Add your first vessel", "VesselForm"],
  [{ vessels: [LORELEY], peopleCount: 0 }, "Add your first person", "PersonForm"],
  [{ vessels: [LORELEY], peopleCount: 1 }, "Plan the first assignment", "AssignmentForm"],
])("guides a new company to its next step (%#)", async (company, action, expectedRoute) => {
  mockDashboard({ ...company, hasAssignments: false });
  const { navigations } = await renderScreen(<FleetScreen />);

  fireEvent.press(await screen.findByRole("button", { name: action }));

  expect(navigations).toMatchObject([{ name: expectedRoute }]);
});

it("offers a retry instead of the guide when loading fails", async () => {
  mockApi({ "GET /dashboard": throwNetworkError });
  await renderScreen(<FleetScreen />);
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  expect(screen.queryByText("Set up your fleet")).toBeNull();
  mockDashboard();

  fireEvent.press(retryButton);

  expect(await screen.findByText("Rijnstroom")).toBeOnTheScreen();
});

it("renders in the user's language", async () => {
  mockDashboard();

  await renderScreen(<FleetScreen />, { user: buildUser({ language: "de" }) });

  expect(await screen.findByText("Unterbesetzt · jetzt")).toBeOnTheScreen();
});
