import type { ReactElement } from "react";

import { useRouteParams } from "../core/navigation/hooks";
import { getAvailableRoutes } from "./availableRoutes";

/** Shows the vessel tab that the route names. Each tab belongs to its own screen area. */
export function VesselDetail(): ReactElement | undefined {
  const { vesselId, tab } = useRouteParams<"VesselDetail">();
  const { vesselTabs } = getAvailableRoutes("office");
  const route =
    vesselTabs.find(({ name }) => name === tab) ?? vesselTabs.find(({ name }) => name === "crew");
  return route && <route.component key={vesselId} vesselId={vesselId} />;
}
