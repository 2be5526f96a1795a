import { fireEvent, screen } from "@testing-library/react-native";

import { buildUser, getRequests, mockApi, renderScreen } from "../../../../test";
import { pressButton } from "../../../../test/controls";
import { CrewChangeLocationScreen } from "./CrewChangeLocationScreen";

it.each([
  [" Duisburg ", "Duisburg"],
  ["", ""],
])("lets a captain replace the location with %p", async (typedText, expected) => {
  const params = { vesselId: "vessel-1", date: "2027-01-18", location: "Lobith" };
  mockApi({ "POST /crew-changes/location": null });
  await renderScreen(<CrewChangeLocationScreen />, {
    params,
    user: buildUser({ role: "captain" }),
  });

  fireEvent.changeText(screen.getByDisplayValue("Lobith"), typedText);
  await pressButton("Save");

  await screen.findByText("Previous screen");
  expect(getRequests("POST /crew-changes/location")[0]?.body).toEqual({
    ...params,
    location: expected,
  });
});
