import type { Expense, ExpenseSummary } from "../src/core/api/expenses";

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: "expense-1",
    companyId: "company-1",
    createdAt: "2027-01-09T12:00:00Z",
    updatedAt: "2027-01-09T12:00:00Z",
    userId: "andrei",
    userName: "Andrei Popescu",
    vesselId: null,
    vesselName: null,
    amount: "42.50",
    currency: "EUR",
    reimbursedEur: null,
    spentOn: "2027-01-09",
    category: "travel",
    note: "Train to Nijmegen",
    receiptUrl: "/api/expenses/expense-1/receipt",
    receiptIsPdf: false,
    status: "submitted",
    statusChangedAt: "2027-01-09T12:00:00Z",
    rejectReason: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    paidByName: null,
    paidAt: null,
    duplicateId: null,
    ...overrides,
  };
}

export function buildExpenseSummary(overrides: Partial<ExpenseSummary> = {}): ExpenseSummary {
  const empty = { count: 0, totals: [] };
  return { submitted: empty, approved: empty, paid: empty, rejected: empty, ...overrides };
}
