import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  type ForegroundColor,
} from "../../theme";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import type { Bar, BarVariant } from "./bar";
import { fitContent, getBarExtent } from "./barLayout";
import { PinnedView } from "./PinnedView";
import { timelineSizes } from "./timelineSizes";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

const FOREGROUNDS: Record<BarVariant, ForegroundColor> = {
  captain: "inverse",
  crew: "info",
  gap: "danger",
  handoverGap: "warning",
  absence: "warning",
  inactive: "neutral",
};

interface BarShapeProps {
  bar: Bar;
  /** The distance from the start of the first day to the parent's left edge. */
  parentLeft: number;
  isRaised?: boolean;
}

/** The visible part of `bar`, from the hour it starts to the hour it ends. */
export function BarShape({ bar, parentLeft, isRaised }: BarShapeProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { scale, dayWidth, startInset } = useTimeline();
  const { left, width } = getBarExtent(getDaySpan(scale, bar), dayWidth, timelineSizes.minBarWidth);

  // A widened bar at the start of the timeline extends to `minBarWidth`, over its neighbour.
  const labelInset = spacing.sm + (left > 0 ? Math.max(0, timelineSizes.minBarWidth - left) : 0);
  const { label, icon, marks } = fitContent(bar, width - labelInset - spacing.xs, fontScale);
  const color = FOREGROUNDS[bar.variant];
  const frame = { left: left - parentLeft + sizes.border, width: width - 2 * sizes.border };
  return (
    <View style={[styles.shape, styles[bar.variant], isRaised && styles.raised, frame]}>
      {label ? (
        <PinnedView
          left={startInset + left}
          maxTranslation={width - timelineSizes.pinnedLabelWidth}
          style={[styles.label, { paddingLeft: labelInset }]}
        >
          {icon && <Icon icon={icon} size="small" color={color} />}
          <Text variant="small" color={color} numberOfLines={1} selectable={false}>
            {label}
          </Text>
          {marks?.map((mark, index) => (
            <Icon key={index} icon={mark} size="small" color={color} />
          ))}
        </PinnedView>
      ) : (
        <View style={styles.iconOnly}>
          {icon && <Icon icon={icon} size="small" color={color} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const outline = { borderWidth: sizes.border, borderStyle: "dashed" } as const;
  const { danger, warning, info, neutral } = colors.tones;
  return {
    shape: {
      // A drag captures the pointer on its target, so the target must not be a label that unmounts.
      pointerEvents: "none",
      position: "absolute",
      top: spacing.xxs,
      bottom: spacing.xxs,
      justifyContent: "center",
      borderRadius: radii.sm,
      overflow: "hidden",
    },
    raised: { borderWidth: sizes.focusBorder, borderColor: colors.link, boxShadow: shadows.raised },
    label: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingRight: spacing.xxs,
    },
    iconOnly: { alignItems: "center" },
    captain: { backgroundColor: isDark ? neutral.text : colors.text },
    crew: { backgroundColor: info.background },
    gap: { ...outline, backgroundColor: danger.background, borderColor: danger.solid },
    handoverGap: { ...outline, backgroundColor: warning.background, borderColor: warning.solid },
    absence: { backgroundColor: warning.background },
    inactive: { ...outline, backgroundColor: neutral.background, borderColor: neutral.solid },
  };
});
