import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildPage, buildUser, mockApi, renderScreen } from "../../../test";
import { VesselEntryGate } from "./VesselEntryGate";

it("lets someone who is not on board call the office", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const company = { ...buildUser().company, phone: "+31 10 1234567" };
  mockApi({ "GET /schedule": buildPage([]) });
  await renderScreen(
    <VesselEntryGate title="Report work item" vesselId={undefined}>
      {() => null}
    </VesselEntryGate>,
    { user: buildUser({ role: "crew", company }) },
  );

  fireEvent.press(await screen.findByRole("button", { name: "Call the office" }));

  expect(openUrl).toHaveBeenCalledWith("tel:+31101234567");
});
