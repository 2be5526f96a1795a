import { fireEvent, screen } from "@testing-library/react-native";

import { getRequests, mockApi, renderScreen } from "../../../../test";
import { pressButton } from "../../../../test/controls";
import { buildCrewChange, buildParticipant, VESSEL } from "../../../../test/planning";
import { MoveCrewChangeScreen } from "./MoveCrewChangeScreen";

const crewChange = buildCrewChange({
  joiners: [buildParticipant({ assignmentId: "joiner", userName: "Joost Smeets" })],
  leavers: [buildParticipant({ assignmentId: "leaver", time: "2027-01-18T08:00:00+01:00" })],
});

function renderForm(results = [crewChange]) {
  mockApi({ "GET /crew-changes": { results }, "POST /crew-changes/move": null });
  return renderScreen(<MoveCrewChangeScreen />, {
    params: { vesselId: VESSEL.id, date: "2027-01-18" },
  });
}

async function moveAndGetBodies() {
  await pressButton(/^Move$/);
  await screen.findByText("Previous screen");
  return getRequests("POST /crew-changes/move").map((request) => request.body);
}

it("moves leavers and joiners in one request, starting from the earliest time", async () => {
  await renderForm();

  fireEvent.changeText(await screen.findByDisplayValue("08:00"), "15");

  expect(await moveAndGetBodies()).toEqual([
    { joinerIds: ["joiner"], leaverIds: ["leaver"], time: "2027-01-18T15:00:00+01:00" },
  ]);
});

it("leaves out a person who is unticked", async () => {
  await renderForm();

  fireEvent.press(await screen.findByRole("checkbox", { name: /Joost Smeets/ }));

  expect(await moveAndGetBodies()).toMatchObject([{ joinerIds: [], leaverIds: ["leaver"] }]);
});

it("says so when the crew change no longer exists", async () => {
  await renderForm([]);

  expect(await screen.findByText("No crew changes")).toBeOnTheScreen();
});
