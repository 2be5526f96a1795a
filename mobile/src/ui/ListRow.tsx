import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, type ForegroundColor } from "../theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { RowLabel } from "./RowLabel";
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
  subtitleColor,
  leading,
  trailing,
  action,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <RowLabel title={title} subtitle={subtitle} subtitleColor={subtitleColor} />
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
