import { reportError } from "../../platform/crashReports";
import { sendJson } from "../api/client";
import { CodedError, ConnectionError, HttpError } from "../api/errors";
import { invalidateResources } from "../api/queryClient";
import { getApiUrl } from "../api/transport";
import { uploadFiles } from "../api/upload";
import { getSession } from "../session/session";
import { subscribeToResume } from "./connectivity";
import { findOutboxKind } from "./outboxKind";
import {
  type OutboxItem,
  getOutboxItems,
  removeOutboxItem,
  setOutboxItemStatus,
  useOutboxStore,
} from "./outboxStore";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

let activePass: Promise<void> | undefined;

function isRetryable(error: unknown): boolean {
  if (error instanceof HttpError) {
    return error.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.status);
  }
  return error instanceof ConnectionError;
}

async function sendItem(item: OutboxItem): Promise<void> {
  const kind = findOutboxKind(item.kind);
  if (!kind) throw new Error(`Outbox kind "${item.kind}" is not registered`);

  const fields = { ...item.payload, clientId: item.id };
  if (kind.fileField) await uploadFiles(kind.path, fields, { [kind.fileField]: item.files });
  else await sendJson(getApiUrl(kind.path), "POST", JSON.stringify(fields));

  // Refetching first keeps the record on screen while it changes from queued to saved.
  await invalidateResources(kind.invalidates);
  await removeOutboxItem(item.id);
}

function listQueuedItems(): OutboxItem[] {
  const userId = getSession()?.user.id;
  return getOutboxItems().filter((item) => item.status === "queued" && item.userId === userId);
}

async function attemptQueuedItems(): Promise<void> {
  const attemptedIds = new Set<string>();
  const findNextItem = (): OutboxItem | undefined =>
    listQueuedItems().find((item) => !attemptedIds.has(item.id));

  for (let item = findNextItem(); item; item = findNextItem()) {
    attemptedIds.add(item.id);
    try {
      await sendItem(item);
    } catch (error) {
      if (isRetryable(error)) continue;
      if (!(error instanceof CodedError)) reportError(error);
      await setOutboxItemStatus(item.id, "failed", error instanceof CodedError ? error.items : []);
    }
  }
}

/** Attempts every queued item once, oldest first. Concurrent calls share one pass. */
export function flushOutbox(): Promise<void> {
  activePass ??= attemptQueuedItems()
    .catch(reportError)
    .finally(() => {
      activePass = undefined;
    });
  return activePass;
}

/** Sends items as they are queued, and retries with backoff. Returns the function that stops it. */
export function startOutboxSender(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function flushWithRetry(retryDelayMs = INITIAL_RETRY_DELAY_MS): Promise<void> {
    await flushOutbox();
    clearTimeout(retryTimer);
    if (isStopped || listQueuedItems().length === 0) return;

    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => void flushWithRetry(nextDelayMs), retryDelayMs);
  }

  const unsubscribeFromResume = subscribeToResume(() => void flushWithRetry());
  const unsubscribeFromStore = useOutboxStore.subscribe(() => void flushWithRetry());
  void flushWithRetry();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromResume();
    unsubscribeFromStore();
  };
}
