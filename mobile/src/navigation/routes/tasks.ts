import type { RouteDefinition } from "../routeDefinition";

export const tasksRoutes: RouteDefinition[] = [];
