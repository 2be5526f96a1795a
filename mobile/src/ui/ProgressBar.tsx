import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, spacing } from "../theme";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: "accent" | "brand";
}

export function ProgressBar({ label, fraction, color = "accent" }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      accessible
      style={styles.track}
    >
      <View style={[styles.fill, styles[color], { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radii.pill },
  accent: { backgroundColor: colors.accent },
  brand: { backgroundColor: colors.brand },
}));
