import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, type ForegroundColor } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** Static content at the end of the row, such as a chip. */
  trailing?: ReactNode;
  /** Controls at the end of the row. They are siblings of the row's own button. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "secondary",
  leading,
  trailing,
  action,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column grow>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row gap="md">
      {onPress ? (
        <Touchable
          feedback="highlight"
          disabled={disabled}
          onPress={onPress}
          style={[styles.content, styles.pressable]}
        >
          {content}
          {!trailing && !action && <Icon icon={ChevronRight} color="secondary" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressable: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
