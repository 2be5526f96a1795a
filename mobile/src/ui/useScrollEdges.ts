import { createContext, useContext, useRef } from "react";
import type { ScrollViewProps } from "react-native";

import { spacing } from "../theme";

/** A scrolling body ends in this much padding, which does not count as content. */
const END_PADDING = spacing.xxl;
const SCROLL_EVENT_INTERVAL_MILLISECONDS = 16;

export interface ScrollEdgeListeners {
  setHasContentAbove: (hasContent: boolean) => void;
  setHasContentBelow: (hasContent: boolean) => void;
}

export const ScrollEdgesContext = createContext<ScrollEdgeListeners | null>(null);

type ScrollEdgeProps = Pick<
  ScrollViewProps,
  "onLayout" | "onContentSizeChange" | "onScroll" | "scrollEventThrottle"
>;

/** Props for a vertical scroll view that tell its `ScreenFrame` at which edge content is hidden. */
export function useScrollEdges(): ScrollEdgeProps {
  const listeners = useContext(ScrollEdgesContext);
  const metrics = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(change: Partial<typeof metrics.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, change);
    listeners?.setHasContentAbove(offset > spacing.xs);
    listeners?.setHasContentBelow(
      viewportHeight > 0 && contentHeight - END_PADDING > offset + viewportHeight,
    );
  }

  return {
    onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MILLISECONDS,
  };
}
