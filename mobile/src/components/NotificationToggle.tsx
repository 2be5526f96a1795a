import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { useUpdateMe } from "../core/api/me";
import { useNotificationPermission } from "../core/notifications/permission";
import { useCurrentUser } from "../core/session/session";
import { Column } from "../ui/Column";
import { Notice } from "../ui/Notice";
import { SwitchField } from "../ui/SwitchField";
import { showErrorToast } from "./showErrorToast";

/** The account's push setting, and what this device still needs before it can show pushes. */
export function NotificationToggle(): ReactElement {
  const { t } = useTranslation("notifications");
  const { notificationsEnabled } = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateMe();
  const isEnabled = isPending ? Boolean(variables.notificationsEnabled) : notificationsEnabled;

  return (
    <Column gap="md">
      <SwitchField
        label={t("toggleLabel")}
        hint={t("toggleHint")}
        value={isEnabled}
        onChange={(value) => mutate({ notificationsEnabled: value }, { onError: showErrorToast })}
      />
      {isEnabled && <PermissionNotice />}
    </Column>
  );
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation("notifications");
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === "undetermined") {
    return (
      <Notice
        icon={BellOff}
        message={t("permissionNeeded")}
        action={{ label: t("allow"), onPress: requestPermission }}
      />
    );
  }
  if (permission !== "denied") return null;
  if (Platform.OS === "web")
    return <Notice tone="neutral" icon={BellOff} message={t("blockedInBrowser")} />;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t("blockedOnPhone")}
      action={{ label: t("openSettings"), onPress: () => void Linking.openSettings() }}
    />
  );
}
