import { getErrorMessage } from "../core/api/errors";
import { playHaptic } from "../platform/haptics";
import { showToast } from "../ui/Toast";

/** Reports a failed action that has no form to show its error. */
export function showErrorToast(error: unknown): void {
  playHaptic("error");
  showToast({ message: getErrorMessage(error), tone: "danger" });
}
