import { FleetScreen } from "../../screens/fleet/FleetScreen";
import { OutOfServiceFormScreen } from "../../screens/fleet/OutOfServiceFormScreen";
import { VesselFormScreen } from "../../screens/fleet/VesselFormScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    VesselForm: { vesselId?: string } | undefined;
    OutOfServiceForm: { vesselId: string; periodId?: string };
  }
}

export const fleetRoutes: RouteDefinition[] = [
  { kind: "tab", name: "Fleet", component: FleetScreen },
  {
    kind: "form",
    name: "VesselForm",
    path: "vessel-form/:vesselId?",
    component: VesselFormScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "OutOfServiceForm",
    path: "vessels/:vesselId/out-of-service/:periodId?",
    component: OutOfServiceFormScreen,
    audience: "office",
  },
];
