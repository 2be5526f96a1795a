import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { buildPage, buildUser, mockApi } from "../../../test";
import { buildNotification } from "../../../test/buildNotification";
import { syncInBackground } from "../offline/backgroundSync";
import { storeSession } from "../session/session";
import { showPushes } from "./push";

const { getPermissionsAsync, scheduleNotificationAsync } = jest.mocked(Notifications);

function listShownIds() {
  return scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

it("shows a push with what a tap needs, on the Android channel", async () => {
  await showPushes([buildNotification()]);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "notification-1",
    content: expect.objectContaining({
      title: "New assignment",
      data: { id: "notification-1", target: "assignment", refId: "assignment-1" },
    }),
    trigger: Platform.OS === "android" ? { channelId: "default" } : null,
  });
});

it("shows nothing without permission", async () => {
  getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);

  expect(await showPushes([buildNotification()])).toBe(false);
  expect(listShownIds()).toEqual([]);
});

it("shows a push once when it arrives twice at the same time", async () => {
  await Promise.all([showPushes([buildNotification()]), showPushes([buildNotification()])]);

  expect(listShownIds()).toEqual(["notification-1"]);
});

it.each([
  [true, ["older", "newer"]],
  [false, []],
])(
  "with the setting %s, the background task shows %j once",
  async (notificationsEnabled, expectedIds) => {
    await storeSession({ token: "secret", user: buildUser({ notificationsEnabled }) });
    mockApi({
      "GET /notifications": buildPage([
        buildNotification({ id: "newer" }),
        buildNotification({ id: "older" }),
      ]),
    });

    await syncInBackground();
    await syncInBackground();

    expect(listShownIds()).toEqual(expectedIds);
  },
);
