import type { RouteDefinition } from "../routeDefinition";

export const scheduleRoutes: RouteDefinition[] = [];
