import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { setTooltip } from "../../platform/browserPage";
import { getElementBounds } from "../../platform/elementBounds";
import { opacities, radii, sizes } from "../../theme";
import { Touchable } from "../../ui/Touchable";
import type { Bar } from "./bar";
import { getBarExtent } from "./barLayout";
import { BarShape } from "./BarShape";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

interface TimelineBarProps extends PropsWithChildren {
  bar: Bar;
  isDimmed?: boolean;
}

/** A button in its lane. The target of a short bar is wider than its shape. */
export function TimelineBar({ bar, isDimmed, children }: TimelineBarProps): ReactElement {
  const { scale, dayWidth, minTargetWidth } = useTimeline();
  const slotRef = useRef<View>(null);
  const extent = getBarExtent(getDaySpan(scale, bar), dayWidth, minTargetWidth);
  const isWidened = extent.width === minTargetWidth;
  return (
    <View
      ref={(element) => {
        slotRef.current = element;
        setTooltip(element, bar.description);
      }}
      collapsable={false}
      style={[styles.slot, isWidened && styles.aboveNeighbours, isDimmed && styles.dimmed, extent]}
    >
      <Touchable
        aria-label={bar.description}
        onPress={() => bar.onPress(getElementBounds(slotRef.current))}
        style={styles.target}
      >
        <BarShape bar={bar} parentLeft={extent.left} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: "absolute", top: 0, bottom: 0 },
  aboveNeighbours: { zIndex: 1 },
  dimmed: { opacity: opacities.disabled },
  target: { flex: 1, borderRadius: radii.sm, outlineOffset: -sizes.focusBorder },
});
