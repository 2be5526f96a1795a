import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VesselFrame } from "../../components/VesselFrame";
import { useAppNavigation } from "../../core/navigation/hooks";
import { BunkerOverview } from "./BunkerOverview";

export function VesselBunkerTab({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation("bunker");
  const navigation = useAppNavigation();
  return (
    <VesselFrame
      vesselId={vesselId}
      tab="bunker"
      mainAction={{
        label: t("enterLevel"),
        onPress: () => navigation.navigate("QuickBunker", { vesselId }),
      }}
    >
      <BunkerOverview vesselId={vesselId} />
    </VesselFrame>
  );
}
