import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { toZonedTime } from "../../core/format/dates";
import { useNow } from "../../core/useNow";
import { createThemedStyles, opacities, sizes, useIsWide } from "../../theme";
import { useTimeline } from "./TimelineViewport";
import { getDayOffset } from "./timeScale";

const WEEKEND_DAYS = [0, 6];

/** Shades the weekends and marks the current time, behind the siblings that follow it. */
export function TimelineGrid(): ReactElement {
  const styles = useStyles();
  const { scale, dayWidth, startInset } = useTimeline();
  const weekendIndexes = useMemo(
    () =>
      scale.dates.flatMap((date, index) =>
        WEEKEND_DAYS.includes(toZonedTime(date).day()) ? [index] : [],
      ),
    [scale],
  );
  // On a phone the line would strike through the row titles.
  const hasTitleColumn = useIsWide();
  const nowOffset = getDayOffset(scale, useNow());
  return (
    <View style={StyleSheet.absoluteFill}>
      {weekendIndexes.map((index) => (
        <View
          key={index}
          style={[styles.weekend, { left: startInset + index * dayWidth, width: dayWidth }]}
        />
      ))}
      {hasTitleColumn && nowOffset > 0 && nowOffset < scale.dates.length && (
        <View style={[styles.now, { left: startInset + nowOffset * dayWidth }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  weekend: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.hover },
  now: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: sizes.border,
    opacity: opacities.disabled,
    backgroundColor: colors.accent,
  },
}));
