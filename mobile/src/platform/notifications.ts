import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationPermission, SystemNotification } from "./systemNotification";

const ANDROID_CHANNEL_ID = "default";

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Creates the Android channel, which must exist before the prompt, and prompts on first use. */
export async function prepareNotifications(channelName: string): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await getNotificationPermission()) === "undetermined") await requestNotificationPermission();
}

/** Null when the platform gives no token, as on Android without Firebase. */
export function getDevicePushToken(): Promise<string | null> {
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

export async function showSystemNotification({
  id,
  title,
  body,
  data,
}: SystemNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: Platform.OS === "android" ? { channelId: ANDROID_CHANNEL_ID } : null,
  });
}

export function dismissSystemNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the data of each tapped notification, including one that launched the app. */
export function subscribeToNotificationTaps(listener: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
