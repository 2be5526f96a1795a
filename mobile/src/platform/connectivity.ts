import NetInfo from "@react-native-community/netinfo";

import { getApiOrigin } from "./apiOrigin";

/** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // NetInfo probes a Google address by default. Any response proves that the server is reachable.
  NetInfo.configure({
    reachabilityUrl: `${getApiOrigin()}/api/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
}
