import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { BunkerStatus } from "../../core/api/bunker";
import { formatDate } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { sizes, useIsWide } from "../../theme";
import { Figures } from "../../ui/Figures";
import { SummaryCard } from "../../ui/SummaryCard";

export function FleetBunkerSummary({ statuses }: { statuses: BunkerStatus[] }): ReactElement {
  const { t } = useTranslation("bunker");
  const isWide = useIsWide();
  const overdueCount = statuses.filter((status) => status.isOverdue).length;
  const [firstEmpty] = statuses
    .flatMap(({ vesselName, emptyAt }) => (emptyAt ? [{ vesselName, emptyAt }] : []))
    .sort((first, second) => Date.parse(first.emptyAt) - Date.parse(second.emptyAt));

  function getHeadline(): string {
    if (overdueCount > 0) return t("fleet.overdue", { count: overdueCount });
    const hasReadings = statuses.some((status) => status.lastBunkerAt !== null);
    return t(hasReadings ? "fleet.upToDate" : "overview.emptyTitle");
  }

  function formatTotal(field: "levelLitres" | "averageLitresPerDay"): string {
    return formatLitres(statuses.reduce((total, status) => total + (status[field] ?? 0), 0));
  }

  const totals = (
    <Figures
      items={[
        { label: t("fleet.totalLevel"), value: formatTotal("levelLitres") },
        { label: t("perDay"), value: formatTotal("averageLitresPerDay") },
      ]}
    />
  );
  return (
    <SummaryCard
      action={isWide && <View style={styles.wideTotals}>{totals}</View>}
      label={t("fleet.label")}
      headline={getHeadline()}
      caption={
        firstEmpty &&
        t("fleet.firstEmpty", {
          vessel: firstEmpty.vesselName,
          day: formatDate(firstEmpty.emptyAt),
        })
      }
    >
      {!isWide && totals}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ wideTotals: { width: sizes.searchWidth } });
