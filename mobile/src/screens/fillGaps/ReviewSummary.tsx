import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CoverageComparison, GapFill, Proposal } from "../../core/api/gapFills";
import { formatNumber } from "../../core/format/numbers";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";
import { SummaryCard } from "../../ui/SummaryCard";

interface ReviewSummaryProps {
  gapFill: GapFill;
  comparison: CoverageComparison;
  selected: readonly Proposal[];
}

export function ReviewSummary({ gapFill, comparison, selected }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation(["fillGaps", "fleet"]);
  const { dayCount, warningDaysBefore, warningDaysAfter } = comparison;
  const label = t("fleet:nextDays", { count: dayCount });
  const total = gapFill.proposals.length;

  if (total === 0) {
    return (
      <SummaryCard label={label} headline={t("summary.nobody")} caption={t("summary.nobodyHint")} />
    );
  }
  return (
    <SummaryCard
      label={label}
      headline={
        warningDaysAfter === 0
          ? t("summary.allFilled")
          : t("summary.daysLeft", { count: warningDaysAfter })
      }
      caption={
        selected.length < total
          ? t("summary.selection", { count: selected.length, total })
          : t(gapFill.isOptimal ? "summary.optimal" : "summary.bestFound")
      }
    >
      <Divider />
      <Figures
        items={[
          { label: t("summary.shortNow"), value: t("summary.days", { count: warningDaysBefore }) },
          {
            label: t("summary.shortAfter"),
            value: t("summary.days", { count: warningDaysAfter }),
            color: warningDaysAfter === 0 ? "success" : "danger",
          },
          {
            label: t("summary.people"),
            value: formatNumber(new Set(selected.map(({ userId }) => userId)).size),
          },
        ]}
      />
    </SummaryCard>
  );
}
