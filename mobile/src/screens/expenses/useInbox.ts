import { useTranslation } from "react-i18next";
import { z } from "zod";

import { usePendingApprovalIds } from "../../core/api/approvalStore";
import type { CursorList } from "../../core/api/cursorList";
import {
  type Expense,
  EXPENSE_STATUSES,
  type ExpenseFilter,
  type ExpenseStatus,
  useExpenseSummary,
  useInboxExpenses,
} from "../../core/api/expenses";
import { formatTotals, sumByCurrency, toCents } from "../../core/format/money";
import { joinFacts } from "../../core/format/text";
import { useUrlState } from "../../core/navigation/useUrlState";
import { getPayout } from "./claimText";

const viewSchema = z.object({
  status: z.enum(EXPENSE_STATUSES).catch("submitted"),
  userId: z.string().optional().catch(undefined),
  vesselId: z.string().optional().catch(undefined),
});

export type InboxView = z.infer<typeof viewSchema>;

interface Inbox {
  status: ExpenseStatus;
  filter: ExpenseFilter;
  changeView: (change: Partial<InboxView>) => void;
  query: CursorList<Expense>;
  expenses: Expense[];
  /** "4 to approve · €218.40 and CZK 640.00" */
  totalsText: string | undefined;
}

/** The claims and totals of the chosen status and filter, without those just approved. */
export function useInbox(): Inbox {
  const { t } = useTranslation("expenses");
  const [{ status, ...filter }, changeView] = useUrlState(viewSchema);
  const query = useInboxExpenses(status, filter);
  const summary = useExpenseSummary(filter).data?.[status];
  const pendingIds = usePendingApprovalIds();
  const isPending = ({ id }: Expense): boolean => status === "submitted" && pendingIds.includes(id);
  const loadedExpenses = query.data ?? [];

  function describeTotals({ count, totals }: NonNullable<typeof summary>): string {
    const deductions = loadedExpenses
      .filter(isPending)
      .map(getPayout)
      .map(({ amount, currency }) => ({ amount: `-${amount}`, currency }));
    const remainingTotals = sumByCurrency([...totals, ...deductions]).filter(
      ({ amount }) => toCents(amount) > 0,
    );
    const countText = t(`inbox.${status}`, { count: Math.max(count - deductions.length, 0) });
    return joinFacts(countText, formatTotals(remainingTotals));
  }

  return {
    status,
    filter,
    changeView,
    query,
    expenses: loadedExpenses.filter((expense) => !isPending(expense)),
    totalsText: summary && describeTotals(summary),
  };
}
