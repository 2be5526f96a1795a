import { useEffect } from "react";

import { ConnectionError } from "../core/api/errors";
import type { AppNotification } from "../core/api/notifications";
import { i18n } from "../core/i18n/i18n";
import { startLiveUpdates } from "../core/live/liveUpdates";
import { type NotificationLink, showPushes } from "../core/notifications/push";
import { registerForPushes } from "../core/notifications/pushRegistration";
import { useCurrentUser, useSessionStore } from "../core/session/session";
import { reportError } from "../platform/crashReports";
import { showToast } from "../ui/Toast";

/** Receives live updates and pushes. A push that the system may not show appears as a toast. */
export function useLiveConnection(openNotification: (link: NotificationLink) => void): void {
  const token = useSessionStore((state) => state.session?.token);
  const { notificationsEnabled } = useCurrentUser();

  useEffect(() => {
    async function showPush(notification: AppNotification): Promise<void> {
      // Browsers on Android grant the permission, but throw when a page shows a notification.
      if (await showPushes([notification]).catch(() => false)) return;
      showToast({
        tone: "info",
        message: `${notification.title}: ${notification.body}`,
        action: {
          label: i18n.t("notifications:open"),
          onPress: () => openNotification(notification),
        },
      });
    }

    return token ? startLiveUpdates(token, showPush) : undefined;
  }, [token, openNotification]);

  useEffect(() => {
    if (!notificationsEnabled) return;
    registerForPushes().catch((error: unknown) => {
      // Offline, registration waits for the next start.
      if (!(error instanceof ConnectionError)) reportError(error);
    });
  }, [notificationsEnabled]);
}
