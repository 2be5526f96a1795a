import { OnBoardScreen } from "../../screens/onBoard/OnBoardScreen";
import type { RouteDefinition } from "../routeDefinition";

export const onBoardRoutes: RouteDefinition[] = [
  { kind: "tab", name: "OnBoard", component: OnBoardScreen },
];
