import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import type { Period } from "../../core/format/periods";
import { setTooltip } from "../../platform/browserPage";
import {
  createThemedStyles,
  iconSizes,
  radii,
  sizes,
  spacing,
  type ForegroundColor,
} from "../../theme";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { PinnedView } from "./PinnedView";
import { timelineSizes } from "./timelineSizes";
import { useTimeline } from "./TimelineViewport";
import { getDaySpan } from "./timeScale";

const FOREGROUNDS = {
  captain: "inverse",
  crew: "info",
  gap: "danger",
  handoverGap: "warning",
  absence: "warning",
  inactive: "neutral",
} satisfies Record<string, ForegroundColor>;

export interface Bar extends Period {
  key: string;
  variant: keyof typeof FOREGROUNDS;
  label: string;
  /** The accessible name. It states the dates, and the meaning of `icon` and `marks`. */
  description: string;
  icon?: LucideIcon;
  /** Icons after the label. */
  marks?: LucideIcon[];
  onPress: () => void;
  /** Makes the bar draggable. The bar stays where it was dropped until the promise resolves. */
  onPeriodChange?: (period: Period) => Promise<void>;
}

interface TimelineBarProps extends PropsWithChildren {
  bar: Bar;
  isRaised?: boolean;
}

/** A button in its lane, from the hour `bar` starts to the hour it ends. */
export function TimelineBar({ bar, isRaised, children }: TimelineBarProps): ReactElement {
  const styles = useStyles();
  const { scale, dayWidth, startInset } = useTimeline();
  const span = getDaySpan(scale, bar);

  const exactWidth = (span.endOffset - span.startOffset) * dayWidth;
  const width = Math.max(timelineSizes.minBarWidth, exactWidth);
  // A widened bar stays centred on its period and lies above its neighbours.
  const left = Math.max(0, span.startOffset * dayWidth - (width - exactWidth) / 2);
  const isOnTop = isRaised || width > exactWidth;
  const iconWidth = bar.icon ? iconSizes.small + spacing.xs : 0;
  const isLabelled = width - iconWidth >= timelineSizes.minLabelledBarWidth;
  // A widened bar at the start of the timeline extends to `minBarWidth`, over its neighbour.
  const labelInset = spacing.sm + (left > 0 ? Math.max(0, timelineSizes.minBarWidth - left) : 0);
  const color = FOREGROUNDS[bar.variant];
  return (
    <View
      ref={(element) => setTooltip(element, bar.description)}
      collapsable={false}
      style={[styles.slot, isOnTop && styles.raised, { left, width }]}
    >
      <Touchable aria-label={bar.description} onPress={bar.onPress} style={styles.target}>
        <View style={[styles.shape, styles[bar.variant], isRaised && styles.outlined]}>
          {isLabelled ? (
            <PinnedView
              left={startInset + left}
              maxTranslation={width - timelineSizes.pinnedLabelWidth}
              style={[styles.label, { paddingLeft: labelInset }]}
            >
              {bar.icon && <Icon icon={bar.icon} size="small" color={color} />}
              <Text variant="small" color={color} numberOfLines={1} selectable={false}>
                {bar.label}
              </Text>
              {bar.marks?.map((mark, index) => (
                <Icon key={index} icon={mark} size="small" color={color} />
              ))}
            </PinnedView>
          ) : (
            <View style={styles.iconOnly}>
              {bar.icon && <Icon icon={bar.icon} size="small" color={color} />}
            </View>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const outline = { borderWidth: sizes.border, borderStyle: "dashed" } as const;
  const { danger, warning, info, neutral } = colors.tones;
  return {
    slot: { position: "absolute", top: 0, bottom: 0 },
    outlined: { borderWidth: sizes.focusBorder, borderColor: colors.link },
    raised: { zIndex: 1 },
    target: {
      flex: 1,
      paddingVertical: spacing.xxs,
      paddingHorizontal: sizes.border,
      borderRadius: radii.sm,
      outlineOffset: -sizes.focusBorder,
    },
    shape: {
      // A drag captures the pointer on its target, so the target must not be a label that unmounts.
      pointerEvents: "none",
      flex: 1,
      justifyContent: "center",
      borderRadius: radii.sm,
      overflow: "hidden",
    },
    label: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.xs,
      paddingRight: spacing.xs,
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
