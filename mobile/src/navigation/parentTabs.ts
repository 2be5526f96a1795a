import { getFocusedRouteNameFromRoute } from "@react-navigation/native";

import type { TabName } from "../core/navigation/params";
import type { CurrentUser } from "../core/session/session";
import { CREW_TABS, OFFICE_TABS } from "./tabs";

/** The tabs that a detail screen belongs to. The first one that the role has is its default. */
const PARENT_TABS: Partial<Record<string, TabName[]>> = {
  AssignmentDetail: ["Schedule", "Home"],
  ClaimDetail: ["ExpenseInbox", "MyExpenses"],
  CrewChangeDetail: ["Planning"],
  FillGaps: ["Planning", "Fleet"],
  OnBoardBunker: ["OnBoard"],
  OnBoardTasks: ["OnBoard"],
  PersonDetail: ["People"],
  TaskDetail: ["FleetTasks", "OnBoard"],
  VesselDetail: ["Fleet", "Planning", "FleetBunker"],
};

/** Routes that open from several tabs, and the tabs to put beneath them when a URL opens them. */
const URL_PARENT_TABS: Partial<Record<string, TabName[]>> = {
  ...PARENT_TABS,
  AbsenceForm: ["People"],
  AssignmentForm: ["Planning"],
  BunkerReadingForm: ["FleetBunker"],
  CertificateForm: ["People"],
  ClaimForm: ["MyExpenses"],
  CompanyForm: ["Settings"],
  EditAssignment: ["Planning"],
  EditTicket: ["Planning"],
  LeaveRequest: ["People"],
  PersonForm: ["People"],
  PhoneForm: ["Settings"],
  RotationForm: ["Planning"],
  Spreadsheets: ["Settings"],
  TaskForm: ["FleetTasks"],
  TicketImport: ["Planning"],
};

function getRoleTabs(role: CurrentUser["role"]): TabName[] {
  return role === "office" ? OFFICE_TABS : CREW_TABS;
}

/** The tab that the route `routeName` goes back to when a URL opened it. */
export function findParentTab(routeName: string, role: CurrentUser["role"]): TabName | undefined {
  return URL_PARENT_TABS[routeName]?.find((name) => getRoleTabs(role).includes(name));
}

/**
 * The tab that the sidebar marks for a stack of `routes`. It is the tab beneath the stack, unless
 * the screen on it belongs to another, as when a notification opened that screen.
 */
export function getActiveTab(
  [tabsRoute, pushedRoute]: readonly { name: string }[],
  role: CurrentUser["role"],
): string | undefined {
  const roleTabs = getRoleTabs(role);
  const focusedTab = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? roleTabs[0];
  const parentTabs = (pushedRoute && PARENT_TABS[pushedRoute.name]) ?? [];
  if (parentTabs.some((name) => name === focusedTab)) return focusedTab;
  return parentTabs.find((name) => roleTabs.includes(name)) ?? focusedTab;
}
