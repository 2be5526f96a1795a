/** Loads an account's local data when its session starts, and removes it when the session ends. */
import { resetLocation } from "../../platform/browserPage";
import { deleteTemporaryFiles } from "../../platform/fileStorage";
import { clearImageCache } from "../../platform/imageCache";
import { reportError } from "../../platform/crashReports";
import { sendJson } from "../api/client";
import { queryClient } from "../api/queryClient";
import { getApiUrl } from "../api/transport";
import { deleteDownloads } from "../files/downloads";
import { clearPushes } from "../notifications/push";
import { getRegisteredPushToken } from "../notifications/pushRegistration";
import { closeOutbox, discardAllOutboxItems, openOutbox } from "../offline/outboxStore";
import { deletePersistedQueries, startPersistingQueries } from "../offline/queryPersistence";
import {
  type Session,
  activateSession,
  endSession,
  getSession,
  readStoredSession,
  storeSession,
  useSessionStore,
} from "./session";

async function openAccount(session: Session): Promise<void> {
  await Promise.all([startPersistingQueries(session.user.id), openOutbox(session.user.id)]);
  activateSession(session);
}

/** Unsent outbox items stay on the device, for the next session of the same account. */
async function closeAccount(): Promise<void> {
  closeOutbox();
  const deletions = [
    deletePersistedQueries(),
    deleteDownloads(),
    deleteTemporaryFiles(),
    clearImageCache(),
    clearPushes(),
  ];
  queryClient.clear();
  await Promise.all(deletions);
}

useSessionStore.subscribe((state, previousState) => {
  if (previousState.session && !state.session) closeAccount().catch(reportError);
});

let activeRestoration: Promise<void> | undefined;

/** Opens the stored session, once, even when the app and the background task start together. */
export function restoreSession(): Promise<void> {
  activeRestoration ??= readStoredSession()
    .then((session) => (session && !getSession() ? openAccount(session) : undefined))
    .finally(() => {
      activeRestoration = undefined;
    });
  return activeRestoration;
}

export async function startSession(session: Session): Promise<void> {
  await storeSession(session);
  await openAccount(session);
}

const signOutTasks = new Set<() => Promise<void>>();

/**
 * Makes `signOut` await `task` while the token is still valid. `task` handles its own errors.
 * Returns the function that unregisters it.
 */
export function registerSignOutTask(task: () => Promise<void>): () => void {
  signOutTasks.add(task);
  return () => void signOutTasks.delete(task);
}

export async function signOut(): Promise<void> {
  await Promise.all([...signOutTasks].map((task) => task()));
  await discardAllOutboxItems();
  const pushToken = getRegisteredPushToken();
  const body = pushToken ? JSON.stringify({ pushToken }) : undefined;
  // Not awaited, so that signing out works without a signal. The token then stays until it expires.
  sendJson(getApiUrl("/api/auth/sign-out"), "POST", body).catch(() => undefined);
  resetLocation();
  await endSession("signedOut");
}
