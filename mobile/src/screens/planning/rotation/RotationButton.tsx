import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../../core/navigation/hooks";
import { useIsWide } from "../../../theme";
import { Button } from "../../../ui/Button";
import { RoundButton } from "../../../ui/RoundButton";

export function RotationButton({ vesselId }: { vesselId?: string }): ReactElement {
  const { t } = useTranslation("rotations");
  const navigation = useAppNavigation();
  const buttonProps = {
    icon: Repeat,
    label: t("action"),
    onPress: () => navigation.navigate("RotationForm", { vesselId }),
  };
  return useIsWide() ? (
    <Button variant="secondary" compact {...buttonProps} />
  ) : (
    <RoundButton {...buttonProps} />
  );
}
