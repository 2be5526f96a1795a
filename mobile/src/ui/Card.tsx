import type { PropsWithChildren, ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, radii, sizes, spacing, type Spacing } from "../theme";
import { Touchable } from "./Touchable";

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so `children` must not hold another control. */
  onPress?: () => void;
  gap?: Spacing;
  padding?: Spacing;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  "aria-label"?: string;
  testID?: string;
}

export function Card({
  onPress,
  gap = "md",
  padding = "lg",
  grow,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { gap: spacing[gap], padding: spacing[padding] },
    grow && styles.grow,
    style,
  ];
  if (onPress) {
    return <Touchable feedback="highlight" onPress={onPress} style={cardStyle} {...props} />;
  }
  return <View role={props["aria-label"] ? "group" : undefined} style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  grow: { flex: 1 },
}));
