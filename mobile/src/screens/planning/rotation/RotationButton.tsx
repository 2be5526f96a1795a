import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../../core/navigation/hooks";
import { HeaderButton } from "../../../ui/HeaderButton";

export function RotationButton({ vesselId }: { vesselId?: string }): ReactElement {
  const { t } = useTranslation("rotations");
  const navigation = useAppNavigation();
  return (
    <HeaderButton
      variant="secondary"
      icon={Repeat}
      label={t("action")}
      onPress={() => navigation.navigate("RotationForm", { vesselId })}
    />
  );
}
