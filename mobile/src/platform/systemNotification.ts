export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  /** Handed back when the user taps the notification. */
  data: Record<string, string>;
}
