import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SpreadsheetsCard } from "../components/SpreadsheetsCard";
import { useDashboard } from "../core/api/dashboard";
import { useOpenTab } from "../core/navigation/hooks";
import type { TabName } from "../core/navigation/params";
import { useCurrentUser } from "../core/session/session";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { OFFICE_PHONE_TABS } from "./tabs";
import { type MenuItem, useMenu } from "./useMenu";

/** Lists the office's tabs that do not fit in a phone's tab bar. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation("navigation");
  const { name, company } = useCurrentUser();
  const { roleItems, sailingItems } = useMenu();

  return (
    <Screen title={t("tabs.More")} subtitle={`${name} · ${company.name}`} narrow>
      <MenuCard items={roleItems.filter((item) => !OFFICE_PHONE_TABS.includes(item.name))} />
      <SpreadsheetsCard />
      {sailingItems.length > 0 && <MenuCard title={t("sailing")} items={sailingItems} />}
    </Screen>
  );
}

/** What is overdue behind each tab, since More hides these tabs from view. */
function useOverdueWarnings(): Partial<Record<TabName, string>> {
  const { t } = useTranslation(["bunker", "tasks"]);
  const { vessels = [], overdueTaskCount = 0 } = useDashboard().data ?? {};
  const overdueReadingCount = vessels.filter((vessel) => vessel.isBunkerOverdue).length;
  return {
    FleetBunker:
      overdueReadingCount > 0 ? t("fleet.overdue", { count: overdueReadingCount }) : undefined,
    FleetTasks:
      overdueTaskCount > 0 ? t("tasks:overdueCount", { count: overdueTaskCount }) : undefined,
  };
}

function MenuCard({ title, items }: { title?: string; items: MenuItem[] }): ReactElement {
  const openTab = useOpenTab();
  const warnings = useOverdueWarnings();
  return (
    <Card>
      {title ? (
        <Text variant="label" color="secondary">
          {title}
        </Text>
      ) : null}
      <RowGroup>
        {items.map(({ name, label, icon }) => (
          <ListRow
            key={name}
            title={label}
            subtitle={warnings[name]}
            subtitleColor="danger"
            leading={<IconTile icon={icon} />}
            onPress={() => openTab(name)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
