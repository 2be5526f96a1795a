import Columns3 from "lucide-react-native/icons/columns-3";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImportPreview } from "../../core/api/spreadsheets";
import { formatList } from "../../core/format/text";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { Chip } from "../../ui/Chip";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";

interface MappingCardProps {
  preview: ImportPreview;
  onEdit: () => void;
}

export function MappingCard({ preview, onEdit }: MappingCardProps): ReactElement {
  const { t } = useTranslation(["spreadsheets", "common"]);
  const { fields, columns, sheetName } = preview;
  const mappedFields = fields.filter(({ name }) => columns.some((item) => item.fieldName === name));
  const missingLabels = fields.filter((field) => field.isMissing).map((field) => field.label);
  const ignoredHeaders = columns
    .filter(({ fieldName, sample }) => fieldName === null && sample)
    .map(({ header, letter }) => header || letter);

  return (
    <Card style={{ flexGrow: 1 }}>
      <CardHeader
        icon={Columns3}
        title={t("mapping.title")}
        subtitle={sheetName ? t("mapping.sheetName", { sheetName }) : undefined}
        trailing={
          <TextLink label={t("common:edit")} aria-label={t("mapping.edit")} onPress={onEdit} />
        }
      />
      {mappedFields.length > 0 && (
        <Row wrap gap="xs">
          {mappedFields.map(({ name, label }) => (
            <Chip key={name} tone="info" label={label} />
          ))}
        </Row>
      )}
      {ignoredHeaders.length > 0 && (
        <Text variant="caption" color="secondary">
          {t("mapping.ignored", { headers: formatList(ignoredHeaders) })}
        </Text>
      )}
      {missingLabels.length > 0 && (
        <Notice
          tone="warning"
          title={t("mapping.missing", { labels: formatList(missingLabels) })}
          action={{ label: t("mapping.choose"), onPress: onEdit }}
        />
      )}
    </Card>
  );
}
