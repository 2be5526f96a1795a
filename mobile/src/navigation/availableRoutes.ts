import type { CurrentUser } from "../core/session/session";
import type { RouteDefinition, StackRoute, TabRoute, VesselTabRoute } from "./routeDefinition";
import * as routesByArea from "./routes";
import { CREW_TABS } from "./tabs";

const ALL_ROUTES: RouteDefinition[] = Object.values(routesByArea).flat();

export interface AvailableRoutes {
  tabs: TabRoute[];
  vesselTabs: VesselTabRoute[];
  stack: StackRoute[];
}

/** The routes that `role` may open. An office user may open the crew's too. */
export function getAvailableRoutes(role: CurrentUser["role"]): AvailableRoutes {
  const isOffice = role === "office";
  return {
    tabs: ALL_ROUTES.filter((route) => route.kind === "tab").filter(
      (route) => isOffice || CREW_TABS.includes(route.name),
    ),
    vesselTabs: isOffice ? ALL_ROUTES.filter((route) => route.kind === "vesselTab") : [],
    stack: ALL_ROUTES.filter((route) => "audience" in route).filter(
      (route) => isOffice || route.audience === "everyone",
    ),
  };
}
