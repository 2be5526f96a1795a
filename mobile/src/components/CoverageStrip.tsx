import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme } from "../theme";
import { getDayTones, type CoverageRange } from "./coverage";

interface CoverageStripProps {
  coverage: readonly CoverageRange[];
  startDate: string;
  dayCount: number;
  thin?: boolean;
}

/** One coloured segment a day. It is decorative: chips or notices state the warnings in words. */
export const CoverageStrip = memo(function CoverageStrip({
  coverage,
  startDate,
  dayCount,
  thin,
}: CoverageStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.strip, thin && styles.thin]}>
      {getDayTones(coverage, startDate, dayCount).map((tone, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.tones[tone].solid }]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: spacing.sm + spacing.xxs, flexDirection: "row", marginHorizontal: -0.75 },
  thin: { height: spacing.xs + spacing.xxs },
  segment: { flex: 1, marginHorizontal: 0.75, borderRadius: radii.xs },
});
