import { CommonActions, type NavigationAction } from "@react-navigation/native";

import type { NotificationLink } from "../core/notifications/push";
import type { CurrentUser } from "../core/session/session";
import { getAvailableRoutes } from "./availableRoutes";

/** Opens the first route of `role` that handles the link's target, or else the notification list. */
export function getNotificationAction(
  { target, refId }: NotificationLink,
  role: CurrentUser["role"],
): NavigationAction {
  const { vesselTabs, stack, tabs } = getAvailableRoutes(role);
  const route = [...vesselTabs, ...stack, ...tabs].find(
    ({ notificationTargets }) => notificationTargets?.[target],
  );
  if (!route) return CommonActions.navigate("Notifications");

  const params = route.notificationTargets?.[target]?.(refId);
  switch (route.kind) {
    case "tab":
      return CommonActions.navigate("Tabs", { screen: route.name }, { pop: true });
    case "vesselTab":
      return CommonActions.navigate("VesselDetail", { ...params, tab: route.name });
    default:
      return CommonActions.navigate(route.name, params);
  }
}
