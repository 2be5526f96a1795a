import type { PropsWithChildren, ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { useTimeline } from "./TimelineViewport";

interface PinnedViewProps extends PropsWithChildren {
  /** The distance from the start of the scrolled content to this view's resting position. */
  left?: number;
  maxTranslation?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stays at the left edge of the viewport while the timeline scrolls past it. */
export function PinnedView({
  left = 0,
  maxTranslation = Infinity,
  style,
  children,
}: PinnedViewProps): ReactElement {
  const { scrollOffset } = useTimeline();
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollOffset.get() - left, 0, Math.max(0, maxTranslation)) }],
  }));
  return <Animated.View style={[style, pinnedStyle]}>{children}</Animated.View>;
}
