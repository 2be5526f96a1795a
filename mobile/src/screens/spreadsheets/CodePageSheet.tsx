import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import type { CodePageQuestion } from "./useImport";

/** Asks for the code page of a CSV file by showing one of its values in each. */
export function CodePageSheet({ ambiguity, onChoose, onClose }: CodePageQuestion): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return (
    <Sheet isOpen title={t("codePage.title")} onClose={onClose}>
      <Text>{t("codePage.cause", { rowNumber: ambiguity.rowNumber })}</Text>
      {ambiguity.spellings.map(({ codePage, text }) => (
        <ListRow
          key={codePage}
          title={text}
          subtitle={t(`codePage.names.${codePage}`)}
          onPress={() => onChoose(codePage)}
        />
      ))}
      <Text variant="caption" color="secondary">
        {t("codePage.neither")}
      </Text>
    </Sheet>
  );
}
