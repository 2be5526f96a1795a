import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../components/showErrorToast";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsOnline } from "../../core/offline/connectivity";
import { flushOutbox } from "../../core/offline/outboxSender";
import { removeOutboxItem, useOutboxStore } from "../../core/offline/outboxStore";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { EmptyView } from "../../ui/EmptyView";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { OutboxItemCard } from "./OutboxItemCard";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation(["outbox", "common", "errors"]);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxStore((state) => state.items);
  const [discardedId, setDiscardedId] = useState<string>();

  function discardItem(): void {
    if (discardedId) removeOutboxItem(discardedId).catch(showErrorToast);
    setDiscardedId(undefined);
  }

  return (
    <Screen
      title={t("title")}
      subtitle={t("subtitle")}
      banner={
        !isOnline && (
          <Notice
            tone="warning"
            icon={CloudOff}
            title={t("errors:offline")}
            message={t("sendsLater")}
          />
        )
      }
      narrow
      onBack={() => navigation.goBack()}
      onRefresh={flushOutbox}
    >
      {items.length === 0 && (
        <EmptyView
          icon={CloudCheck}
          tone="success"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
      )}
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} onDiscard={() => setDiscardedId(item.id)} />
      ))}
      <ConfirmDialog
        isOpen={items.some((item) => item.id === discardedId)}
        title={t("discardTitle")}
        message={t("discardMessage")}
        confirmLabel={t("common:discard")}
        isDestructive
        onConfirm={discardItem}
        onCancel={() => setDiscardedId(undefined)}
      />
    </Screen>
  );
}
