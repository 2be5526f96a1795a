import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUnreadCount } from "../core/api/notifications";
import { useAppNavigation } from "../core/navigation/hooks";
import { RoundButton } from "../ui/RoundButton";

export function NotificationBell(): ReactElement {
  const { t } = useTranslation("notifications");
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <RoundButton
      icon={Bell}
      label={
        unreadCount > 0 ? `${t("title")}, ${t("unreadCount", { count: unreadCount })}` : t("title")
      }
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
