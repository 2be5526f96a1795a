import type { ExpenseStatus } from "../../core/api/expenses";
import type { ExportKind, ImportKind } from "../../core/api/spreadsheets";
import { ExportScreen } from "../../screens/spreadsheets/ExportScreen";
import { ImportScreen } from "../../screens/spreadsheets/ImportScreen";
import { SpreadsheetsScreen } from "../../screens/spreadsheets/SpreadsheetsScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    Spreadsheets: undefined;
    Import: { kind: ImportKind };
    Export: { kind: ExportKind; status?: ExpenseStatus };
  }
}

export const spreadsheetsRoutes: RouteDefinition[] = [
  {
    kind: "screen",
    name: "Spreadsheets",
    path: "spreadsheets",
    component: SpreadsheetsScreen,
    audience: "office",
  },
  {
    kind: "screen",
    name: "Import",
    path: "import/:kind",
    component: ImportScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "Export",
    path: "export/:kind",
    component: ExportScreen,
    audience: "office",
  },
];
