import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../core/navigation/hooks";
import type { StackParamList } from "../core/navigation/params";
import { HeaderButton } from "../ui/HeaderButton";

export function ExportButton(params: StackParamList["Export"]): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  return (
    <HeaderButton
      variant="secondary"
      icon={Download}
      label={t("export.action")}
      onPress={() => navigation.navigate("Export", params)}
    />
  );
}
