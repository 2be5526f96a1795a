import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";

import type { TabName } from "../core/navigation/params";
import { useCurrentUser } from "../core/session/session";
import { getAvailableRoutes } from "./availableRoutes";
import { CREW_TABS, OFFICE_PHONE_TABS, OFFICE_TABS, SAILING_TABS, TABS } from "./tabs";

export interface MenuItem {
  name: TabName;
  label: string;
  icon: LucideIcon;
  useBadgeCount: () => number;
}

interface Menu {
  /** Every tab of the user's role. */
  roleItems: MenuItem[];
  /** The crew's tabs, for an office user who sails. */
  sailingItems: MenuItem[];
  bottomItems: MenuItem[];
}

export function useMenu(): Menu {
  const { t } = useTranslation("navigation");
  const { role, hasAssignments } = useCurrentUser();
  const { tabs } = getAvailableRoutes(role);
  const isOffice = role === "office";

  function toItems(names: TabName[]): MenuItem[] {
    return names.flatMap((name) => {
      const route = tabs.find((tab) => tab.name === name);
      if (!route && name !== "More") return [];

      // The office has a tab named Expenses already.
      const label = isOffice && name === "MyExpenses" ? t("ownExpenses") : t(`tabs.${name}`);
      return {
        name,
        label,
        icon: TABS[name].icon,
        useBadgeCount: route?.useBadgeCount ?? (() => 0),
      };
    });
  }

  return {
    roleItems: toItems(isOffice ? OFFICE_TABS : CREW_TABS),
    sailingItems: toItems(isOffice && hasAssignments ? SAILING_TABS : []),
    bottomItems: toItems(isOffice ? [...OFFICE_PHONE_TABS, "More"] : CREW_TABS),
  };
}
