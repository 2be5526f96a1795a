import type { RouteDefinition } from "../routeDefinition";

export const expensesRoutes: RouteDefinition[] = [];
