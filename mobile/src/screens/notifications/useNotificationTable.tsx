import { useTranslation } from "react-i18next";

import { NotificationIcon, UnreadDot } from "../../components/NotificationRow";
import type { AppNotification } from "../../core/api/notifications";
import { formatRelativeTime } from "../../core/format/dates";
import { useOpenNotification } from "../../core/notifications/openNotification";
import { Row } from "../../ui/Row";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";

export function useNotificationTable(): TableDefinition<AppNotification> {
  const { t } = useTranslation("notifications");
  const openNotification = useOpenNotification();
  return {
    onRowPress: openNotification,
    columns: [
      {
        title: t("columns.subject"),
        flex: 2,
        renderCell: (notification) => (
          <Row gap="md">
            <NotificationIcon notification={notification} />
            <Text variant={notification.read ? "body" : "bodyStrong"}>{notification.title}</Text>
          </Row>
        ),
      },
      {
        title: t("columns.message"),
        flex: 3,
        renderCell: ({ body, read }) => <Text color={read ? "secondary" : "primary"}>{body}</Text>,
      },
      {
        title: t("columns.received"),
        align: "right",
        renderCell: ({ createdAt, read }) => (
          <Row>
            {!read && <UnreadDot />}
            <Text variant="caption" color="secondary">
              {formatRelativeTime(createdAt)}
            </Text>
          </Row>
        ),
      },
    ],
  };
}
