import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { reportError } from "./crashReports";

const TASK_NAME = "sync";
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Lets the system run `task` now and then while the app is closed. Call it at module level, since
 * the system may load the bundle without mounting any component.
 */
export function scheduleBackgroundTask(task: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(reportError);
}
