import { useState } from "react";

import type { Expense } from "../../core/api/expenses";

/**
 * The claim shown beside the list. It stays the same when others arrive, so a decision never hits
 * a claim that the user has not seen. When it leaves the list, the next one follows.
 */
export function useCurrentClaim(
  expenses: readonly Expense[],
  listKey: string,
): [Expense | undefined, (expense: Expense) => void] {
  const [position, setPosition] = useState({ listKey, id: "", index: 0 });
  const fallbackIndex = position.listKey === listKey ? position.index : 0;
  const current =
    expenses.find(({ id }) => id === position.id) ?? expenses[fallbackIndex] ?? expenses.at(-1);

  function showClaim(expense: Expense): void {
    setPosition({ listKey, id: expense.id, index: expenses.indexOf(expense) });
  }

  if (current && (current.id !== position.id || expenses[position.index] !== current)) {
    showClaim(current);
  }
  return [current, showClaim];
}
