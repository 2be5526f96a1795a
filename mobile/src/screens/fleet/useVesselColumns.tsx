import ReceiptText from "lucide-react-native/icons/receipt-text";
import Wrench from "lucide-react-native/icons/wrench";
import { useTranslation } from "react-i18next";

import type { DashboardVessel } from "../../core/api/dashboard";
import { formatNumber } from "../../core/format/numbers";
import { IconLabel } from "../../ui/IconLabel";
import type { TableDefinition } from "../../ui/Table";
import { CrewCount, type Horizon, LastBunker, VesselCoverage, VesselIdentity } from "./vesselParts";

export function useVesselColumns(horizon: Horizon): TableDefinition<DashboardVessel>["columns"] {
  const { t } = useTranslation("fleet");
  return [
    {
      title: t("columns.vessel"),
      flex: 3,
      renderCell: (vessel) => <VesselIdentity vessel={vessel} />,
    },
    {
      title: t("columns.crew"),
      renderCell: (vessel) => <CrewCount vessel={vessel} horizon={horizon} />,
    },
    {
      title: t("nextDays", { count: horizon.dayCount }),
      flex: 5.5,
      renderCell: (vessel) => <VesselCoverage vessel={vessel} horizon={horizon} />,
    },
    {
      title: t("columns.lastBunker"),
      flex: 1.7,
      renderCell: (vessel) => <LastBunker vessel={vessel} />,
    },
    {
      title: t("columns.tasks"),
      flex: 1.2,
      renderCell: (vessel) => (
        <IconLabel
          icon={Wrench}
          label={formatNumber(vessel.openTaskCount)}
          description={t("taskCount", { count: vessel.openTaskCount })}
        />
      ),
    },
    {
      title: t("columns.claims"),
      flex: 1.4,
      renderCell: (vessel) => (
        <IconLabel
          icon={ReceiptText}
          label={formatNumber(vessel.pendingExpenseCount)}
          description={t("claimCount", { count: vessel.pendingExpenseCount })}
        />
      ),
    },
  ];
}
