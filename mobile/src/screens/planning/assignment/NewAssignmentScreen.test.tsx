import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildErrorResponse,
  buildPage,
  getRequests,
  mockApi,
  renderScreen,
} from "../../../../test";
import { chooseOption, pressButton } from "../../../../test/controls";
import {
  AVAILABILITY,
  buildAssignment,
  getNoon,
  LORELEY_CONFLICT,
  VESSEL,
} from "../../../../test/planning";
import { NewAssignmentScreen } from "./NewAssignmentScreen";

function renderForm(params: object = {}) {
  return renderScreen(<NewAssignmentScreen />, { params: { vesselId: VESSEL.id, ...params } });
}

async function saveAndGetBody() {
  await pressButton("Save");
  await screen.findByText("Previous screen");
  return getRequests("POST /assignments")[0]?.body;
}

beforeEach(() => {
  mockApi({
    "GET /vessels": buildPage([VESSEL]),
    "GET /availability": { results: AVAILABILITY },
    "POST /assignments": buildAssignment(),
  });
});

it("saves the times and role of a gap in the company's time zone", async () => {
  await renderForm({
    roleOnBoard: "crew",
    start: "2027-03-20T07:30:00Z",
    end: "2027-04-03T06:30:00Z",
  });

  await chooseOption("Person", "Joost Smeets");

  expect(await saveAndGetBody()).toMatchObject({
    vesselId: VESSEL.id,
    userId: "joost",
    roleOnBoard: "crew",
    start: "2027-03-20T08:30:00+01:00",
    end: "2027-04-03T08:30:00+02:00",
  });
});

it("takes the role of the chosen person", async () => {
  await renderForm();

  await chooseOption("Person", "Joost Smeets");

  expect(await saveAndGetBody()).toMatchObject({ roleOnBoard: "captain" });
});

it("keeps a role that the planner chose", async () => {
  await renderForm();

  fireEvent.press(screen.getByRole("radio", { name: "Captain" }));
  await chooseOption("Person", "Andrei Popescu");

  expect(await saveAndGetBody()).toMatchObject({ roleOnBoard: "captain" });
});

it("lists a busy person last, with the reason", async () => {
  await renderForm();

  await pressButton(/^Person:/);

  await screen.findByText("On Loreley, 10 – 20 Jan");
  const options = screen.getAllByRole("radio", { name: /Popescu|Smeets|de Wit/ });
  expect(options.at(-1)).toHaveTextContent(/Andrei Popescu/);
});

it("names the other vessel and its dates on an overlap, and keeps the input", async () => {
  mockApi({
    "POST /assignments": buildErrorResponse(409, {
      code: "assignment_overlap",
      meta: LORELEY_CONFLICT,
    }),
  });
  await renderForm({ userId: "andrei" });
  fireEvent.changeText(screen.getByLabelText("Note"), "Bring boots");

  await pressButton("Save");

  expect(
    await screen.findByText(
      "This overlaps: Andrei Popescu is already on Loreley from 10 Jan, 12:00 to 20 Jan, 12:00.",
    ),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Bring boots")).toBeOnTheScreen();
});

it("names the first and last day of an overlapping absence", async () => {
  mockApi({
    "POST /assignments": buildErrorResponse(409, {
      code: "absence_overlap",
      meta: {
        userName: "Andrei Popescu",
        start: "2027-01-14T23:00:00Z",
        end: "2027-01-18T23:00:00Z",
      },
    }),
  });
  await renderForm({ userId: "andrei" });

  await pressButton("Save");

  expect(
    await screen.findByText("This overlaps: Andrei Popescu is absent from 15 Jan to 18 Jan."),
  ).toBeOnTheScreen();
});

it.each([
  ["12", "The end must be after the start."],
  ["25:00", "Enter a time such as 08:30."],
])("refuses the end time %s on the day of a noon start", async (endTime, message) => {
  await renderForm({ userId: "joost", start: getNoon(18), end: "2027-01-18T18:00:00+01:00" });

  fireEvent.changeText(screen.getByLabelText("Leaves at"), endTime);
  await pressButton("Save");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequests("POST /assignments")).toEqual([]);
});

it("asks for a person", async () => {
  await renderForm();

  await pressButton("Save");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});
