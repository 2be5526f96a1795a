import type { LayoutRectangle } from "react-native";

import { spacing } from "../theme";

const ANCHOR_GAP = spacing.xs;
const WINDOW_MARGIN = spacing.lg;
/** With less room below its anchor, a popover opens on the roomier side. */
const PREFERRED_HEIGHT = 360;

interface PopoverPosition {
  left: number;
  top?: number;
  bottom?: number;
  maxHeight: number;
}

/** Aligns a popover of `width` with the left edge of `anchor`, within `windowSize`. */
export function getPopoverPosition(
  anchor: LayoutRectangle,
  width: number,
  windowSize: { width: number; height: number },
): PopoverPosition {
  const left = Math.max(
    WINDOW_MARGIN,
    Math.min(anchor.x, windowSize.width - WINDOW_MARGIN - width),
  );
  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = windowSize.height - WINDOW_MARGIN - top;
  const heightAbove = anchor.y - ANCHOR_GAP - WINDOW_MARGIN;
  return heightBelow >= Math.min(PREFERRED_HEIGHT, heightAbove)
    ? { left, top, maxHeight: heightBelow }
    : { left, bottom: windowSize.height - anchor.y + ANCHOR_GAP, maxHeight: heightAbove };
}
