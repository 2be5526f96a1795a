import { EURO, type Expense } from "../../core/api/expenses";
import { formatDate } from "../../core/format/dates";
import { type Money, formatTotals, sumByCurrency } from "../../core/format/money";
import { i18n } from "../../core/i18n/i18n";

/** "Travel · 9 Jan" */
export function describePurchase(claim: Pick<Expense, "category" | "spentOn">): string {
  return `${i18n.t(`expenses:category.${claim.category}`)} · ${formatDate(claim.spentOn)}`;
}

/** A claim's title and subtitle where the submitter is known: its note, or else its category. */
export function describeContent(claim: Pick<Expense, "category" | "spentOn" | "note">): {
  title: string;
  subtitle: string;
} {
  if (claim.note) return { title: claim.note, subtitle: describePurchase(claim) };
  return {
    title: i18n.t(`expenses:category.${claim.category}`),
    subtitle: formatDate(claim.spentOn),
  };
}

/** What the office pays: the recorded euro amount, or else the amount claimed. */
export function getPayout({ amount, currency, reimbursedEur }: Expense): Money {
  return reimbursedEur ? { amount: reimbursedEur, currency: EURO } : { amount, currency };
}

export function formatPayouts(expenses: readonly Expense[]): string {
  const totals = sumByCurrency(expenses.map(getPayout));
  return formatTotals([
    ...totals.filter(({ currency }) => currency === EURO),
    ...totals.filter(({ currency }) => currency !== EURO),
  ]);
}

/** "Andrei Popescu · €42.50", or "3 claims · €218.40" for several people. */
export function describeClaims(expenses: readonly Expense[]): string {
  const isOnePerson = expenses.every(({ userId }) => userId === expenses[0]?.userId);
  const subject = isOnePerson
    ? expenses[0]?.userName
    : i18n.t("expenses:claimCount", { count: expenses.length });
  return `${subject} · ${formatPayouts(expenses)}`;
}

/** "Approved by Eva Bakker · 10 Jan". A submitted claim has no such step. */
export function describeLastStep(expense: Expense): string | undefined {
  const name = expense.paidByName ?? expense.decidedByName;
  const time = expense.paidAt ?? expense.decidedAt;
  if (expense.status === "submitted" || !name || !time) return undefined;
  return `${i18n.t(`expenses:detail.${expense.status}By`, { name })} · ${formatDate(time)}`;
}
