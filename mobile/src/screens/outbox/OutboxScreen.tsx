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
import { ListScreen } from "../../ui/ListScreen";
import { Notice } from "../../ui/Notice";
import { OutboxItemCard } from "./OutboxItemCard";
import { useOutboxTable } from "./useOutboxTable";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation(["outbox", "common", "errors"]);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const items = useOutboxStore((state) => state.items);
  const [discardedId, setDiscardedId] = useState<string>();
  const table = useOutboxTable((item) => setDiscardedId(item.id));

  function discardItem(): void {
    if (discardedId) removeOutboxItem(discardedId).catch(showErrorToast);
    setDiscardedId(undefined);
  }

  return (
    <ListScreen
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
      onBack={() => navigation.goBack()}
      onRefresh={flushOutbox}
      items={items}
      getKey={(item) => item.id}
      table={table}
      renderItem={(item) => (
        <OutboxItemCard item={item} onDiscard={() => setDiscardedId(item.id)} />
      )}
      empty={
        <EmptyView
          icon={CloudCheck}
          tone="success"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
        />
      }
    >
      <ConfirmDialog
        isOpen={items.some((item) => item.id === discardedId)}
        title={t("discardTitle")}
        message={t("discardMessage")}
        confirmLabel={t("common:discard")}
        isDestructive
        onConfirm={discardItem}
        onCancel={() => setDiscardedId(undefined)}
      />
    </ListScreen>
  );
}
