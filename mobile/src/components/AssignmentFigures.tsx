import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { countPeriodDays, formatPeriod, type Period } from "../core/format/periods";
import { Figures } from "../ui/Figures";

export function AssignmentFigures({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation("planning");
  const dayCount = countPeriodDays(period);
  return (
    <Figures
      items={[
        { label: t("fields.dates"), value: formatPeriod(period) },
        { label: t("detail.duration"), value: t("detail.dayCount", { count: dayCount }) },
      ]}
    />
  );
}
