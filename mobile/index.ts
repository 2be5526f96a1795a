import "./src/core/configureZod";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { syncInBackground } from "./src/core/offline/backgroundSync";
import { trackDeviceState } from "./src/core/offline/connectivity";
import { scheduleBackgroundTask } from "./src/platform/backgroundTask";
import { initCrashReports } from "./src/platform/crashReports";

initCrashReports();
trackDeviceState();
scheduleBackgroundTask(syncInBackground);
void preventAutoHideAsync();
registerRootComponent(App);
