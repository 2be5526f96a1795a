import { fireEvent, screen } from "@testing-library/react-native";

import { mockApi, renderScreen } from "../../test";
import { VESSEL } from "../../test/planning";
import { VesselDetail } from "./VesselDetail";

beforeEach(() => {
  mockApi({ "GET /vessels/:id": VESSEL });
});

it.each([undefined, "unknown"])("opens the crew plan for the tab parameter %s", async (tab) => {
  await renderScreen(<VesselDetail />, { params: { vesselId: VESSEL.id, tab } });

  expect(await screen.findByRole("tab", { name: "Crew plan" })).toBeSelected();
});

it("switches to another tab of the same vessel", async () => {
  await renderScreen(<VesselDetail />, { params: { vesselId: VESSEL.id } });

  fireEvent.press(await screen.findByRole("tab", { name: "Tasks" }));

  expect(await screen.findByRole("button", { name: "Add task" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: VESSEL.name })).toBeOnTheScreen();
});
