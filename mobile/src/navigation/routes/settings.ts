import type { RouteDefinition } from "../routeDefinition";

export const settingsRoutes: RouteDefinition[] = [];
