import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Dashboard, DashboardVessel } from "../../core/api/dashboard";
import { useOpenTab } from "../../core/navigation/hooks";
import { Notice } from "../../ui/Notice";
import { FleetSummary } from "./FleetSummary";
import { SetupGuide } from "./SetupGuide";

interface FleetOverviewProps {
  dashboard: Dashboard;
  mostUrgentVessel: DashboardVessel | undefined;
}

/** Everything above the list of vessels. */
export function FleetOverview({ dashboard, mostUrgentVessel }: FleetOverviewProps): ReactElement {
  const { t } = useTranslation("fleet");
  const openTab = useOpenTab();
  const isSetUp = dashboard.vessels.length > 0 && dashboard.hasAssignments;
  return (
    <>
      {isSetUp ? (
        <FleetSummary dashboard={dashboard} mostUrgentVessel={mostUrgentVessel} />
      ) : (
        <SetupGuide dashboard={dashboard} />
      )}
      {dashboard.absenceRequestCount > 0 && (
        <Notice
          icon={CalendarClock}
          title={t("leaveRequests", { count: dashboard.absenceRequestCount })}
          action={{ label: t("review"), onPress: () => openTab("People") }}
        />
      )}
    </>
  );
}
