import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";

import { buildUser, mockApi, renderScreen, setOnline } from "../../test";
import { getSession } from "../core/session/session";
import { NotificationToggle } from "./NotificationToggle";

function getSwitch() {
  return screen.getByLabelText("Push notifications");
}

it("turns pushes off for the account", async () => {
  mockApi({ "PATCH /me": ({ body }) => buildUser(body) });
  await renderScreen(<NotificationToggle />);

  fireEvent(getSwitch(), "valueChange", false);

  await waitFor(() => expect(getSession()?.user.notificationsEnabled).toBe(false));
});

it("stays on and says why while offline", async () => {
  await renderScreen(<NotificationToggle />);
  await setOnline(false);

  fireEvent(getSwitch(), "valueChange", false);

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  await waitFor(() =>
    expect(getSwitch()).toHaveProp(Platform.OS === "android" ? "on" : "value", true),
  );
});

it("links to the system settings when the phone blocks notifications", async () => {
  jest
    .mocked(getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  await renderScreen(<NotificationToggle />);

  fireEvent.press(await screen.findByRole("button", { name: /Your phone blocks/ }));

  expect(Linking.openSettings).toHaveBeenCalled();
});
