import type { LucideIcon } from "lucide-react-native";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Fuel from "lucide-react-native/icons/fuel";
import Plane from "lucide-react-native/icons/plane";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserRound from "lucide-react-native/icons/user-round";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { AppNotification } from "../core/api/notifications";
import { formatRelativeTime } from "../core/format/dates";
import { useOpenNotification } from "../core/notifications/openNotification";
import { createThemedStyles, radii, spacing } from "../theme";
import { Column } from "../ui/Column";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const TARGET_ICONS: Partial<Record<AppNotification["target"], LucideIcon>> = {
  assignment: CalendarDays,
  schedule: CalendarDays,
  ticket: Plane,
  vessel_bunker: Fuel,
  fleet_bunker: Fuel,
  task: Wrench,
  expense: ReceiptText,
  expenses: ReceiptText,
  person: UserRound,
  absences: CalendarOff,
  certificates: BadgeCheck,
};

export function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { title, body, read, createdAt } = notification;

  return (
    <Touchable
      feedback="highlight"
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <NotificationIcon notification={notification} />
      <Column gap="xxs" grow>
        <Text variant={read ? "body" : "bodyStrong"}>{title}</Text>
        <Text variant="caption" color={read ? "secondary" : "primary"}>
          {body}
        </Text>
        <Text variant="caption" color="secondary">
          {formatRelativeTime(createdAt)}
        </Text>
      </Column>
      {!read && (
        <View style={styles.dotOffset}>
          <UnreadDot />
        </View>
      )}
    </Touchable>
  );
}

export function NotificationIcon({
  notification,
}: {
  notification: AppNotification;
}): ReactElement {
  const { target, read } = notification;
  return <IconTile icon={TARGET_ICONS[target] ?? Bell} tone={read ? "neutral" : "info"} />;
}

export function UnreadDot(): ReactElement {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  return <View role="img" aria-label={t("unread")} style={styles.unreadDot} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  dotOffset: { marginTop: spacing.sm },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.link,
  },
}));
