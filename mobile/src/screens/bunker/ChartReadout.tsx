import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import type { BunkerSummary } from "../../core/api/bunker";
import { formatDateTime } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { createThemedStyles, radii, shadows, sizes, spacing } from "../../theme";
import { Text } from "../../ui/Text";

const DOT_RADIUS = 6;

/** A reading and its coordinates in the plot. */
export interface PlottedReading {
  x: number;
  y: number;
  reading: BunkerSummary["readings"][number];
  /** The interval that ends at `reading`. */
  interval: BunkerSummary["intervals"][number] | undefined;
}

interface ChartReadoutProps {
  points: readonly PlottedReading[];
  width: number;
  height: number;
}

/** Covers the plot, and describes the reading that is nearest to the mouse or the last touch. */
export function ChartReadout({ points, width, height }: ChartReadoutProps): ReactElement {
  const [pointerX, setPointerX] = useState<number>();
  const point = pointerX === undefined ? undefined : findNearestPoint(points, pointerX);

  function trackTouch({ nativeEvent }: GestureResponderEvent): void {
    setPointerX(nativeEvent.locationX);
  }

  return (
    <View
      testID="chart-readout"
      style={[StyleSheet.absoluteFill, { height }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
      // A lifted finger also leaves, but its readout must stay: the finger covered it.
      onPointerLeave={({ nativeEvent }) => {
        if (nativeEvent.pointerType === "mouse") setPointerX(undefined);
      }}
    >
      {point && <PointDetails point={point} width={width} />}
    </View>
  );
}

function findNearestPoint(points: readonly PlottedReading[], x: number): PlottedReading {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) <= Math.abs(nearest.x - x) ? point : nearest,
  );
}

function PointDetails({ point, width }: { point: PlottedReading; width: number }): ReactElement {
  const { t } = useTranslation("bunker");
  const styles = useStyles();
  const { x, y, reading, interval } = point;
  const litresPerDay = interval?.litresPerDay ?? null;
  const tooltipSide = x < width / 2 ? { left: x + spacing.md } : { right: width - x + spacing.md };
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      <View style={[styles.rule, { left: x }]} />
      <View style={[styles.dot, { left: x - DOT_RADIUS, top: y - DOT_RADIUS }]} />
      <View style={[styles.tooltip, tooltipSide]}>
        <Text variant="bodyStrong" tabular>
          {formatLitres(reading.levelLitres)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDateTime(reading.takenAt)}
        </Text>
        {litresPerDay !== null && (
          <Text variant="caption" color="secondary">
            {t("litresADay", { litres: formatLitres(litresPerDay) })}
          </Text>
        )}
        {interval?.isRefuel && (
          <Text variant="captionStrong" color="success">
            {t("refuel")}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  passive: { pointerEvents: "none" },
  rule: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: sizes.border,
    backgroundColor: colors.textSecondary,
  },
  dot: {
    position: "absolute",
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderWidth: sizes.focusBorder,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  tooltip: {
    position: "absolute",
    top: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
