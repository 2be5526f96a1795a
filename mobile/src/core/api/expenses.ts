import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { type Money, sumByCurrency } from "../format/money";
import { useCurrentUser } from "../session/session";
import { type Schemas, api, unwrap } from "./client";
import {
  type CursorList,
  fetchAllPages,
  findListedRecord,
  MAX_PAGE_SIZE,
  useCursorList,
} from "./cursorList";
import { invalidateResources } from "./queryClient";

export type Expense = Schemas["Expense"];
export type ExpenseStatus = Expense["status"];
export type ExpenseSummary = Schemas["ExpenseSummary"];

export interface ExpenseFilter {
  userId?: string;
  vesselId?: string;
}

export const EURO = "EUR";
export const EXPENSE_STATUSES = ["submitted", "approved", "paid", "rejected"] as const;

const RESOURCE = "expenses";
const PAGE_SIZE = 20;
const MAX_BATCH_SIZE = 500;

type ExpensePage = Schemas["PaginatedExpenseList"];

function fetchExpenses(
  query: ExpenseFilter & { status?: ExpenseStatus; cursor?: string; pageSize: number },
): Promise<ExpensePage> {
  return unwrap(api.GET("/api/expenses", { params: { query } }));
}

/** The approved claims arrive as one page, because the office totals them by person. */
export function useInboxExpenses(
  status: ExpenseStatus,
  filter: ExpenseFilter,
): CursorList<Expense> {
  const fetchPage = (cursor: string | undefined, pageSize: number): Promise<ExpensePage> =>
    fetchExpenses({ ...filter, status, cursor, pageSize });
  return useCursorList({
    queryKey: [RESOURCE, "list", status, filter],
    fetchPage: async (cursor) =>
      status === "approved"
        ? { results: await fetchAllPages((next) => fetchPage(next, MAX_PAGE_SIZE)) }
        : fetchPage(cursor, PAGE_SIZE),
    meta: { dependsOn: ["users", "vessels"] },
  });
}

export function useOwnExpenses(): CursorList<Expense> {
  const userId = useCurrentUser().id;
  return useCursorList({
    queryKey: [RESOURCE, "list", "own"],
    fetchPage: (cursor) => fetchExpenses({ userId, cursor, pageSize: PAGE_SIZE }),
    meta: { persist: true },
  });
}

export function useExpenseSummary(filter: ExpenseFilter = {}): UseQueryResult<ExpenseSummary> {
  return useQuery({
    queryKey: [RESOURCE, "summary", filter],
    queryFn: () => unwrap(api.GET("/api/expenses/summary", { params: { query: filter } })),
    meta: { persist: true },
  });
}

/** What the signed-in user has claimed and not yet received, by currency. */
export function useOutstandingTotals(): Money[] | undefined {
  const { data } = useExpenseSummary({ userId: useCurrentUser().id });
  return data && sumByCurrency([...data.submitted.totals, ...data.approved.totals]);
}

/** Shows the claim from a loaded list at once, which also makes it readable offline. */
export function useExpense(id: string): UseQueryResult<Expense> {
  return useQuery({
    queryKey: [RESOURCE, id],
    queryFn: () => unwrap(api.GET("/api/expenses/{id}", { params: { path: { id } } })),
    placeholderData: () => findListedRecord<Expense>(RESOURCE, id),
  });
}

export function useDeleteExpense(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.DELETE("/api/expenses/{id}", { params: { path: { id } } }),
    meta: { invalidates: [RESOURCE] },
  });
}

export function useSetEuroAmount({
  id,
  updatedAt,
}: Expense): UseMutationResult<unknown, Error, string | null> {
  return useMutation({
    mutationFn: (reimbursedEur) =>
      api.PATCH("/api/expenses/{id}", {
        params: { path: { id } },
        body: { reimbursedEur, updatedAt },
      }),
    meta: { invalidates: [RESOURCE] },
  });
}

/** Resolves once the lists show the outcome. */
async function sendInBatches(
  expenses: readonly Expense[],
  sendBatch: (ids: string[]) => Promise<unknown>,
): Promise<void> {
  const ids = expenses.map((expense) => expense.id);
  try {
    for (let start = 0; start < ids.length; start += MAX_BATCH_SIZE) {
      await sendBatch(ids.slice(start, start + MAX_BATCH_SIZE));
    }
  } catch (error) {
    void invalidateResources([RESOURCE]);
    throw error;
  }
  await invalidateResources([RESOURCE]);
}

export function approveExpenses(expenses: readonly Expense[]): Promise<void> {
  return sendInBatches(expenses, (ids) =>
    api.POST("/api/expenses/batch-approve", { body: { ids } }),
  );
}

export function rejectExpenses(expenses: readonly Expense[], reason: string): Promise<void> {
  return sendInBatches(expenses, (ids) =>
    api.POST("/api/expenses/batch-reject", { body: { ids, reason } }),
  );
}

export function markExpensesPaid(expenses: readonly Expense[]): Promise<void> {
  return sendInBatches(expenses, (ids) =>
    api.POST("/api/expenses/batch-mark-paid", { body: { ids } }),
  );
}
