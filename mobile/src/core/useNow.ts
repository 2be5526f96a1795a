import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 60_000;

/** The current time in epoch milliseconds, updated each minute and when the app is reopened. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
