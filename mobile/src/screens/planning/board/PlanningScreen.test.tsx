import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../../test";
import { enterText, pressButton } from "../../../../test/controls";
import {
  buildAssignment,
  buildBoardVessel,
  buildCrewChange,
  buildParticipant,
  getNoon,
  LORELEY_CONFLICT,
} from "../../../../test/planning";
import { timelineSizes } from "../../../components/timeline/timelineSizes";
import type { Board } from "../../../core/api/plans";
import { PlanningScreen } from "./PlanningScreen";

const board: Board = {
  startDate: "2027-01-11",
  dayCount: 28,
  vessels: [
    buildBoardVessel(),
    buildBoardVessel({
      id: "vessel-2",
      name: "Loreley",
      coverage: [
        { kind: "out_of_service", startDate: "2027-01-20", endDate: "2027-01-27", missingCount: 0 },
      ],
    }),
  ],
  people: [
    { id: "pieter", name: "Pieter de Wit", role: "captain", rank: null },
    { id: "joost", name: "Joost Smeets", role: "captain", rank: null },
  ],
  assignments: [buildAssignment()],
  absences: [
    {
      id: "absence-1",
      userId: "pieter",
      kind: "leave",
      status: "requested",
      startDate: "2027-01-20",
      endDate: "2027-01-27",
    },
  ],
};

beforeEach(() => {
  mockApi({ "GET /board": board });
});

it("opens the form of a tapped bar", async () => {
  const { navigations } = await renderScreen(<PlanningScreen />);

  await pressButton(/^Pieter de Wit, Captain, Rijnstroom/);

  expect(navigations).toEqual([
    { name: "EditAssignment", params: { assignmentId: "assignment-1" } },
  ]);
});

it("shows a period out of service", async () => {
  await renderScreen(<PlanningScreen />);

  expect(await screen.findByLabelText("Out of service, Loreley, 20 – 27 Jan")).toBeOnTheScreen();
});

it("states a period without an ADN holder in words", async () => {
  const range = { kind: "no_adn", startDate: "2027-01-12", endDate: "2027-01-20", missingCount: 1 };
  mockApi({ "GET /board": { ...board, vessels: [{ ...buildBoardVessel(), coverage: [range] }] } });

  await renderScreen(<PlanningScreen />);

  expect(await screen.findByLabelText(/ADN.*, Rijnstroom, 12 – 20 Jan$/)).toBeOnTheScreen();
});

it("shows each person's vessels and absences", async () => {
  await renderScreen(<PlanningScreen />);

  fireEvent.press(screen.getByRole("tab", { name: "People" }));

  expect(await screen.findByLabelText("Leave requested, 20 – 27 Jan")).toBeOnTheScreen();
  expect(screen.getByText("Rijnstroom")).toBeOnTheScreen();
});

it("pages by half of the chosen range", async () => {
  await renderScreen(<PlanningScreen />, { params: { weekCount: "8" } });

  await pressButton("Later");

  await screen.findByText("8 Feb – 4 Apr");
  expect(getRequests("GET /board").at(-1)?.query).toEqual({ from: "2027-02-08", days: "56" });
});

it("falls back to its defaults when the URL holds invalid settings", async () => {
  await renderScreen(<PlanningScreen />, {
    params: { view: "x", weekCount: "3", weekOffset: "x" },
  });

  await screen.findByText("Loreley");
  expect(getRequests("GET /board")[0]?.query).toEqual({ from: "2027-01-11", days: "14" });
});

it("finds a vessel by a person on board", async () => {
  await renderScreen(<PlanningScreen />, { isWide: true });
  await screen.findByText("Loreley");

  fireEvent.changeText(screen.getByLabelText("Search the plan"), "de wit");

  expect(screen.getByText("Rijnstroom")).toBeOnTheScreen();
  expect(screen.queryByText("Loreley")).toBeNull();
});

it("searches on a phone, and shows every row again when the search closes", async () => {
  await renderScreen(<PlanningScreen />);
  await screen.findByText("Loreley");

  await pressButton("Search");
  await enterText("Search the plan", "rijn");
  expect(screen.queryByText("Loreley")).toBeNull();
  await pressButton("Close");

  expect(await screen.findByText("Loreley")).toBeOnTheScreen();
});

