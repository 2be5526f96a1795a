import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotificationRow } from "../../components/NotificationRow";
import { useNotifications } from "../../core/api/notifications";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { TextLink } from "../../ui/TextLink";

const MAX_ROW_COUNT = 3;

export function LatestNotificationsCard(): ReactElement | null {
  const { t } = useTranslation("crewHome");
  const navigation = useAppNavigation();
  const notifications = useNotifications().data?.slice(0, MAX_ROW_COUNT) ?? [];
  if (notifications.length === 0) return null;

  return (
    <Card gap="sm">
      <CardHeader
        title={t("latestNotifications")}
        trailing={
          <TextLink label={t("showAll")} onPress={() => navigation.navigate("Notifications")} />
        }
      />
      {notifications.map((notification) => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
    </Card>
  );
}
