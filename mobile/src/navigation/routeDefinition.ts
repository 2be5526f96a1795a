import type { ComponentType } from "react";

import type { StackParamList, TabName, VesselTabName } from "../core/navigation/params";

/** Maps a notification's `target` to the parameters that open its record on this route. */
type NotificationTargets<Params> = Partial<Record<string, (refId: string) => Params>>;

export interface TabRoute {
  kind: "tab";
  name: TabName;
  component: ComponentType;
  useBadgeCount?: () => number;
  notificationTargets?: NotificationTargets<undefined>;
}

export interface VesselTabRoute {
  kind: "vesselTab";
  name: VesselTabName;
  component: ComponentType<{ vesselId: string }>;
  notificationTargets?: NotificationTargets<{ vesselId: string }>;
}

export type StackRoute = {
  [Name in keyof StackParamList]: {
    /** A form is a pushed screen on a phone and a dialog on a computer. */
    kind: "screen" | "form";
    name: Name;
    /** Parameters that the path does not name go in the query. All are read back as strings. */
    path: string;
    component: ComponentType;
    audience: "office" | "everyone";
    notificationTargets?: NotificationTargets<StackParamList[Name]>;
  };
}[keyof StackParamList];

export type RouteDefinition = TabRoute | VesselTabRoute | StackRoute;
