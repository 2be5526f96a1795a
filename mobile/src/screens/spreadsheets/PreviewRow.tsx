import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorItemMessage } from "../../core/api/errors";
import type { ImportRow } from "../../core/api/spreadsheets";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { Panel } from "../../ui/Panel";
import { Row } from "../../ui/Row";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";

interface RowProps {
  row: ImportRow;
}

const ACTION_TONES = {
  create: "success",
  update: "info",
  unchanged: "neutral",
  error: "danger",
} as const;

export function PreviewRowCard({ row }: RowProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return (
    <Card gap="sm">
      <Row justify="space-between" align="flex-start">
        <Column grow gap="xxs">
          <Text variant="label" color="secondary">
            {t("review.row", { number: row.number })}
          </Text>
          {row.title ? <Text variant="bodyStrong">{row.title}</Text> : null}
        </Column>
        <ActionChip row={row} />
      </Row>
      {row.details.length > 0 && <Details row={row} />}
      {row.errors.length + row.changes.length > 0 && (
        <Panel>
          <Remarks row={row} />
        </Panel>
      )}
    </Card>
  );
}

export function usePreviewTable(): TableDefinition<ImportRow> {
  const { t } = useTranslation("spreadsheets");
  return {
    columns: [
      {
        title: t("table.row"),
        renderCell: (row) => (
          <Text color="secondary" tabular>
            {row.number}
          </Text>
        ),
      },
      {
        title: t("table.name"),
        flex: 4,
        renderCell: (row) => <Text variant="bodyStrong">{row.title}</Text>,
      },
      { title: t("table.details"), flex: 7, renderCell: (row) => <Details row={row} /> },
      {
        title: t("table.outcome"),
        flex: 7,
        renderCell: (row) => (
          <Column gap="xs" align="flex-start">
            <ActionChip row={row} />
            <Remarks row={row} />
          </Column>
        ),
      },
    ],
  };
}

function ActionChip({ row: { action } }: RowProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return <Chip tone={ACTION_TONES[action]} label={t(`actions.${action}`)} />;
}

function Details({ row }: RowProps): ReactElement {
  return (
    <Text variant="caption" color="secondary">
      {row.details.join("\n")}
    </Text>
  );
}

/** The changes of an update, or the column and cause of each error. */
function Remarks({ row }: RowProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return (
    <>
      {row.changes.map(({ label, before, after }) => (
        <Text key={label} variant="caption">
          {label}: {before || t("review.emptyValue")} → {after}
        </Text>
      ))}
      {row.errors.map(({ code, columnLetter, header, value, choices, ...error }, index) => (
        <Column key={index} gap="xxs">
          <Text variant="caption" color="secondary">
            {columnLetter ? t("review.column", { columnLetter, header }) : header}
            {value ? `: ${value}` : ""}
          </Text>
          <Text variant="caption" color="danger">
            {getErrorItemMessage({
              code,
              attr: header,
              meta: {
                ...error.conflict,
                otherRowNumber: error.otherRowNumber,
                choices: choices.join(", "),
              },
            })}
          </Text>
        </Column>
      ))}
    </>
  );
}
