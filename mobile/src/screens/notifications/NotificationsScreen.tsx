import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "../../components/LastUpdated";
import { NotificationRow } from "../../components/NotificationRow";
import { QueryFallback } from "../../components/QueryView";
import { showErrorToast } from "../../components/showErrorToast";
import { useMarkAllRead, useNotifications, useUnreadCount } from "../../core/api/notifications";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { EmptyView } from "../../ui/EmptyView";
import { HeaderButton } from "../../ui/HeaderButton";
import { ListScreen } from "../../ui/ListScreen";
import { useNotificationTable } from "./useNotificationTable";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation("notifications");
  const navigation = useAppNavigation();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const table = useNotificationTable();

  return (
    <ListScreen
      title={t("title")}
      subtitle={unreadCount > 0 ? t("unreadCount", { count: unreadCount }) : undefined}
      onBack={() => navigation.goBack()}
      actions={
        unreadCount > 0 && (
          <HeaderButton
            icon={CheckCheck}
            label={t("markAllRead")}
            variant="secondary"
            onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
          />
        )
      }
      items={query.data ?? []}
      getKey={(notification) => notification.id}
      table={table}
      gap="xs"
      renderItem={(notification, index) => (
        <Column gap="xs">
          {index > 0 && <Divider />}
          <NotificationRow notification={notification} />
        </Column>
      )}
      empty={
        <QueryFallback query={query}>
          <EmptyView icon={Bell} title={t("emptyTitle")} message={t("emptyMessage")} />
        </QueryFallback>
      }
      end={<LastUpdated query={query} />}
      onRefresh={refetchActiveQueries}
      onEndReached={query.loadMore}
    />
  );
}
