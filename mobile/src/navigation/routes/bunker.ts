import type { RouteDefinition } from "../routeDefinition";

export const bunkerRoutes: RouteDefinition[] = [];
