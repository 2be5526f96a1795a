import type { LayoutRectangle } from "react-native";

import { spacing } from "../theme";

const ANCHOR_GAP = spacing.xs;
const WINDOW_MARGIN = spacing.lg;

interface Size {
  width: number;
  height: number;
}

type PopoverLayout = { left: number; width: number; maxHeight: number } & (
  { top: number } | { bottom: number }
);

/**
 * Positions a popover of `size` below `anchor`, or else above it, or else over it. The popover is
 * at least as wide as `anchor`, and shrinks to `size.minHeight` to stay below it.
 */
export function computePopoverLayout(
  anchor: LayoutRectangle,
  size: Size & { minHeight?: number },
  window: Size,
): PopoverLayout {
  const width = Math.max(anchor.width, size.width);
  const fitsFromLeft = anchor.x + width <= window.width - WINDOW_MARGIN;
  const left = fitsFromLeft ? anchor.x : anchor.x + anchor.width - width;
  const maxHeight = Math.min(size.height, window.height - 2 * WINDOW_MARGIN);
  const layout = { left, width, maxHeight };

  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const heightBelow = Math.min(maxHeight, window.height - WINDOW_MARGIN - top);
  if (heightBelow >= Math.min(size.minHeight ?? maxHeight, maxHeight)) {
    return { ...layout, top, maxHeight: heightBelow };
  }
  const fitsAbove = anchor.y - ANCHOR_GAP - maxHeight >= WINDOW_MARGIN;
  return { ...layout, bottom: fitsAbove ? window.height - anchor.y + ANCHOR_GAP : WINDOW_MARGIN };
}
