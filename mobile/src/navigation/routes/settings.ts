import { CompanyFormScreen } from "../../screens/settings/CompanyFormScreen";
import { PhoneFormScreen } from "../../screens/settings/PhoneFormScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import type { RouteDefinition } from "../routeDefinition";

declare module "../../core/navigation/params" {
  interface StackParams {
    CompanyForm: undefined;
    PhoneForm: undefined;
  }
}

export const settingsRoutes: RouteDefinition[] = [
  { kind: "tab", name: "Settings", component: SettingsScreen },
  {
    kind: "form",
    name: "CompanyForm",
    path: "settings/company",
    component: CompanyFormScreen,
    audience: "office",
  },
  {
    kind: "form",
    name: "PhoneForm",
    path: "settings/phone",
    component: PhoneFormScreen,
    audience: "everyone",
  },
];
