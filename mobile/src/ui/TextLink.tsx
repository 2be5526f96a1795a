import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes, spacing, type ForegroundColor } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  disabled?: boolean;
  "aria-label"?: string;
}

/** A text-only button. Its 44 pt target overlaps the surrounding spacing instead of adding to it. */
export function TextLink({
  label,
  color = "link",
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable feedback="highlight" style={styles.link} {...touchableProps}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.md,
    borderRadius: radii.sm,
  },
});
