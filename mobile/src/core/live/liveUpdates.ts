import type { Schemas } from "../api/client";
import { invalidateResources, queryClient } from "../api/queryClient";
import { flushOutbox } from "../offline/outboxSender";
import { endSession } from "../session/session";
import { type LiveMessage, openLiveSocket } from "./socket";

/** Events within this time cause one refetch, since a bulk action sends many. */
const BATCH_WINDOW_MS = 150;

/** Keeps the query cache in step with the server. Returns the function that stops it. */
export function startLiveUpdates(
  token: string,
  onPush: (notification: Schemas["Notification"]) => void,
): () => void {
  const changedResources = new Set<string>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function invalidateChangedResources(): void {
    void invalidateResources([...changedResources]);
    changedResources.clear();
  }

  function handleMessage(message: LiveMessage): void {
    switch (message.kind) {
      case "ready":
        // Events are not replayed, so anything may have changed while disconnected.
        void queryClient.invalidateQueries();
        void flushOutbox();
        break;
      case "change":
        if (changedResources.size === 0)
          batchTimer = setTimeout(invalidateChangedResources, BATCH_WINDOW_MS);
        changedResources.add(message.resource);
        break;
      case "push":
        onPush(message.notification);
        break;
    }
  }

  const closeSocket = openLiveSocket(token, {
    onMessage: handleMessage,
    onUnauthorized: () => void endSession("revoked"),
  });

  return () => {
    clearTimeout(batchTimer);
    closeSocket();
  };
}
