import { FleetTasksScreen } from "../../screens/tasks/FleetTasksScreen";
import { OnBoardTasksScreen } from "../../screens/tasks/OnBoardTasksScreen";
import { ReportWorkItemScreen } from "../../screens/tasks/ReportWorkItemScreen";
import { TaskDetailScreen } from "../../screens/tasks/TaskDetailScreen";
import { TaskFormScreen } from "../../screens/tasks/TaskFormScreen";
import { VesselTasksTab } from "../../screens/tasks/VesselTasksTab";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    TaskDetail: { taskId: string };
    TaskForm: { taskId?: string; vesselId?: string } | undefined;
    OnBoardTasks: { vesselId: string };
    ReportWorkItem: { outboxItemId?: string } | undefined;
  }
}

export const tasksRoutes: RouteDefinition[] = [
  { kind: "tab", name: "FleetTasks", component: FleetTasksScreen },
  { kind: "vesselTab", name: "tasks", component: VesselTasksTab },
  {
    kind: "screen",
    name: "TaskDetail",
    path: "tasks/:taskId",
    component: TaskDetailScreen,
    audience: "everyone",
    notificationTargets: { task: (taskId) => ({ taskId }) },
  },
  {
    kind: "form",
    name: "TaskForm",
    path: "tasks/form",
    component: TaskFormScreen,
    audience: "everyone",
  },
  {
    kind: "screen",
    name: "OnBoardTasks",
    path: "on-board/:vesselId/tasks",
    component: OnBoardTasksScreen,
    audience: "everyone",
  },
  {
    kind: "form",
    name: "ReportWorkItem",
    path: "on-board/report",
    component: ReportWorkItemScreen,
    audience: "everyone",
  },
];
