import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { subscribeToConnectivity } from "../../platform/connectivity";

/** Makes TanStack Query's managers the app's source of the online and foreground states. */
export function trackDeviceState(): void {
  onlineManager.setEventListener(subscribeToConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}

/** Calls `listener` when the device comes online or the app returns to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (isActive) listener();
    }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
