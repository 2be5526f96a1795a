import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Fuel from "lucide-react-native/icons/fuel";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ship from "lucide-react-native/icons/ship";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EXPORT_KINDS, IMPORT_KINDS } from "../../core/api/spreadsheets";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";
import { Panes } from "../../ui/Panes";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";

const ICONS = {
  vessels: Ship,
  people: Users,
  assignments: CalendarRange,
  expenses: ReceiptText,
  plan: CalendarRange,
  daysOnBoard: CalendarCheck,
  bunker: Fuel,
};

export function SpreadsheetsScreen(): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  return (
    <Screen title={t("title")} subtitle={t("subtitle")} onBack={() => navigation.goBack()}>
      <Panes
        primary={
          <Card>
            <CardHeader title={t("import.action")} subtitle={t("import.order")} />
            <RowGroup>
              {IMPORT_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  title={t(`kinds.${kind}.name`)}
                  subtitle={t(`kinds.${kind}.hint`)}
                  leading={<IconTile icon={ICONS[kind]} />}
                  onPress={() => navigation.navigate("Import", { kind })}
                />
              ))}
            </RowGroup>
          </Card>
        }
        secondary={
          <Card>
            <CardHeader title={t("export.action")} subtitle={t("export.hint")} />
            <RowGroup>
              {EXPORT_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  title={t(`kinds.${kind}.name`)}
                  subtitle={t(`kinds.${kind}.hint`)}
                  leading={<IconTile icon={ICONS[kind]} tone="success" />}
                  onPress={() => navigation.navigate("Export", { kind })}
                />
              ))}
            </RowGroup>
          </Card>
        }
      />
    </Screen>
  );
}
