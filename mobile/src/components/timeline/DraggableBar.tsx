import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { formatPeriod, type Period } from "../../core/format/periods";
import { spacing } from "../../theme";
import { getDragMode, snapDraggedPeriod, type DragMode } from "./dragSnapping";
import { TimelineBar, type Bar } from "./TimelineBar";
import { timelineSizes } from "./timelineSizes";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

const ACTIVATION_DISTANCE = spacing.xs;
const LONG_PRESS_MS = 350;

interface Grab {
  mode: DragMode;
  /** The gesture's own translation starts at its activation, which a fast pointer overshoots. */
  absoluteX: number;
}

/** On a tablet a swipe scrolls the timeline, so a drag there starts with a long press. */
function createPanGesture(): PanGesture {
  return Platform.OS === "web"
    ? Gesture.Pan().activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    : Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS);
}

interface DraggableBarProps {
  bar: Bar;
  onPeriodChange: (period: Period) => Promise<void>;
}

/** A bar that moves by its middle and resizes by its ends, showing the dates it would get. */
export function DraggableBar({ bar, onPeriodChange }: DraggableBarProps): ReactElement {
  const { scale, dayWidth } = useTimeline();
  const [grab, setGrab] = useState<Grab>({ mode: "move", absoluteX: 0 });
  const [dayDistance, setDayDistance] = useState(0);
  const [droppedPeriod, setDroppedPeriod] = useState<Period | null>(null);
  const [hasDragged, setHasDragged] = useState(false);
  const span = getDaySpan(scale, bar);

  function getDayDistance(absoluteX: number): number {
    return Math.round((absoluteX - grab.absoluteX) / dayWidth);
  }

  async function dropBar(absoluteX: number): Promise<void> {
    const period = snapDraggedPeriod(bar, grab.mode, getDayDistance(absoluteX));
    if (period === bar) return;
    setDroppedPeriod(period);
    await onPeriodChange(period);
    setDroppedPeriod(null);
  }

  // A browser sends a click when a drag ends.
  function handlePress(): void {
    if (hasDragged) setHasDragged(false);
    else bar.onPress();
  }

  const gesture = createPanGesture()
    .withTestId(bar.key)
    .runOnJS(true)
    .enabled(droppedPeriod === null)
    .onBegin((event) => {
      setHasDragged(false);
      const mode = getDragMode(
        span,
        event.x / dayWidth,
        timelineSizes.resizeHandleWidth / dayWidth,
      );
      setGrab({ mode, absoluteX: event.absoluteX });
    })
    .onStart(() => setHasDragged(true))
    .onUpdate((event) => setDayDistance(getDayDistance(event.absoluteX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) void dropBar(event.absoluteX);
    })
    .onFinalize(() => setDayDistance(0));

  const period = droppedPeriod ?? snapDraggedPeriod(bar, grab.mode, dayDistance);
  const isDisplaced = period !== bar;
  const label = isDisplaced ? formatPeriod(period) : bar.label;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <TimelineBar bar={{ ...bar, ...period, label, onPress: handlePress }} isRaised={isDisplaced}>
        {span.isStartVisible && <View style={[styles.handle, styles.startHandle]} />}
        {span.isEndVisible && <View style={[styles.handle, styles.endHandle]} />}
      </TimelineBar>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: timelineSizes.resizeHandleWidth,
    // The CSS cursor is missing from the style types of React Native.
    ...Platform.select<object>({ web: { cursor: "ew-resize" } }),
  },
  startHandle: { left: 0 },
  endHandle: { right: 0 },
});
