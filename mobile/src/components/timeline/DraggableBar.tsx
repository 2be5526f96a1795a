import { useEffect, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { spacing } from "../../theme";
import type { Bar } from "./bar";
import { useDragController, type Drag } from "./dragController";
import { getDragMode, snapDraggedPeriod, type DragMode } from "./dragSnapping";
import { TimelineBar } from "./TimelineBar";
import { timelineSizes } from "./timelineSizes";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

const LONG_PRESS_MS = 350;

interface DragOrigin {
  mode: DragMode;
  /** The gesture's own translation starts at its activation, which a fast pointer overshoots. */
  absoluteX: number;
  laneTop: number;
}

/** On a tablet a swipe scrolls the timeline, so a drag there starts with a long press. */
function createPanGesture(): PanGesture {
  return Platform.OS === "web"
    ? Gesture.Pan().minDistance(spacing.xs)
    : Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS);
}

/** A bar that moves by its middle, also to another row, and resizes by its ends. */
export function DraggableBar({ bar }: { bar: Bar }): ReactElement {
  const { scale, dayWidth } = useTimeline();
  const controller = useDragController();
  const [dragOrigin, setDragOrigin] = useState<DragOrigin>({
    mode: "move",
    absoluteX: 0,
    laneTop: 0,
  });
  const [status, setStatus] = useState<"idle" | "dragging" | "saving">("idle");
  const [hasDragged, setHasDragged] = useState(false);
  const span = getDaySpan(scale, bar);
  const isResizable =
    (span.endOffset - span.startOffset) * dayWidth >= timelineSizes.minResizableBarWidth;

  // Another planner's change can unmount the bar during its drag, which then never ends.
  useEffect(() => (status === "dragging" ? controller.endDrag : undefined), [status, controller]);

  function toDrag(pointer: { absoluteX: number; absoluteY: number }): Drag {
    const { mode, absoluteX, laneTop } = dragOrigin;
    const period = snapDraggedPeriod(bar, mode, (pointer.absoluteX - absoluteX) / dayWidth);
    return { bar, period, laneTop, pointerY: mode === "move" ? pointer.absoluteY : undefined };
  }

  async function dropBar(drag: Drag): Promise<void> {
    setStatus("saving");
    await controller.dropBar(drag);
    setStatus("idle");
  }

  // A browser sends a click when a drag ends.
  function handlePress(): void {
    if (hasDragged) setHasDragged(false);
    else bar.onPress();
  }

  const gesture = createPanGesture()
    .withTestId(bar.key)
    .runOnJS(true)
    .enabled(status !== "saving")
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      setHasDragged(false);
      const handleWidth = timelineSizes.resizeHandleWidth / dayWidth;
      const mode = isResizable ? getDragMode(span, x / dayWidth, handleWidth) : "move";
      setDragOrigin({ mode, absoluteX, laneTop: controller.toContentY(absoluteY - y) });
    })
    .onStart(() => {
      setHasDragged(true);
      setStatus("dragging");
    })
    .onUpdate((event) => controller.updateDrag(toDrag(event)))
    .onEnd((event, isCompleted) => {
      controller.endDrag();
      if (isCompleted) void dropBar(toDrag(event));
      else setStatus("idle");
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <TimelineBar bar={{ ...bar, onPress: handlePress }} isDimmed={status !== "idle"}>
        {isResizable && span.isStartVisible && <View style={[styles.handle, styles.startHandle]} />}
        {isResizable && span.isEndVisible && <View style={[styles.handle, styles.endHandle]} />}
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
