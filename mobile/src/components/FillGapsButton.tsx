import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../core/navigation/hooks";
import { Button } from "../ui/Button";
import { RoundButton } from "../ui/RoundButton";

interface FillGapsButtonProps {
  /** The whole fleet by default. */
  vesselId?: string;
  variant?: "secondary" | "contrast";
  hidesLabel?: boolean;
}

export function FillGapsButton({
  vesselId,
  variant = "secondary",
  hidesLabel,
}: FillGapsButtonProps): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  const buttonProps = {
    icon: WandSparkles,
    label: t("title"),
    variant,
    onPress: () => navigation.navigate("FillGaps", { vesselId }),
  };
  return hidesLabel ? <RoundButton {...buttonProps} /> : <Button compact {...buttonProps} />;
}
