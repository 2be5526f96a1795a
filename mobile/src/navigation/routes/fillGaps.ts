import { FillGapsScreen } from "../../screens/fillGaps/FillGapsScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    /** Without `gapFillId`, the screen starts a run for the vessel or the fleet. */
    FillGaps: { vesselId?: string; gapFillId?: string } | undefined;
  }
}

export const fillGapsRoutes: RouteDefinition[] = [
  {
    kind: "screen",
    name: "FillGaps",
    path: "fill-gaps",
    component: FillGapsScreen,
    audience: "office",
  },
];
