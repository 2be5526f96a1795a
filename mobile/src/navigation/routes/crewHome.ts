import { HomeScreen } from "../../screens/home/HomeScreen";
import type { RouteDefinition } from "../routeDefinition";

export const crewHomeRoutes: RouteDefinition[] = [
  { kind: "tab", name: "Home", component: HomeScreen },
];
