/** Shows notifications through the operating system, without a push vendor. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import {
  dismissSystemNotifications,
  getDevicePushToken,
  getNotificationPermission,
  prepareNotifications,
  showSystemNotification,
} from "../../platform/notifications";
import { api, unwrap } from "../api/client";
import { type AppNotification, fetchUnreadNotifications } from "../api/notifications";
import { createSerialQueue } from "../createSerialQueue";
import { i18n } from "../i18n/i18n";
import { getSession, updateCurrentUser } from "../session/session";

const SHOWN_IDS_STORAGE_KEY = "shownNotificationIds.v1";
const MAX_SHOWN_IDS = 200;
const MAX_CATCH_UP_COUNT = 5;
const MAX_PUSH_TOKENS = 20;

/** What a tap needs to open a notification's record. */
export const notificationLinkSchema = z.object({
  id: z.string(),
  target: z.string(),
  refId: z.string(),
});
export type NotificationLink = z.infer<typeof notificationLinkSchema>;

async function readShownIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(SHOWN_IDS_STORAGE_KEY)) ?? "[]");
}

const runSerially = createSerialQueue();

/** Records `notifications` as shown, and returns those that were not yet. */
function claimUnshown(notifications: AppNotification[]): Promise<AppNotification[]> {
  return runSerially(async () => {
    const shownIds = await readShownIds();
    const unshown = notifications.filter(({ id }) => !shownIds.includes(id));
    const updatedIds = [...unshown.map(({ id }) => id), ...shownIds].slice(0, MAX_SHOWN_IDS);
    await AsyncStorage.setItem(SHOWN_IDS_STORAGE_KEY, JSON.stringify(updatedIds));
    return unshown;
  });
}

/** Shows each notification once. Returns false when the system does not allow notifications. */
export async function showPushes(notifications: AppNotification[]): Promise<boolean> {
  if ((await getNotificationPermission()) !== "granted") return false;

  const newest = (await claimUnshown(notifications)).slice(0, MAX_CATCH_UP_COUNT);
  for (const notification of newest.reverse()) {
    await showSystemNotification({
      ...notification,
      data: notificationLinkSchema.parse(notification),
    });
  }
  return true;
}

export async function showMissedPushes(): Promise<void> {
  if (getSession()?.user.notificationsEnabled) await showPushes(await fetchUnreadNotifications());
}

export async function clearPushes(): Promise<void> {
  await Promise.all([dismissSystemNotifications(), AsyncStorage.removeItem(SHOWN_IDS_STORAGE_KEY)]);
}

let devicePushToken: string | null = null;

/** This device's token, once `registerForPushes` has read it. */
export function getRegisteredPushToken(): string | null {
  return devicePushToken;
}

/** Asks for permission on a phone, and stores the device's push token when it has one. */
export async function registerForPushes(): Promise<void> {
  await prepareNotifications(i18n.t("notifications:title"));
  const token = await getDevicePushToken();
  devicePushToken = token;
  if (!token || getSession()?.user.pushTokens.includes(token)) return;

  // The stored user may predate a token that another device added.
  const { pushTokens } = await unwrap(api.GET("/api/me"));
  const body = { pushTokens: [...new Set([...pushTokens, token])].slice(-MAX_PUSH_TOKENS) };
  await updateCurrentUser(await unwrap(api.PATCH("/api/me", { body })));
}
