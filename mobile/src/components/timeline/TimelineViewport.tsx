import {
  createContext,
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";

import { useIsWide } from "../../theme";
import { timelineSizes } from "./timelineSizes";
import { createTimeScale, type TimeScale } from "./timeScale";

interface Timeline {
  scale: TimeScale;
  dayWidth: number;
  laneHeight: number;
  minTargetWidth: number;
  startInset: number;
  scrollOffset: SharedValue<number>;
}

const TimelineContext = createContext<Timeline | null>(null);

export function useTimeline(): Timeline {
  const timeline = useContext(TimelineContext);
  if (!timeline) throw new Error("useTimeline requires a TimelineViewport ancestor.");
  return timeline;
}

interface TimelineViewportProps extends PropsWithChildren {
  startDate: string;
  dayCount: number;
  /** The width before the first day, for padding or a column of row titles. */
  startInset?: number;
  endInset?: number;
  /** Fills the parent's height, for content that scrolls vertically. */
  grow?: boolean;
}

/** Divides its width over the days, and scrolls horizontally when they would be too narrow. */
export function TimelineViewport({
  startDate,
  dayCount,
  startInset = 0,
  endInset = 0,
  grow,
  children,
}: TimelineViewportProps): ReactElement {
  const { minDayWidth, laneHeight, minTargetWidth } = useIsWide()
    ? timelineSizes.pointer
    : timelineSizes.touch;
  const { fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.x);
  });

  const scale = useMemo(() => createTimeScale(startDate, dayCount), [startDate, dayCount]);
  const insetWidth = startInset + endInset;
  const dayWidth = Math.max(minDayWidth * fontScale, (viewportWidth - insetWidth) / dayCount);
  const timeline = useMemo(
    () => ({
      scale,
      dayWidth,
      laneHeight: laneHeight * Math.max(1, fontScale),
      minTargetWidth,
      startInset,
      scrollOffset,
    }),
    [scale, dayWidth, laneHeight, minTargetWidth, fontScale, startInset, scrollOffset],
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={grow && styles.grow}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      onScroll={handleScroll}
      scrollEventThrottle={1}
    >
      <View style={[styles.content, { width: insetWidth + dayCount * dayWidth }]}>
        <TimelineContext value={timeline}>{children}</TimelineContext>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  content: { overflow: "hidden" },
});
