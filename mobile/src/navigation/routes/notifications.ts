import type { RouteDefinition } from "../routeDefinition";

export const notificationsRoutes: RouteDefinition[] = [];
