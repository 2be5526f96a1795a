import { useState } from "react";

import type { Expense } from "../../core/api/expenses";
import { useIsWide } from "../../theme";

export interface ClaimSelection {
  /** Checkboxes are shown: always on a computer, and on request on a phone. */
  isActive: boolean;
  expenses: Expense[];
  isComplete: boolean;
  includes: (expense: Expense) => boolean;
  toggle: (expense: Expense) => void;
  toggleAll: () => void;
  start: () => void;
  clear: () => void;
}

/** A selection among `candidates`. A claim that leaves the list also leaves the selection. */
export function useClaimSelection(candidates: readonly Expense[]): ClaimSelection {
  const isWide = useIsWide();
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const includes = ({ id }: Expense): boolean => ids?.has(id) ?? false;
  const expenses = candidates.filter(includes);
  const isComplete = expenses.length === candidates.length;

  function toggleClaim({ id }: Expense): void {
    const nextIds = new Set(ids);
    if (!nextIds.delete(id)) nextIds.add(id);
    setIds(nextIds);
  }

  return {
    isActive: candidates.length > 0 && (isWide || ids !== undefined),
    expenses,
    isComplete,
    includes,
    toggle: toggleClaim,
    toggleAll: () => setIds(new Set(isComplete ? [] : candidates.map(({ id }) => id))),
    start: () => setIds(new Set()),
    clear: () => setIds(undefined),
  };
}
