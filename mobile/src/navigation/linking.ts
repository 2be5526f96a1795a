import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { StackParamList } from "../core/navigation/params";
import type { CurrentUser } from "../core/session/session";
import { getAvailableRoutes } from "./availableRoutes";
import { findParentTab } from "./parentTabs";
import { TABS } from "./tabs";

/** A URL for each route that `role` may open. Any other URL opens the first tab. */
export function createLinking(role: CurrentUser["role"]): LinkingOptions<StackParamList> {
  const { tabs, stack } = getAvailableRoutes(role);
  const tabPaths = Object.fromEntries(tabs.map(({ name }) => [name, TABS[name].path]));
  const isOffice = role === "office";
  const screens = {
    Tabs: { screens: { ...tabPaths, ...(isOffice && { More: TABS.More.path }) } },
    ...(isOffice && { VesselDetail: "vessels/:vesselId/:tab?" }),
    ...Object.fromEntries(stack.map(({ name, path }) => [name, path])),
  };
  return {
    prefixes: [createURL("/")],
    config: { initialRouteName: "Tabs", screens },
    // With its tab beneath it, a screen that was opened by its URL has somewhere to go back to.
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const pushedRoute = state?.routes[1];
      const parentTab = pushedRoute && findParentTab(pushedRoute.name, role);
      if (!parentTab) return state;
      const tabsRoute = { name: "Tabs", state: { routes: [{ name: parentTab }] } };
      return { ...state, routes: [tabsRoute, pushedRoute] };
    },
  };
}
