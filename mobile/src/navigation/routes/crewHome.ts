import type { RouteDefinition } from "../routeDefinition";

export const crewHomeRoutes: RouteDefinition[] = [];
