import type { RouteDefinition } from "../routeDefinition";

export const boardRoutes: RouteDefinition[] = [];
