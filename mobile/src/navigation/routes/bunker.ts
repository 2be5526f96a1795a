import { FleetBunkerScreen } from "../../screens/bunker/FleetBunkerScreen";
import { OnBoardBunkerScreen } from "../../screens/bunker/OnBoardBunkerScreen";
import { QuickBunkerScreen } from "../../screens/bunker/QuickBunkerScreen";
import { ReadingFormScreen } from "../../screens/bunker/ReadingFormScreen";
import { VesselBunkerTab } from "../../screens/bunker/VesselBunkerTab";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    QuickBunker: { vesselId?: string; outboxItemId?: string } | undefined;
    OnBoardBunker: { vesselId: string };
    BunkerReadingForm: { readingId: string };
  }
}

const vesselTargets = { vessel_bunker: (vesselId: string): { vesselId: string } => ({ vesselId }) };

export const bunkerRoutes: RouteDefinition[] = [
  {
    kind: "tab",
    name: "FleetBunker",
    component: FleetBunkerScreen,
    notificationTargets: { fleet_bunker: () => undefined },
  },
  {
    kind: "vesselTab",
    name: "bunker",
    component: VesselBunkerTab,
    notificationTargets: vesselTargets,
  },
  {
    kind: "form",
    name: "QuickBunker",
    path: "bunker/new",
    component: QuickBunkerScreen,
    audience: "everyone",
    notificationTargets: vesselTargets,
  },
  {
    kind: "screen",
    name: "OnBoardBunker",
    path: "on-board/:vesselId/bunker",
    component: OnBoardBunkerScreen,
    audience: "everyone",
  },
  {
    kind: "form",
    name: "BunkerReadingForm",
    path: "bunker/readings/:readingId",
    component: ReadingFormScreen,
    audience: "office",
  },
];
