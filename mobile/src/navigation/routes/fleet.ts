import type { RouteDefinition } from "../routeDefinition";

export const fleetRoutes: RouteDefinition[] = [];
