import type { NotificationPermission, SystemNotification } from "./systemNotification";

const tapListeners = new Set<(data: unknown) => void>();
const openNotifications = new Set<Notification>();

export async function getNotificationPermission(): Promise<NotificationPermission> {
  if (!("Notification" in window)) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  if ("Notification" in window) await Notification.requestPermission();
  return getNotificationPermission();
}

/** A browser prompts only in response to a click, so there is nothing to prepare. */
export async function prepareNotifications(_channelName: string): Promise<void> {}

export async function getDevicePushToken(): Promise<string | null> {
  return null;
}

export async function showSystemNotification({
  id,
  title,
  body,
  data,
}: SystemNotification): Promise<void> {
  // The tag keeps several open tabs from each showing a copy.
  const notification = new Notification(title, { body, tag: id });
  openNotifications.add(notification);
  notification.onclose = () => openNotifications.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(data));
  };
}

export async function dismissSystemNotifications(): Promise<void> {
  openNotifications.forEach((notification) => notification.close());
}

export function subscribeToNotificationTaps(listener: (data: unknown) => void): () => void {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
