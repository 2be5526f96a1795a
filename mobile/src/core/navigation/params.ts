import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabName =
  | "Fleet"
  | "Planning"
  | "ExpenseInbox"
  | "People"
  | "FleetBunker"
  | "FleetTasks"
  | "Home"
  | "Schedule"
  | "OnBoard"
  | "MyExpenses"
  | "Settings"
  | "More";

export type TabParams = Record<TabName, undefined>;

export type VesselTabName = "crew" | "bunker" | "tasks";

/** The parameters of each stack route. Each file in navigation/routes adds its own by merging. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  VesselDetail: { vesselId: string; tab?: VesselTabName };
}

/** React Navigation needs an object type here, since an interface has no index signature. */
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };
