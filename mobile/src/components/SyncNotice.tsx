import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../core/navigation/hooks";
import { useIsOnline } from "../core/offline/connectivity";
import { useOutboxStore } from "../core/offline/outboxStore";
import { Notice } from "../ui/Notice";

/** Most items are sent within this time, and a banner for them would only make the screen jump. */
const SLOW_SEND_MS = 5_000;

function useIsSendingSlowly(oldestCreatedAt: number | undefined): boolean {
  const [slowCreatedAt, setSlowCreatedAt] = useState<number>();
  useEffect(() => {
    if (oldestCreatedAt === undefined) return undefined;
    const timer = setTimeout(
      () => setSlowCreatedAt(oldestCreatedAt),
      oldestCreatedAt + SLOW_SEND_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [oldestCreatedAt]);
  return oldestCreatedAt !== undefined && slowCreatedAt === oldestCreatedAt;
}

/** The app-wide banner for a missing connection and for unsent items. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation(["outbox", "errors"]);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxStore((state) => state.items);
  const isSendingSlowly = useIsSendingSlowly(items[0]?.createdAt);
  const failedCount = items.filter((item) => item.status === "failed").length;
  const action =
    items.length > 0
      ? { label: t("view"), onPress: () => navigation.navigate("Outbox") }
      : undefined;

  if (failedCount > 0) {
    return (
      <Notice tone="danger" title={t("failedCount", { count: failedCount })} action={action} />
    );
  }
  const queuedText = items.length > 0 ? t("queuedCount", { count: items.length }) : undefined;
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t("errors:offline")}
        message={queuedText}
        action={action}
      />
    );
  }
  return isSendingSlowly ? <Notice icon={CloudUpload} title={queuedText} action={action} /> : null;
}
