import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../core/offline/connectivity";
import { Notice } from "../../ui/Notice";

/** The banner of a form that saves to the outbox. */
export function OfflineEntryNotice(): ReactElement | null {
  const { t } = useTranslation("outbox");
  return useIsOnline() ? null : <Notice tone="warning" icon={CloudOff} title={t("offlineEntry")} />;
}
