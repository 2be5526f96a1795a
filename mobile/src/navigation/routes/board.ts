import type { RoleOnBoard } from "../../core/api/assignments";
import { PlanningScreen } from "../../screens/planning/board/PlanningScreen";
import { RotationFormScreen } from "../../screens/planning/rotation/RotationFormScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    RotationForm: { vesselId?: string; roleOnBoard?: RoleOnBoard; startDate?: string } | undefined;
  }
}

export const boardRoutes: RouteDefinition[] = [
  { kind: "tab", name: "Planning", component: PlanningScreen },
  {
    kind: "form",
    name: "RotationForm",
    path: "rotations/new",
    component: RotationFormScreen,
    audience: "office",
  },
];
