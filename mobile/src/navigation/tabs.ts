import type { LucideIcon } from "lucide-react-native";
import Anchor from "lucide-react-native/icons/anchor";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Fuel from "lucide-react-native/icons/fuel";
import House from "lucide-react-native/icons/house";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Settings from "lucide-react-native/icons/settings";
import Ship from "lucide-react-native/icons/ship";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";

import type { TabName } from "../core/navigation/params";

export const TABS: Record<TabName, { path: string; icon: LucideIcon }> = {
  Fleet: { path: "fleet", icon: Ship },
  Planning: { path: "planning", icon: CalendarRange },
  ExpenseInbox: { path: "expenses", icon: ReceiptText },
  People: { path: "people", icon: Users },
  FleetBunker: { path: "bunker", icon: Fuel },
  FleetTasks: { path: "tasks", icon: Wrench },
  Home: { path: "home", icon: House },
  Schedule: { path: "schedule", icon: CalendarDays },
  OnBoard: { path: "on-board", icon: Anchor },
  MyExpenses: { path: "my-expenses", icon: ReceiptText },
  Settings: { path: "settings", icon: Settings },
  More: { path: "more", icon: Ellipsis },
};

export const OFFICE_TABS: TabName[] = [
  "Fleet",
  "Planning",
  "ExpenseInbox",
  "People",
  "FleetBunker",
  "FleetTasks",
  "Settings",
];
export const SAILING_TABS: TabName[] = ["Home", "Schedule", "OnBoard", "MyExpenses"];
export const CREW_TABS: TabName[] = [...SAILING_TABS, "Settings"];

/** The office's bottom tabs on a phone. Its other tabs are listed under More. */
export const OFFICE_PHONE_TABS: TabName[] = ["Fleet", "Planning", "ExpenseInbox", "People"];
