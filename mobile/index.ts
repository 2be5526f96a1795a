import "./src/core/configureZod";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/App";
import { trackDeviceState } from "./src/core/offline/connectivity";
import { initCrashReports } from "./src/platform/crashReports";

initCrashReports();
trackDeviceState();
void preventAutoHideAsync();
registerRootComponent(App);
