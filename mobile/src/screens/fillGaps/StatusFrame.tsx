import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../core/navigation/hooks";
import { Screen } from "../../ui/Screen";

/** The screen around every state that has no proposals to review. */
export function StatusFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation("fillGaps");
  const navigation = useAppNavigation();
  return (
    <Screen title={t("title")} onBack={() => navigation.goBack()}>
      {children}
    </Screen>
  );
}
