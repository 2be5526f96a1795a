import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildPage, getRequests, mockApi, renderScreen, setOnline } from "../../../test";
import { DevicesCard } from "./DevicesCard";

const TIMES = { createdAt: "2020-05-01T10:00:00Z", lastUsedAt: "2020-05-02T10:00:00Z" };
const COMPUTER = { ...TIMES, id: "device-1", deviceName: "Chrome · Windows", isCurrent: true };
const PHONE = { ...TIMES, id: "device-2", deviceName: "Pixel 8", isCurrent: false };

async function askToSignOutPhone() {
  mockApi({ "GET /devices": buildPage([PHONE, COMPUTER]), "DELETE /devices/:id": null });
  await renderScreen(<DevicesCard />);
  fireEvent.press(await screen.findByRole("button", { name: "Sign out Pixel 8" }));
}

it("marks this device and offers sign-out only for the others", async () => {
  mockApi({ "GET /devices": buildPage([PHONE, COMPUTER]) });
  await renderScreen(<DevicesCard />);

  expect(await screen.findByText("This device")).toBeOnTheScreen();
  expect(screen.getAllByRole("button")).toHaveLength(1);
});

it("signs another device out after confirmation", async () => {
  await askToSignOutPhone();
  mockApi({ "GET /devices": buildPage([COMPUTER]) });

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("Device signed out")).toBeOnTheScreen();
  expect(getRequests("DELETE /devices/device-2")).toHaveLength(1);
  await waitFor(() => expect(screen.queryByText("Pixel 8")).not.toBeOnTheScreen());
});

it("keeps the device and says why while offline", async () => {
  await askToSignOutPhone();
  await setOnline(false);

  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(getRequests("DELETE /devices/:id")).toHaveLength(0);
});
