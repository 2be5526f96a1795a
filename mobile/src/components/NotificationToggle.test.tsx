import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getPermissionsAsync } from "expo-notifications";
import { Linking } from "react-native";

import { buildUser, mockApi, renderScreen, setOnline } from "../../test";
import { getSession } from "../core/session/session";
import { NotificationToggle } from "./NotificationToggle";

it("turns pushes off for the account", async () => {
  mockApi({ "PATCH /me": ({ body }) => buildUser(body) });
  await renderScreen(<NotificationToggle />);

  fireEvent(screen.getByRole("switch"), "valueChange", false);

  await waitFor(() => expect(getSession()?.user.notificationsEnabled).toBe(false));
});

it("stays on and says why while offline", async () => {
  await renderScreen(<NotificationToggle />);
  await setOnline(false);

  fireEvent(screen.getByRole("switch"), "valueChange", false);

  expect(await screen.findByText("You are offline")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole("switch")).toBeChecked());
});

it("links to the system settings when the phone blocks notifications", async () => {
  jest
    .mocked(getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  await renderScreen(<NotificationToggle />);

  fireEvent.press(await screen.findByRole("button", { name: /Your phone blocks/ }));

  expect(Linking.openSettings).toHaveBeenCalled();
});
