import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../core/navigation/hooks";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

/** Opens Import and export. `isForSetup` words it for a new company. */
export function SpreadsheetsCard({ isForSetup }: { isForSetup?: boolean }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  return (
    <Card>
      <RowGroup>
        <ListRow
          title={t(isForSetup ? "setup.title" : "title")}
          subtitle={t(isForSetup ? "setup.hint" : "subtitle")}
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          onPress={() => navigation.navigate("Spreadsheets")}
        />
      </RowGroup>
    </Card>
  );
}
