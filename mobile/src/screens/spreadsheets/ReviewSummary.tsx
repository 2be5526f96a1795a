import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImportPreview } from "../../core/api/spreadsheets";
import { SummaryCard } from "../../ui/SummaryCard";
import { CountFigures } from "./CountFigures";

interface ReviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

function getState({ fields, rows, counts }: ImportPreview) {
  if (fields.some((field) => field.isMissing)) return "unmapped";
  if (rows.length === 0) return "empty";
  if (counts.error > 0) return "invalid";
  return counts.create + counts.update > 0 ? "ready" : "unchanged";
}

export function ReviewSummary({ fileName, preview }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const state = getState(preview);
  return (
    <SummaryCard
      label={fileName}
      headline={t(`states.${state}.headline`, { count: preview.counts.error })}
      caption={t(`states.${state}.caption`)}
      style={{ flexGrow: 1 }}
    >
      {preview.rows.length > 0 && <CountFigures counts={preview.counts} />}
    </SummaryCard>
  );
}
