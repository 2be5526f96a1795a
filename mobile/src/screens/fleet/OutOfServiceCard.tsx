import Anchor from "lucide-react-native/icons/anchor";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { useOutOfServicePeriods } from "../../core/api/outOfServicePeriods";
import { formatDateRange } from "../../core/format/dates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { ListRow } from "../../ui/ListRow";

export function OutOfServiceCard({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation("fleet");
  const navigation = useAppNavigation();
  return (
    <RecordsCard
      title={t("coverageKinds.out_of_service")}
      icon={Anchor}
      tone="neutral"
      query={useOutOfServicePeriods(vesselId)}
      emptyMessage={t("outOfService.explanation")}
      addAction={{
        label: t("outOfService.add"),
        onPress: () => navigation.navigate("OutOfServiceForm", { vesselId }),
      }}
      renderItem={({ id, startDate, endDate, note }) => (
        <ListRow
          key={id}
          title={formatDateRange(startDate, endDate)}
          subtitle={note}
          onPress={() => navigation.navigate("OutOfServiceForm", { vesselId, periodId: id })}
        />
      )}
    />
  );
}
