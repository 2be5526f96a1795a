import { NotificationsScreen } from "../../screens/notifications/NotificationsScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    Notifications: undefined;
  }
}

export const notificationsRoutes: RouteDefinition[] = [
  {
    kind: "screen",
    name: "Notifications",
    path: "notifications",
    component: NotificationsScreen,
    audience: "everyone",
  },
];
