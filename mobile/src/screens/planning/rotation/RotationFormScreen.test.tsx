import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../../test";
import { chooseOption, pressButton } from "../../../../test/controls";
import { AVAILABILITY, getNoon, LORELEY_CONFLICT, VESSEL } from "../../../../test/planning";
import { RotationFormScreen } from "./RotationFormScreen";

const freePeriod = {
  userName: "Joost Smeets",
  start: getNoon(11),
  end: getNoon(18),
  conflict: null,
};
const laterPeriod = { ...freePeriod, start: getNoon(18), end: getNoon(25) };

async function renderForm(
  preview: object = { conflictCount: 0, periods: [freePeriod, laterPeriod] },
) {
  mockApi({
    "GET /vessels": buildPage([VESSEL]),
    "GET /availability": { results: AVAILABILITY },
    "POST /rotations/preview": preview,
    "POST /rotations": { id: "rotation-1", assignmentCount: 2 },
  });
  await renderScreen(<RotationFormScreen />, { params: { vesselId: VESSEL.id } });
  await chooseOption("Person", "Joost Smeets");
}

it("saves an alternating pair for a year after the preview", async () => {
  await renderForm();
  fireEvent.press(screen.getByRole("radio", { name: "4/2" }));
  await chooseOption("Alternates with", "Pieter de Wit");

  await pressButton("Preview");
  await pressButton("Plan 2 assignments");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /rotations")[0]?.body).toMatchObject({
    vesselId: VESSEL.id,
    userId: "joost",
    partnerId: "pieter",
    roleOnBoard: "captain",
    weeksOn: 4,
    weeksOff: 2,
    start: getNoon(11),
    untilDate: "2028-01-10",
    skipConflicts: false,
  });
});

it("previews a custom pattern", async () => {
  await renderForm();
  fireEvent.press(screen.getByRole("radio", { name: "Custom" }));
  await pressButton("Increase Weeks on board");

  await pressButton("Preview");

  await screen.findByText(/^No conflicts/);
  expect(getRequests("POST /rotations/preview")[0]?.body).toMatchObject({
    weeksOn: 3,
    weeksOff: 2,
    partnerId: null,
  });
});

it("names the person, vessel and dates of a conflict, and saves nothing", async () => {
  await renderForm({
    conflictCount: 1,
    periods: [freePeriod, { ...laterPeriod, conflict: LORELEY_CONFLICT }],
  });

  await pressButton("Preview");

  expect(await screen.findByText("Joost Smeets · On Loreley, 10 – 20 Jan")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Plan only the other one" })).toBeOnTheScreen();
  expect(getRequests("POST /rotations")).toEqual([]);
});

it("shows a refusal of the preview in the form", async () => {
  await renderForm(buildErrorResponse(400, { code: "rotation_too_long", attr: "untilDate" }));

  await pressButton("Preview");

  expect(await screen.findByText("A rotation runs up to 18 months ahead.")).toBeOnTheScreen();
});
