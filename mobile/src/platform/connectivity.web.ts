/** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const reportState = (): void => listener(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener("online", reportState, { signal: subscription.signal });
  window.addEventListener("offline", reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}
