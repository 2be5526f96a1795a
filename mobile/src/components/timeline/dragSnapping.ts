import { addDays, formatTime, toCalendarDate, toTimestamp } from "../../core/format/dates";
import type { Period } from "../../core/format/periods";
import type { DaySpan } from "./timeScale";

/** Which ends of a bar follow the pointer. */
export type DragMode = "move" | "resizeStart" | "resizeEnd";

/** `pointerOffset`, from the visible start of the bar, and `handleWidth` are in days. */
export function getDragMode(span: DaySpan, pointerOffset: number, handleWidth: number): DragMode {
  if (span.isEndVisible && span.startOffset + pointerOffset >= span.endOffset - handleWidth) {
    return "resizeEnd";
  }
  return span.isStartVisible && pointerOffset <= handleWidth ? "resizeStart" : "move";
}

/** Keeps the local time of day, also across a clock change. */
function shiftTimestamp(timestamp: string, dayCount: number): string {
  return toTimestamp(addDays(toCalendarDate(timestamp), dayCount), formatTime(timestamp));
}

/**
 * The period after a drag over `dayDistance` columns, snapped to whole days. A resize stops at
 * the last day that leaves the end after the start. Returns `period` itself if nothing moves.
 */
export function snapDraggedPeriod(period: Period, mode: DragMode, dayDistance: number): Period {
  const snappedDistance = Math.round(dayDistance);
  for (let dayCount = snappedDistance; dayCount !== 0; dayCount -= Math.sign(snappedDistance)) {
    const start = mode === "resizeEnd" ? period.start : shiftTimestamp(period.start, dayCount);
    const end = mode === "resizeStart" ? period.end : shiftTimestamp(period.end, dayCount);
    if (Date.parse(start) < Date.parse(end)) return { start, end };
  }
  return period;
}
