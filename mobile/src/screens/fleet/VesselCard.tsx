import ReceiptText from "lucide-react-native/icons/receipt-text";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DashboardVessel } from "../../core/api/dashboard";
import { spacing } from "../../theme";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { IconLabel } from "../../ui/IconLabel";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { CrewCount, type Horizon, LastBunker, VesselCoverage, VesselIdentity } from "./vesselParts";

interface VesselCardProps {
  vessel: DashboardVessel;
  horizon: Horizon;
  onPress: () => void;
}

export function VesselCard({ vessel, horizon, onPress }: VesselCardProps): ReactElement {
  const { t } = useTranslation("fleet");
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column grow>
          <VesselIdentity vessel={vessel} />
        </Column>
        <Column align="flex-end">
          <CrewCount vessel={vessel} horizon={horizon} />
          <Text variant="caption" color="secondary">
            {t("onBoard")}
          </Text>
        </Column>
      </Row>
      <VesselCoverage vessel={vessel} horizon={horizon} />
      <Row gap="md" wrap style={{ rowGap: spacing.xs }}>
        <LastBunker vessel={vessel} />
        <IconLabel icon={Wrench} label={t("taskCount", { count: vessel.openTaskCount })} />
        <IconLabel
          icon={ReceiptText}
          label={t("claimCount", { count: vessel.pendingExpenseCount })}
        />
      </Row>
    </Card>
  );
}
