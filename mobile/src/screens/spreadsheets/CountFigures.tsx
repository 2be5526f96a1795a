import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImportCounts } from "../../core/api/spreadsheets";
import { formatNumber } from "../../core/format/numbers";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";

const ACTIONS = ["create", "update", "unchanged"] as const;

export function CountFigures({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation("spreadsheets");
  return (
    <>
      <Divider />
      <Figures
        items={ACTIONS.map((action) => ({
          label: t(`actions.${action}`),
          value: formatNumber(counts[action]),
        }))}
      />
    </>
  );
}
