import type { ReactElement } from "react";
import { View } from "react-native";

import { formatPeriod } from "../../core/format/periods";
import { joinFacts } from "../../core/format/text";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import { Text } from "../../ui/Text";
import { BarShape } from "./BarShape";
import type { DragPlacement } from "./dragPlacement";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

/** The dragged bar where it would land, with its dates and the outline of its new row. */
export function DragPreview({ placement }: { placement: DragPlacement }): ReactElement {
  const styles = useStyles();
  const { scale, dayWidth, laneHeight, startInset } = useTimeline();
  const { drag, top, targetRow } = placement;
  const { start, end } = drag.period;
  const { startOffset, endOffset } = getDaySpan(scale, drag.period);
  const dayCount = scale.dates.length;
  // The caption extends towards the middle, so that it stays within the timeline.
  const captionSide =
    startOffset < dayCount - endOffset
      ? { left: startOffset * dayWidth }
      : { right: (dayCount - endOffset) * dayWidth };
  const captionEdge = top < laneHeight ? { top: laneHeight } : { bottom: laneHeight };
  const lane = { top, left: startInset, width: dayCount * dayWidth, height: laneHeight };
  return (
    <View style={styles.overlay} testID="drag-preview">
      {targetRow && (
        <View style={[styles.targetRow, { top: targetRow.y, height: targetRow.height }]} />
      )}
      <View style={[styles.lane, lane]}>
        <BarShape bar={{ ...drag.bar, start, end }} parentLeft={0} isRaised />
        <View style={[styles.caption, captionSide, captionEdge]}>
          <Text variant="small" color="onBrand" numberOfLines={1} selectable={false}>
            {joinFacts(targetRow?.name, formatPeriod(drag.period))}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  targetRow: {
    position: "absolute",
    left: spacing.xs,
    right: spacing.xs,
    borderWidth: sizes.focusBorder,
    borderColor: colors.link,
    borderRadius: radii.md,
  },
  lane: { position: "absolute" },
  caption: {
    position: "absolute",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
