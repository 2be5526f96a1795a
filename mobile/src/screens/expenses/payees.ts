import type { Expense } from "../../core/api/expenses";

/** A person with their approved claims. */
export interface Payee {
  id: string;
  name: string;
  expenses: Expense[];
}

/** The rows of the month-end list: each person, by name, followed by their claims. */
export function groupByPayee(expenses: readonly Expense[]): (Payee | Expense)[] {
  const payees = new Map<string, Payee>();
  for (const expense of expenses) {
    const { userId: id, userName: name } = expense;
    const payee = payees.get(id) ?? { id, name, expenses: [] };
    payee.expenses.push(expense);
    payees.set(id, payee);
  }
  return [...payees.values()]
    .sort((first, second) => first.name.localeCompare(second.name))
    .flatMap((payee) => [payee, ...payee.expenses]);
}

export function isPayee(row: Payee | Expense): row is Payee {
  return "expenses" in row;
}
