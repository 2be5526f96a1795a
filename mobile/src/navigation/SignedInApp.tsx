import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";

import { useCurrentUserSync } from "../core/api/me";
import { useMarkRead } from "../core/api/notifications";
import type { StackParamList } from "../core/navigation/params";
import { OpenNotificationContext } from "../core/notifications/openNotification";
import { type NotificationLink, notificationLinkSchema } from "../core/notifications/push";
import { startOutboxSender } from "../core/offline/outboxSender";
import { useOfflineTickets } from "../core/offline/useOfflineTickets";
import { useCurrentUser } from "../core/session/session";
import { subscribeToNotificationTaps } from "../platform/notifications";
import { useTheme } from "../theme";
import { PRODUCT_NAME } from "../ui/BrandMark";
import { getNotificationAction } from "./getNotificationAction";
import { createLinking } from "./linking";
import { RootNavigator } from "./RootNavigator";
import { useLiveConnection } from "./useLiveConnection";

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME;
}

/** The navigation container, and the services that run for as long as a session lasts. */
export function SignedInApp(): ReactElement {
  const { role } = useCurrentUser();
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const { mutate: markRead } = useMarkRead();

  const linking = useMemo(() => createLinking(role), [role]);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);

  const openNotification = useCallback(
    (link: NotificationLink) => {
      markRead(link.id);
      navigationRef.dispatch(getNotificationAction(link, role));
    },
    [markRead, navigationRef, role],
  );

  useCurrentUserSync();
  useOfflineTickets();
  useLiveConnection(openNotification);
  useEffect(() => startOutboxSender(), []);
  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return subscribeToNotificationTaps((data) => {
      const link = notificationLinkSchema.safeParse(data);
      if (link.success) openNotification(link.data);
    });
  }, [isNavigationReady, openNotification]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={() => setIsNavigationReady(true)}
    >
      <OpenNotificationContext value={openNotification}>
        <RootNavigator />
      </OpenNotificationContext>
    </NavigationContainer>
  );
}
