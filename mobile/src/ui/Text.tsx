import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import {
  getForegroundColor,
  typography,
  useTheme,
  type ForegroundColor,
  type TextVariant,
} from "../theme";

/** Text of this size or larger is already legible, so system scaling is capped for it. */
const LARGE_FONT_SIZE = typography.heading.fontSize;
const LARGE_FONT_MAX_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: "left" | "center" | "right";
  /** Uses figures of equal width, for times and amounts. */
  tabular?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = "body",
  color = "primary",
  align,
  tabular,
  grow,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LARGE_FONT_MAX_SCALE : undefined}
      style={[
        variantStyles[variant],
        grow ? styles.grow : styles.shrink,
        tabular && styles.tabular,
        { color: getForegroundColor(colors, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
