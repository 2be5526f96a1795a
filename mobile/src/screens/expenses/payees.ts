import type { Expense } from "../../core/api/expenses";
import { groupBy } from "../../core/groupBy";

/** A person with their approved claims. */
export interface Payee {
  id: string;
  name: string;
  expenses: Expense[];
}

/** The rows of the month-end list: each person, by name, followed by their claims. */
export function groupByPayee(expenses: readonly Expense[]): (Payee | Expense)[] {
  return [...groupBy(expenses, ({ userId }) => userId)]
    .map(([id, group]) => ({ id, name: group[0].userName, expenses: group }))
    .sort((first, second) => first.name.localeCompare(second.name))
    .flatMap((payee) => [payee, ...payee.expenses]);
}

export function isPayee(row: Payee | Expense): row is Payee {
  return "expenses" in row;
}
