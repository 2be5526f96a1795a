import { useUndecidedExpenseCount } from "../../core/api/approvalStore";
import { ClaimDetailScreen } from "../../screens/expenses/ClaimDetailScreen";
import { ClaimFormScreen } from "../../screens/expenses/ClaimFormScreen";
import { ExpenseInboxScreen } from "../../screens/expenses/ExpenseInboxScreen";
import { MyExpensesScreen } from "../../screens/expenses/MyExpensesScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    ClaimForm: { outboxItemId?: string } | undefined;
    ClaimDetail: { expenseId: string };
  }
}

export const expensesRoutes: RouteDefinition[] = [
  {
    kind: "tab",
    name: "ExpenseInbox",
    component: ExpenseInboxScreen,
    useBadgeCount: useUndecidedExpenseCount,
  },
  {
    kind: "tab",
    name: "MyExpenses",
    component: MyExpensesScreen,
    notificationTargets: { expenses: () => undefined },
  },
  {
    kind: "form",
    name: "ClaimForm",
    path: "my-expenses/new",
    component: ClaimFormScreen,
    audience: "everyone",
  },
  {
    kind: "screen",
    name: "ClaimDetail",
    path: "expenses/:expenseId",
    component: ClaimDetailScreen,
    audience: "everyone",
    notificationTargets: { expense: (expenseId) => ({ expenseId }) },
  },
];
