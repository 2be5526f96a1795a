import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { toZonedTime } from "../../core/format/dates";
import { createThemedStyles } from "../../theme";
import { useTimeline } from "./TimelineViewport";

const WEEKEND_DAYS = [0, 6];

/** Shades the weekends behind the siblings that follow it. */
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
  return (
    <View style={StyleSheet.absoluteFill}>
      {weekendIndexes.map((index) => (
        <View
          key={index}
          style={[styles.weekend, { left: startInset + index * dayWidth, width: dayWidth }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  weekend: { position: "absolute", top: 0, bottom: 0, backgroundColor: colors.hover },
}));
