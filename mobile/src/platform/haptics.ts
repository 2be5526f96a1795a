import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

const FEEDBACK_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(feedback: keyof typeof FEEDBACK_PLAYERS): void {
  // Rejects on a device without a vibrator, which must not affect the caller's action.
  FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
}
