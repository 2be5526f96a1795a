import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EURO, useExpenseSummary, useOutstandingTotals } from "../../core/api/expenses";
import { type Money, formatTotals } from "../../core/format/money";
import { useCurrentUser } from "../../core/session/session";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";
import { SummaryCard } from "../../ui/SummaryCard";

function formatTotalsOrZero(totals: readonly Money[]): string {
  return formatTotals(totals.length > 0 ? totals : [{ amount: "0", currency: EURO }]);
}

export function OwnTotalsCard(): ReactElement | null {
  const { t } = useTranslation("expenses");
  const summary = useExpenseSummary({ userId: useCurrentUser().id }).data;
  const outstandingTotals = useOutstandingTotals();
  if (!summary || !outstandingTotals) return null;

  return (
    <SummaryCard label={t("own.outstanding")} headline={formatTotalsOrZero(outstandingTotals)}>
      <Divider />
      <Figures
        items={[
          { label: t("status.submitted"), value: String(summary.submitted.count) },
          { label: t("status.approved"), value: String(summary.approved.count) },
          { label: t("own.recentlyPaid"), value: formatTotalsOrZero(summary.paid.totals) },
        ]}
      />
    </SummaryCard>
  );
}
