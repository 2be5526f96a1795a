import type { RouteDefinition } from "../routeDefinition";

export const planningRoutes: RouteDefinition[] = [];
