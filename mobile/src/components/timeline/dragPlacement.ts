import type { Drag } from "./dragController";

const MAX_SCROLL_STEP = 24;
const SCROLL_STEP_PER_POINT = 0.5;

export interface TimelineRow {
  id: string;
  name: string;
}

/** A vertical extent in points. */
export interface Band {
  y: number;
  height: number;
}

export interface ListGeometry {
  /** The visible part of the list, in the window. */
  viewport: Band;
  scrollOffset: number;
  laneHeight: number;
  /** In order, from the top of the scrolled content. */
  rows: (TimelineRow & Band)[];
}

/** Where the preview of `drag` is drawn. Positions are from the top of the viewport. */
export interface DragPlacement {
  drag: Drag;
  top: number;
  /** The row under the pointer, unless that is the bar's own. */
  targetRow: (TimelineRow & Band) | undefined;
  /** How far the bar's own lane has scrolled out of the viewport. */
  laneDistance: number;
}

export function placeDrag(drag: Drag, geometry: ListGeometry): DragPlacement {
  const { viewport, scrollOffset, laneHeight, rows } = geometry;
  const findRow = (y: number) => rows.findLast((row) => row.y <= y + scrollOffset);
  const laneTop = drag.laneTop - scrollOffset;
  const laneDistance = Math.max(0, -laneTop, laneTop - viewport.height);
  const inOwnRow = { drag, top: laneTop, targetRow: undefined, laneDistance };
  if (drag.pointerY === undefined) return inOwnRow;

  const top = Math.max(
    0,
    Math.min(drag.pointerY - viewport.y - laneHeight / 2, viewport.height - laneHeight),
  );
  const row = findRow(top + laneHeight / 2);
  if (!row || row === findRow(laneTop + laneHeight / 2)) return inOwnRow;
  return { drag, top, targetRow: { ...row, y: row.y - scrollOffset }, laneDistance };
}

/** The points to scroll in one frame: none within `viewport`, and more the further outside it. */
export function getScrollStep({ pointerY }: Drag, viewport: Band): number {
  if (pointerY === undefined) return 0;
  const overshoot =
    Math.min(0, pointerY - viewport.y) + Math.max(0, pointerY - viewport.y - viewport.height);
  return Math.max(-MAX_SCROLL_STEP, Math.min(overshoot * SCROLL_STEP_PER_POINT, MAX_SCROLL_STEP));
}
