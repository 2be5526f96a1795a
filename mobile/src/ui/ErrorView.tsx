import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyView } from "./EmptyView";

interface ErrorViewProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
}

export function ErrorView({
  title,
  message,
  icon = CircleAlert,
  onRetry,
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View role="alert">
      <EmptyView
        icon={icon}
        tone="danger"
        title={title}
        message={message}
        action={onRetry && { label: t("retry"), icon: RefreshCw, onPress: onRetry }}
      />
    </View>
  );
}