it("leads an empty company to its first vessel", async () => {
  mockApi({ "GET /board": { ...board, vessels: [] } });
  const { navigations } = await renderScreen(<PlanningScreen />);

  await pressButton("Add vessel");

  expect(navigations).toMatchObject([{ name: "VesselForm" }]);
});

it("offers no planning actions without a vessel", async () => {
  mockApi({ "GET /board": { ...board, vessels: [] }, "GET /vessels": buildPage([]) });

  await renderScreen(<PlanningScreen />);

  await screen.findByText("Nothing to plan yet");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Rotation" })).toBeNull());
});

it("offers a retry when the board fails to load", async () => {
  mockApi({ "GET /board": buildErrorResponse(500) });

  await renderScreen(<PlanningScreen />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("narrows the agenda to crew changes that need attention", async () => {
  const leavers = [buildParticipant({ hasNoRelief: true })];
  const results = [buildCrewChange(), buildCrewChange({ date: "2027-01-20", leavers })];
  mockApi({ "GET /crew-changes": { results } });
  await renderScreen(<PlanningScreen />, { params: { view: "changes" } });
  await screen.findByText("Mon 18 Jan · Rijnstroom");

  fireEvent.press(screen.getByRole("checkbox", { name: /need attention/ }));

  expect(screen.getByText("Wed 20 Jan · Rijnstroom")).toBeOnTheScreen();
  expect(screen.queryByText("Mon 18 Jan · Rijnstroom")).toBeNull();
});

describe("dragging on a computer", () => {
  // Every row is 100 points high.
  const SECOND_ROW_Y = 150;

  async function dragBar(dayCount: number, absoluteY = 0, view = "vessels") {
    const absoluteX = dayCount * timelineSizes.pointer.minDayWidth;
    await renderScreen(<PlanningScreen />, { isWide: true, params: { view } });
    await screen.findByLabelText(/^Pieter de Wit, Captain/);
    await act(async () =>
      fireGestureHandler<PanGesture>(getByGestureTestId("assignment-1"), [
        { state: State.BEGAN, x: 20, absoluteX: 0 },
        { state: State.ACTIVE, absoluteX: 0 },
        { state: State.ACTIVE, absoluteX, absoluteY },
        { state: State.END, absoluteX, absoluteY },
      ]),
    );
  }

  it("removes the preview of a drag that ends before it has been rendered", async () => {
    await dragBar(0);

    expect(screen.queryByTestId("drag-preview")).toBeNull();
  });

  it("saves the move, and undoes it on top of the saved version", async () => {
    mockApi({
      "PATCH /assignments/:id": ({ body }) => buildAssignment({ ...body, updatedAt: getNoon(11) }),
    });

    await dragBar(3);
    await pressButton("Undo");

    await screen.findByText("Change undone");
    expect(getRequests("PATCH /assignments/:id").map((request) => request.body)).toEqual([
      { start: getNoon(7), end: getNoon(21), updatedAt: getNoon(1) },
      {
        vesselId: "vessel-1",
        userId: "pieter",
        start: getNoon(4),
        end: getNoon(18),
        updatedAt: getNoon(11),
      },
    ]);
  });

  it.each([
    ["vessels", { vesselId: "vessel-2" }],
    ["people", { userId: "joost" }],
  ])("moves an assignment to another row of %s", async (view, expectedChange) => {
    mockApi({ "PATCH /assignments/:id": buildAssignment() });

    await dragBar(0, SECOND_ROW_Y, view);

    expect(getRequests("PATCH /assignments/:id").map((request) => request.body)).toEqual([
      { ...expectedChange, start: getNoon(4), end: getNoon(18), updatedAt: getNoon(1) },
    ]);
  });

  it("saves nothing when the bar is dropped where it was", async () => {
    await dragBar(0);

    expect(getRequests("PATCH /assignments/:id")).toEqual([]);
  });

  it("returns the bar after a refusal", async () => {
    mockApi({
      "PATCH /assignments/:id": buildErrorResponse(409, {
        code: "assignment_overlap",
        meta: LORELEY_CONFLICT,
      }),
    });

    await dragBar(3);

    expect(await screen.findByText(/is already on Loreley/)).toBeOnTheScreen();
    expect(screen.queryByTestId("drag-preview")).toBeNull();
  });
});
