/** Shows notifications through the operating system, without a push vendor. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import {
  dismissSystemNotifications,
  getNotificationPermission,
  showSystemNotification,
} from "../../platform/notifications";
import { type AppNotification, fetchUnreadNotifications } from "../api/notifications";
import { createSerialQueue } from "../createSerialQueue";
import { getSession } from "../session/session";

const SHOWN_IDS_STORAGE_KEY = "shownNotificationIds.v1";
const MAX_SHOWN_IDS = 200;
const MAX_CATCH_UP_COUNT = 5;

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
function markAsShown(notifications: AppNotification[]): Promise<AppNotification[]> {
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

  const newest = (await markAsShown(notifications)).slice(0, MAX_CATCH_UP_COUNT);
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
