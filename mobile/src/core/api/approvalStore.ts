/** Approvals of claims that are deferred for Undo or in flight, which counts must deduct. */
import { create } from "zustand";

import { type Expense, useExpenseSummary } from "./expenses";

interface PendingApproval {
  expenses: readonly Expense[];
  /** Undefined while Undo is offered. */
  sentAt?: number;
}

const useStore = create<{ approvals: PendingApproval[] }>(() => ({ approvals: [] }));

function listOtherApprovals(expenses: readonly Expense[]): PendingApproval[] {
  return useStore.getState().approvals.filter((approval) => approval.expenses !== expenses);
}

/** Adds `approval`, or replaces the one that has the same `expenses` array. */
export function setPendingApproval(approval: PendingApproval): void {
  useStore.setState({ approvals: [...listOtherApprovals(approval.expenses), approval] });
}

export function removePendingApproval(expenses: readonly Expense[]): void {
  useStore.setState({ approvals: listOtherApprovals(expenses) });
}

/** The claims whose approval is deferred or in flight. The server still lists them as submitted. */
export function usePendingApprovalIds(): string[] {
  return useStore().approvals.flatMap(({ expenses }) => expenses.map((expense) => expense.id));
}

/**
 * Returns a function that deducts the pending approvals, of all vessels or of `vesselId`, from a
 * `submittedCount` that was fetched at `fetchedAt`.
 */
export function useApprovalDeduction(
  fetchedAt: number,
): (submittedCount: number, vesselId?: string) => number {
  // A count that arrived after an approval was sent has deducted its claims already.
  const pendingExpenses = useStore()
    .approvals.filter(({ sentAt = Infinity }) => sentAt >= fetchedAt)
    .flatMap((approval) => approval.expenses);

  return (submittedCount, vesselId) => {
    const deductions = pendingExpenses.filter(
      (expense) => vesselId === undefined || expense.vesselId === vesselId,
    );
    return Math.max(submittedCount - deductions.length, 0);
  };
}

/** The number of submitted claims without a pending approval. */
export function useUndecidedExpenseCount(): number {
  const { data, dataUpdatedAt } = useExpenseSummary();
  const deductApprovals = useApprovalDeduction(dataUpdatedAt);
  return deductApprovals(data?.submitted.count ?? 0);
}
