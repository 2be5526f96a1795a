import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../core/navigation/hooks";
import type { StackParamList } from "../core/navigation/params";
import { useIsWide } from "../theme";
import { Button } from "../ui/Button";
import { RoundButton } from "../ui/RoundButton";

export function ExportButton(params: StackParamList["Export"]): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const buttonProps = {
    icon: Download,
    label: t("export.action"),
    onPress: () => navigation.navigate("Export", params),
  };
  return isWide ? (
    <Button compact variant="secondary" {...buttonProps} />
  ) : (
    <RoundButton {...buttonProps} />
  );
}
