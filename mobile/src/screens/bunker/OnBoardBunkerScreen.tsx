import Fuel from "lucide-react-native/icons/fuel";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBunkerStatus } from "../../core/api/bunker";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { BunkerOverview } from "./BunkerOverview";

export function OnBoardBunkerScreen(): ReactElement {
  const { t } = useTranslation("bunker");
  const navigation = useAppNavigation();
  const { vesselId } = useRouteParams<"OnBoardBunker">();
  const { data: status } = useBunkerStatus(vesselId);
  const enterAction = {
    icon: Fuel,
    label: t("enterLevel"),
    onPress: () => navigation.navigate("QuickBunker", { vesselId }),
  };
  return (
    <ScreenFrame
      title={t("title")}
      subtitle={status?.vesselName}
      onBack={() => navigation.goBack()}
      mainAction={status ? enterAction : undefined}
    >
      <BunkerOverview vesselId={vesselId} />
    </ScreenFrame>
  );
}
