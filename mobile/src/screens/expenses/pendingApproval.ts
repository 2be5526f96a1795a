/** Defers an approval while Undo is offered. It lives outside React, so it outlasts the screen. */
import { focusManager } from "@tanstack/react-query";

import { removePendingApproval, setPendingApproval } from "../../core/api/approvalStore";
import { getErrorMessage } from "../../core/api/errors";
import { type Expense, approveExpenses } from "../../core/api/expenses";
import { i18n } from "../../core/i18n/i18n";
import { registerSignOutTask } from "../../core/session/lifecycle";
import { confirmBeforeUnload } from "../../platform/browserPage";
import { playHaptic } from "../../platform/haptics";
import { showToast } from "../../ui/Toast";

export const UNDO_DELAY_MS = 5000;
const DOUBLE_TAP_MS = 400;

/** Sends the approval that Undo is offered for, if there is one. */
let sendDeferredApproval: (() => Promise<void>) | undefined;
let deferredAt = 0;

export function approveWithUndo(expenses: readonly Expense[]): void {
  // The next claim's button moves under the finger, so a double tap would approve that one too.
  if (sendDeferredApproval && Date.now() - deferredAt < DOUBLE_TAP_MS) return;
  // The new toast replaces the previous one, and with it the previous Undo.
  void sendDeferredApproval?.();

  const approvedMessage = i18n.t("expenses:actions.approved", { count: expenses.length });
  let request: Promise<void> | undefined;
  const unregisterSignOutTask = registerSignOutTask(() => {
    // Replaces the toast with Undo, which would stay on the sign-in screen.
    showToast({ message: approvedMessage });
    return sendApproval();
  });
  const stopConfirmingUnload = confirmBeforeUnload();
  const timer = setTimeout(sendApproval, UNDO_DELAY_MS);
  // A phone suspends timers in the background, and may then end the app.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) void sendApproval();
  });

  function cancelTriggers(): void {
    sendDeferredApproval = undefined;
    clearTimeout(timer);
    unsubscribeFromFocus();
  }

  function clearPendingState(): void {
    stopConfirmingUnload();
    unregisterSignOutTask();
    removePendingApproval(expenses);
  }

  /** Sends the approval once. A later call awaits the same request. */
  function sendApproval(): Promise<void> {
    request ??= requestApproval();
    return request;
  }

  async function requestApproval(): Promise<void> {
    cancelTriggers();
    setPendingApproval({ expenses, sentAt: Date.now() });
    await approveExpenses(expenses).catch((error: unknown) => {
      playHaptic("error");
      const message = i18n.t("expenses:actions.notApproved", { cause: getErrorMessage(error) });
      showToast({ message, tone: "danger" });
    });
    clearPendingState();
  }

  function undoApproval(): void {
    if (sendDeferredApproval !== sendApproval) {
      showToast({ message: i18n.t("expenses:actions.undoExpired"), tone: "danger" });
      return;
    }
    cancelTriggers();
    clearPendingState();
  }

  sendDeferredApproval = sendApproval;
  deferredAt = Date.now();
  setPendingApproval({ expenses });
  playHaptic("success");
  showToast({
    message: approvedMessage,
    action: { label: i18n.t("expenses:actions.undo"), onPress: undoApproval },
    durationMs: UNDO_DELAY_MS,
  });
}
