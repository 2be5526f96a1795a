import type { RouteDefinition } from "../routeDefinition";

export const peopleRoutes: RouteDefinition[] = [];
