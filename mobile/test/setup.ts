import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { queryClient } from "../src/core/api/queryClient";
import { i18n } from "../src/core/i18n/i18n";
import { closeOutbox } from "../src/core/offline/outboxStore";
import { useSessionStore } from "../src/core/session/session";
import { NOW } from "./clock";
import { resetWebSockets } from "./fakeWebSocket";
import { resetApi } from "./mockApi";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Node's FormData would turn an expo-file-system File into a string; the phone's keeps it.
globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
jest.requireActual("expo/src/winter/FormData").installFormDataPatch(FormData);

configure({ asyncUtilTimeout: 5000 });

// A query may settle at any moment of a test.
notifyManager.setNotifyFunction((notify) => void act(notify));

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(async () => {
  // `waitFor` advances fake timers inside `act`, so no timer updates a component outside it.
  // They stay installed after the last test, since a real timer would keep the worker running.
  jest.useFakeTimers({ now: Date.parse(NOW) });
  consoleSpies = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  resetApi();
  resetWebSockets();
  useSessionStore.setState({ session: null, endReason: undefined });
  closeOutbox();
  queryClient.clear();
  onlineManager.setOnline(true);
  Dimensions.set({ window: PHONE_WINDOW });
  await AsyncStorage.clear();
  await i18n.changeLanguage("en");
});

afterEach(() => {
  // A test that expects console output restores the spy, which also clears its calls.
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
