import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, getRequests, mockApi, renderScreen, setOnline } from "../../../test";
import { pressButton } from "../../../test/controls";
import type { GapFill, OpenGap, Proposal } from "../../core/api/gapFills";
import { FillGapsScreen } from "./FillGapsScreen";

const POSITION = {
  vesselId: "vessel-1",
  roleOnBoard: "captain",
  start: "2027-01-25T11:00:00Z",
  end: "2027-01-31T11:00:00Z",
} as const;
const NO_VALUES = { isWarning: false, requiredCount: null, certificateKind: null, expiresOn: null };
const PROPOSALS: Proposal[] = [
  {
    ...POSITION,
    index: 0,
    userId: "user-2",
    userName: "Joost Smeets",
    reasons: [
      { ...NO_VALUES, code: "rested", count: 18 },
      { ...NO_VALUES, code: "sailed_here", count: 6 },
    ],
  },
  { ...POSITION, index: 1, userId: "user-3", userName: "Dirk Albers", reasons: [] },
];
const NO_CAPTAIN = {
  kind: "no_captain",
  startDate: "2027-01-26",
  endDate: "2027-01-30",
  missingCount: 1,
};

function buildGapFill(overrides: Partial<GapFill> = {}): GapFill {
  return {
    id: "run-1",
    status: "done",
    progress: 1,
    coveredShare: 1,
    isOptimal: true,
    proposals: PROPOSALS,
    openGaps: [],
    ...overrides,
  };
}

function mockGapFill(overrides: Partial<GapFill> = {}) {
  mockApi({
    "POST /gap-fills": buildGapFill({ status: "queued" }),
    "GET /gap-fills/:id": buildGapFill(overrides),
    "GET /gap-fills/:id/coverage": ({ query }) => ({
      startDate: "2027-01-11",
      dayCount: 60,
      warningDaysBefore: 5,
      warningDaysAfter: query.excluded ? 5 : 0,
      vessels: [
        {
          id: "vessel-1",
          name: "Rijnstroom",
          before: [NO_CAPTAIN],
          after: query.excluded ? [NO_CAPTAIN] : [],
        },
      ],
    }),
    "POST /gap-fills/:id/apply": buildGapFill({ status: "applied" }),
    "POST /gap-fills/:id/cancel": buildGapFill({ status: "cancelled" }),
  });
}

function renderFillGaps(params: object = { gapFillId: "run-1" }) {
  return renderScreen(<FillGapsScreen />, { params });
}

it("starts a run for the vessel and shows each proposal with its reasons", async () => {
  mockGapFill();

  await renderFillGaps({ vesselId: "vessel-1" });

  expect(await screen.findByText("Every gap can be filled")).toBeOnTheScreen();
  expect(screen.getByText(/Rested 18 days · Sailed here 6 times/)).toBeOnTheScreen();
  expect(getRequests("POST /gap-fills").map(({ body }) => body)).toMatchObject([
    { vesselId: "vessel-1" },
  ]);
});

it("shows progress, and cancels the run when the planner leaves", async () => {
  mockGapFill({ status: "running", progress: 0.4, coveredShare: 0.82 });
  await renderFillGaps();
  expect(await screen.findByText(/fills 82% of the open time/)).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Cancel" })));

  expect(screen.getByText("Previous screen")).toBeOnTheScreen();
  expect(getRequests("POST /gap-fills/:id/cancel")).toHaveLength(1);
});

it("cancels a run that is created after the planner has left", async () => {
  mockGapFill();
  let finishCreation = () => {};
  const creation = new Promise<void>((resolve) => (finishCreation = resolve));
  mockApi({ "POST /gap-fills": () => creation.then(() => buildGapFill({ status: "queued" })) });
  await renderFillGaps({});
  await pressButton("Cancel");

  await act(async () => finishCreation());

  await waitFor(() => expect(getRequests("POST /gap-fills/run-1/cancel")).toHaveLength(1));
});

it("updates the coverage for an unticked proposal and applies only the rest", async () => {
  mockGapFill();
  await renderFillGaps();

  fireEvent.press(await screen.findByRole("checkbox", { name: /Joost Smeets/ }));
  expect(await screen.findByText("5 days stay short")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Apply 1 assignment" }));

  expect(await screen.findByText("1 assignment is planned")).toBeOnTheScreen();
  expect(getRequests("POST /gap-fills/:id/apply")[0]?.body).toEqual({ proposalIndexes: [1] });
});

it("cannot apply with every proposal unticked", async () => {
  mockGapFill();
  await renderFillGaps();

  fireEvent.press(await screen.findByText("Untick all"));

  await screen.findByText("5 days stay short");
  expect(screen.getByRole("button", { name: "Apply 0 assignments" })).toBeDisabled();
});

it("names and unticks the proposals that no longer fit", async () => {
  mockGapFill();
  mockApi({
    "POST /gap-fills/:id/apply": () =>
      buildErrorResponse(409, {
        code: "proposals_outdated",
        meta: { proposals: [{ index: 1, code: "person_unavailable" }] },
      }),
  });
  await renderFillGaps();

  fireEvent.press(await screen.findByRole("button", { name: "Apply 2 assignments" }));

  expect(await screen.findByText(/proposal for Dirk Albers no longer fits/)).toBeOnTheScreen();
  await screen.findByText("5 days stay short");
  expect(screen.getByRole("checkbox", { name: /Dirk Albers/ })).not.toBeChecked();
  expect(screen.getByRole("button", { name: "Apply 1 assignment" })).toBeEnabled();
});

it.each<[OpenGap["obstacles"], string]>([
  [
    [
      { code: "on_board", peopleCount: 3 },
      { code: "absent", peopleCount: 1 },
    ],
    "All 4 captains are on board or absent.",
  ],
  [
    [
      { code: "on_board", peopleCount: 2 },
      { code: "long_period", peopleCount: 1 },
    ],
    "Of 3 captains, 2 are on board or absent and 1 needs rest.",
  ],
  [[], "The company has no active captain."],
])("says why a gap stays open: %j", async (obstacles, expected) => {
  mockGapFill({ proposals: [], openGaps: [{ ...POSITION, obstacles }] });
  const { navigations } = await renderFillGaps();

  fireEvent.press(await screen.findByText(expected));

  expect(screen.getByText("Nobody is free")).toBeOnTheScreen();
  expect(navigations).toEqual([{ name: "GapCandidates", params: POSITION }]);
});

it("says so when there are no gaps", async () => {
  mockGapFill({ proposals: [] });

  await renderFillGaps();

  expect(await screen.findByText("There are no gaps")).toBeOnTheScreen();
});

it("says so when no worker answers, and starts a new run on retry", async () => {
  mockGapFill({ status: "unavailable" });
  await renderFillGaps();
  expect(await screen.findByText("The planning service does not answer")).toBeOnTheScreen();

  mockGapFill();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Every gap can be filled")).toBeOnTheScreen();
  expect(getRequests("POST /gap-fills")).toHaveLength(1);
});

it("does not start offline", async () => {
  mockGapFill();
  await setOnline(false);

  await renderFillGaps({});

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});
