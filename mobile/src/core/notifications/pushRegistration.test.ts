import * as Notifications from "expo-notifications";

import { buildUser, getRequests, mockApi, signInAs } from "../../../test";
import { signOut } from "../session/lifecycle";
import { registerForPushes } from "./pushRegistration";

const { getDevicePushTokenAsync } = jest.mocked(Notifications);

it("adds the device's token to those of the user's other devices", async () => {
  signInAs();
  getDevicePushTokenAsync.mockResolvedValueOnce({ type: "ios", data: "this-phone" });
  mockApi({ "GET /me": buildUser({ pushTokens: ["tablet"] }), "PATCH /me": buildUser() });

  await registerForPushes();

  expect(getRequests("PATCH /me")[0]?.body).toEqual({ pushTokens: ["tablet", "this-phone"] });
});

it("hands the device's token back at sign-out", async () => {
  signInAs(buildUser({ pushTokens: ["this-phone"] }));
  getDevicePushTokenAsync.mockResolvedValueOnce({ type: "ios", data: "this-phone" });
  await registerForPushes();

  await signOut();

  expect(getRequests("POST /auth/sign-out")[0]?.body).toEqual({ pushToken: "this-phone" });
});

it("continues when the platform gives no token", async () => {
  signInAs();

  await registerForPushes();

  expect(getRequests("PATCH /me")).toEqual([]);
});
