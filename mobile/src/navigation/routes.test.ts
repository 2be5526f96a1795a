import { getStateFromPath } from "@react-navigation/native";

import type { AppNotification } from "../core/api/notifications";
import { getAvailableRoutes } from "./availableRoutes";
import { getActiveTab } from "./parentTabs";
import { getNotificationAction } from "./getNotificationAction";
import { createLinking } from "./linking";

jest.mock("expo-linking", () => ({ createURL: () => "walboord://" }));

function listRouteNames(url: string, role: "office" | "crew") {
  return getStateFromPath(url, createLinking(role).config)?.routes.map((route) => route.name);
}

function getActionPayload(target: AppNotification["target"], role: "office" | "captain") {
  return getNotificationAction({ id: "notification-1", target, refId: "ref-1" }, role).payload;
}

it.each(getAvailableRoutes("office").stack)(
  "opens $name over the tabs at $path",
  ({ name, path }) => {
    const url = path.replace(/:\w+\??/g, "value-1");

    expect(listRouteNames(url, "office")).toEqual(["Tabs", name]);
  },
);

it.each(["/vessels/vessel-1", "/people", "/person-form"])("gives crew no route at %s", (url) => {
  expect(listRouteNames(url, "crew")).toBeUndefined();
});

it.each([
  ["/people/user-1", "office", "People"],
  ["/expenses/expense-1", "office", "ExpenseInbox"],
  ["/expenses/expense-1", "crew", "MyExpenses"],
  ["/tasks/task-1", "crew", "OnBoard"],
  ["/vessels/vessel-1", "office", "Fleet"],
  ["/notifications", "crew", "Home"],
  ["/settings", "crew", "Settings"],
] as const)("marks %s for the role %s as part of the tab %s", (url, role, expectedTab) => {
  const routes = getStateFromPath(url, createLinking(role).config)?.routes ?? [];

  expect(getActiveTab(routes, role)).toBe(expectedTab);
});

it.each([
  ["/people/user-1", "office", "People"],
  ["/person-form", "office", "People"],
  ["/my-expenses/new", "crew", "MyExpenses"],
] as const)("puts the parent tab beneath %s for the role %s", (url, role, expectedTab) => {
  const linking = createLinking(role);

  const state = linking.getStateFromPath?.(url, linking.config);

  expect(state?.routes[0]?.state?.routes).toEqual([{ name: expectedTab }]);
});

it.each([
  ["expense", "captain", { name: "ClaimDetail", params: { expenseId: "ref-1" } }],
  ["schedule", "captain", { name: "Tabs", params: { screen: "Schedule" } }],
  ["vessel_bunker", "captain", { name: "QuickBunker", params: { vesselId: "ref-1" } }],
  [
    "vessel_bunker",
    "office",
    { name: "VesselDetail", params: { vesselId: "ref-1", tab: "bunker" } },
  ],
  ["person", "captain", { name: "Notifications" }],
] as const)("routes a notification about %s for the role %s", (target, role, expectedPayload) => {
  expect(getActionPayload(target, role)).toMatchObject(expectedPayload);
});
