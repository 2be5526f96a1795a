import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DragControllerContext } from "./dragController";
import type { Band, TimelineRow } from "./dragPlacement";
import { DragPreview } from "./DragPreview";
import { TimelineGrid } from "./TimelineGrid";
import { useRowDrag } from "./useRowDrag";

/** Rows are rendered this far beyond the viewport, on average over both sides. */
const DRAW_DISTANCE = 500;
const FIXED_SCROLL_POSITION = { disabled: true };

function getRowId(row: TimelineRow): string {
  return row.id;
}

/** A gesture ends when its view unmounts, so the rendered range grows to keep the dragged bar. */
function getDrawDistance(laneDistance = 0): number {
  return DRAW_DISTANCE * (1 + 2 * Math.ceil(laneDistance / DRAW_DISTANCE));
}

type TimelineRowsProps<Row> = Pick<
  FlashListProps<Row>,
  "data" | "renderItem" | "ListEmptyComponent" | "refreshControl"
>;

/** The virtualised rows of a timeline. A bar with `onDrop` can be dragged between them. */
export function TimelineRows<Row extends TimelineRow>(props: TimelineRowsProps<Row>): ReactElement {
  const frameRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Row>>(null);
  const [viewport, setViewport] = useState<Band>({ y: 0, height: Infinity });
  const { controller, placement } = useRowDrag(listRef, viewport);

  function measureViewport(): void {
    frameRef.current?.measureInWindow((_x, y, _width, height) => setViewport({ y, height }));
  }

  return (
    <View ref={frameRef} style={styles.frame} onLayout={measureViewport}>
      <TimelineGrid />
      <DragControllerContext value={controller}>
        <FlashList
          ref={listRef}
          keyExtractor={getRowId}
          drawDistance={getDrawDistance(placement?.laneDistance)}
          // By default every row that was ever needed at one time stays mounted for reuse.
          maxItemsInRecyclePool={0}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          keyboardShouldPersistTaps="handled"
          {...props}
        />
      </DragControllerContext>
      {placement && <DragPreview placement={placement} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
