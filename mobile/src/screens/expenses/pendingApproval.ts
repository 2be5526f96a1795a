/** Defers an approval while Undo is offered. It lives outside React, so it outlasts the screen. */
import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";

import { getErrorMessage } from "../../core/api/errors";
import { type Expense, approveExpenses, useExpenseSummary } from "../../core/api/expenses";
import { i18n } from "../../core/i18n/i18n";
import { confirmBeforeUnload } from "../../platform/browserPage";
import { playHaptic } from "../../platform/haptics";
import { showToast } from "../../ui/Toast";

export const UNDO_DELAY_MS = 5000;
const DOUBLE_TAP_MS = 400;

interface PendingApproval {
  ids: string[];
  /** Undefined while Undo is offered. */
  sentAt?: number;
}

const useStore = create<{ approvals: PendingApproval[] }>(() => ({ approvals: [] }));

/** Sends the approval that Undo is offered for, if there is one. */
let sendDeferredApproval: (() => Promise<void>) | undefined;
let deferredAt = 0;

/** The claims whose approval is deferred or in flight. The server still lists them as submitted. */
export function usePendingApprovalIds(): string[] {
  return useStore().approvals.flatMap((approval) => approval.ids);
}

/** The number of submitted claims without a held or unanswered approval. */
export function useUndecidedExpenseCount(): number {
  const { data, dataUpdatedAt } = useExpenseSummary();
  // A summary that arrived after an approval was sent has deducted its claims already.
  const pendingCount = useStore()
    .approvals.filter(({ sentAt = Infinity }) => sentAt >= dataUpdatedAt)
    .flatMap((approval) => approval.ids).length;
  return Math.max((data?.submitted.count ?? 0) - pendingCount, 0);
}

/** Replaces the entry of `ids` with `approval`, or removes it without one. */
function setPendingApproval(ids: string[], approval?: PendingApproval): void {
  const others = useStore.getState().approvals.filter((other) => other.ids !== ids);
  useStore.setState({ approvals: approval ? [...others, approval] : others });
}

export function approveWithUndo(expenses: readonly Expense[]): void {
  // The next claim's button moves under the finger, so a double tap would approve that one too.
  if (sendDeferredApproval && Date.now() - deferredAt < DOUBLE_TAP_MS) return;
  // The new toast replaces the previous one, and with it the previous Undo.
  void sendDeferredApproval?.();

  const ids = expenses.map((expense) => expense.id);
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
    setPendingApproval(ids);
  }

  async function sendApproval(): Promise<void> {
    cancelTriggers();
    setPendingApproval(ids, { ids, sentAt: Date.now() });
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
  setPendingApproval(ids, { ids });
  playHaptic("success");
  showToast({
    message: i18n.t("expenses:actions.approved", { count: ids.length }),
    action: { label: i18n.t("expenses:actions.undo"), onPress: undoApproval },
    durationMs: UNDO_DELAY_MS,
  });
}
