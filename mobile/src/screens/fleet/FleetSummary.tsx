import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { findFirstShortage } from "../../components/coverage";
import { FillGapsButton } from "../../components/FillGapsButton";
import type { Dashboard, DashboardVessel } from "../../core/api/dashboard";
import { formatDateRange } from "../../core/format/dates";
import { formatNumber } from "../../core/format/numbers";
import { i18n } from "../../core/i18n/i18n";
import { useOpenTab } from "../../core/navigation/hooks";
import type { TabName } from "../../core/navigation/params";
import { type Tone, sizes, useIsWide } from "../../theme";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import { SummaryCard } from "../../ui/SummaryCard";
import { Text } from "../../ui/Text";

function describeFirstShortage(vessel: DashboardVessel | undefined): string | undefined {
  const shortage = vessel && findFirstShortage(vessel.coverage);
  if (!shortage) return undefined;
  return i18n.t(
    shortage.kind === "no_captain"
      ? "fleet:summary.firstNoCaptain"
      : "fleet:summary.firstUnderstaffed",
    {
      vessel: vessel.name,
      count: shortage.missingCount,
      dates: formatDateRange(shortage.startDate, shortage.endDate),
    },
  );
}

interface FleetSummaryProps {
  dashboard: Dashboard;
  mostUrgentVessel: DashboardVessel | undefined;
}

export function FleetSummary({ dashboard, mostUrgentVessel }: FleetSummaryProps): ReactElement {
  const { t } = useTranslation("fleet");
  const isWide = useIsWide();
  const count = dashboard.vesselsNeedingCrewCount;
  const heading = {
    label: t("nextDays", { count: dashboard.dayCount }),
    headline: count > 0 ? t("summary.needCrew", { count }) : t("summary.allCrewed"),
  };

  const fillGapsButton = count > 0 && <FillGapsButton variant="contrast" />;

  if (!isWide) {
    return (
      <SummaryCard {...heading}>
        <Divider />
        <Figures
          items={[
            { label: t("summary.onBoard"), value: formatNumber(dashboard.onBoardCount) },
            {
              label: t("summary.changes"),
              value: t("summary.thisWeek", { count: dashboard.crewChangeCount }),
            },
            { label: t("summary.toApprove"), value: formatNumber(dashboard.pendingExpenseCount) },
          ]}
        />
        {fillGapsButton}
      </SummaryCard>
    );
  }
  return (
    <Row gap="lg" align="stretch" wrap>
      <SummaryCard
        {...heading}
        caption={describeFirstShortage(mostUrgentVessel)}
        action={fillGapsButton}
        style={styles.summary}
      />
      <Row gap="lg" align="stretch" style={styles.counts}>
        <CountCard
          icon={ArrowRightLeft}
          tone="info"
          count={dashboard.crewChangeCount}
          label={t("summary.crewChanges")}
          tab="Planning"
        />
        <CountCard
          icon={ReceiptText}
          tone="warning"
          count={dashboard.pendingExpenseCount}
          label={t("summary.claimsToApprove")}
          tab="ExpenseInbox"
        />
        <CountCard
          icon={Wrench}
          tone="danger"
          count={dashboard.overdueTaskCount}
          label={t("summary.tasksOverdue")}
          tab="FleetTasks"
        />
      </Row>
    </Row>
  );
}

interface CountCardProps {
  icon: LucideIcon;
  tone: Tone;
  count: number;
  label: string;
  tab: TabName;
}

function CountCard({ icon, tone, count, label, tab }: CountCardProps): ReactElement {
  const openTab = useOpenTab();
  return (
    <Card grow gap="sm" padding="xl" onPress={() => openTab(tab)}>
      <IconTile icon={icon} tone={count > 0 ? tone : "neutral"} />
      <Column>
        <Text variant="title">{formatNumber(count)}</Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: sizes.minPaneWidth },
  counts: { flexGrow: 4, flexBasis: sizes.minPaneWidth },
});
