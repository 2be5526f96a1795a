import { AssignmentDetailScreen } from "../../screens/schedule/AssignmentDetailScreen";
import { ScheduleScreen } from "../../screens/schedule/ScheduleScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    AssignmentDetail: { assignmentId: string };
  }
}

export const scheduleRoutes: RouteDefinition[] = [
  {
    kind: "tab",
    name: "Schedule",
    component: ScheduleScreen,
    notificationTargets: { schedule: () => undefined },
  },
  {
    kind: "screen",
    name: "AssignmentDetail",
    path: "schedule/:assignmentId",
    component: AssignmentDetailScreen,
    audience: "everyone",
    notificationTargets: { assignment: (assignmentId) => ({ assignmentId }) },
  },
];
