import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useTheme, type Tone } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  /** Makes the whole notice one button. */
  action?: { label: string; onPress: () => void };
}

export function Notice({
  tone = "info",
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const style = [styles.notice, { backgroundColor: colors.tones[tone].background }];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <Column grow>
        {title ? (
          <Text variant={action ? "bodyStrong" : "captionStrong"} color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
    </>
  );
  if (!action) {
    return (
      <View role={tone === "danger" ? "alert" : "status"} accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={action.onPress} style={style}>
      {content}
      <Row gap="xxs">
        <Text variant="captionStrong" color={tone}>
          {action.label}
        </Text>
        <Icon icon={ChevronRight} color={tone} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: "stretch",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
});
