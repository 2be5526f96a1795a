import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from "react";

import type { Drag, DragController } from "./dragController";
import {
  getScrollStep,
  placeDrag,
  type Band,
  type DragPlacement,
  type TimelineRow,
} from "./dragPlacement";
import { useTimeline } from "./TimelineViewport";

interface RowDrag {
  controller: DragController;
  /** The drag in progress, or else the drop that is being saved. */
  placement: DragPlacement | undefined;
}

/** Follows a dragged bar over the rows of `listRef`, and scrolls when it leaves `viewport`. */
export function useRowDrag<Row extends TimelineRow>(
  listRef: RefObject<FlashListRef<Row> | null>,
  viewport: Band,
): RowDrag {
  const { laneHeight } = useTimeline();
  const activeDrag = useRef<Drag>(undefined);
  const [dragged, setDragged] = useState<DragPlacement>();
  const [dropped, setDropped] = useState<DragPlacement>();

  const getScrollOffset = useCallback(
    () => listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
    [listRef],
  );
  const getPlacement = useCallback(
    (drag: Drag) => {
      const rows = (listRef.current?.props.data ?? []).flatMap(({ id, name }, index) => {
        const layout = listRef.current?.getLayout(index);
        return layout ? [{ id, name, y: layout.y, height: layout.height }] : [];
      });
      return placeDrag(drag, { viewport, scrollOffset: getScrollOffset(), laneHeight, rows });
    },
    [listRef, viewport, getScrollOffset, laneHeight],
  );

  // Runs every frame, because the rows also move under a pointer that does not.
  const isDragging = dragged !== undefined;
  useEffect(() => {
    if (!isDragging) return undefined;
    let frameId = requestAnimationFrame(function updateFrame() {
      const drag = activeDrag.current;
      if (!drag) return;
      const step = getScrollStep(drag, viewport);
      if (step !== 0) listRef.current?.scrollToOffset({ offset: getScrollOffset() + step });
      setDragged(getPlacement(drag));
      frameId = requestAnimationFrame(updateFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging, listRef, viewport, getScrollOffset, getPlacement]);

  const controller = useMemo<DragController>(
    () => ({
      toContentY: (windowY) => windowY - viewport.y + getScrollOffset(),
      updateDrag(drag) {
        activeDrag.current = drag;
        setDragged(getPlacement(drag));
      },
      endDrag() {
        activeDrag.current = undefined;
        setDragged(undefined);
      },
      async dropBar(drag) {
        const placement = getPlacement(drag);
        const rowId = placement.targetRow?.id;
        if (drag.period === drag.bar && rowId === undefined) return;
        setDropped(placement);
        await drag.bar.onDrop?.({ period: drag.period, rowId });
        setDropped(undefined);
      },
    }),
    [viewport, getScrollOffset, getPlacement],
  );
  return { controller, placement: dragged ?? dropped };
}
