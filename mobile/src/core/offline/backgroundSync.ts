import { showMissedPushes } from "../notifications/push";
import { restoreSession } from "../session/lifecycle";
import { flushOutbox } from "./outboxSender";

/** The work that the system may run while the app is closed. */
export async function syncInBackground(): Promise<void> {
  await restoreSession();
  await Promise.all([flushOutbox(), showMissedPushes()]);
}
