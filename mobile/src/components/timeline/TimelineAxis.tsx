import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DAYS_PER_WEEK, formatDate, getToday, toZonedTime } from "../../core/format/dates";
import { createThemedStyles, radii, spacing } from "../../theme";
import { Text } from "../../ui/Text";
import { timelineSizes } from "./timelineSizes";
import { useTimeline } from "./TimelineViewport";

/** Labels every day, or every week when the days are narrow. Bars state their own dates. */
export function TimelineAxis(): ReactElement {
  const styles = useStyles();
  const { scale, dayWidth, startInset } = useTimeline();
  const labelsEveryDay = dayWidth >= timelineSizes.minLabelledDayWidth;
  const daysPerLabel = labelsEveryDay ? 1 : DAYS_PER_WEEK;
  const Label = labelsEveryDay ? DayLabel : WeekLabel;
  return (
    <View aria-hidden style={[styles.axis, { paddingLeft: startInset }]}>
      {scale.dates
        .filter((_, index) => index % daysPerLabel === 0)
        .map((date) => (
          <View key={date} style={{ width: daysPerLabel * dayWidth }}>
            <Label date={date} />
          </View>
        ))}
    </View>
  );
}

function DayLabel({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const day = toZonedTime(date);
  const isToday = date === getToday();
  return (
    <View style={styles.day}>
      <Text variant="tiny" color="secondary">
        {day.format("dd").charAt(0).toUpperCase()}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Text variant="small" color={isToday ? "inverse" : "primary"} align="center" tabular>
          {day.date()}
        </Text>
      </View>
    </View>
  );
}

function WeekLabel({ date }: { date: string }): ReactElement {
  const { t } = useTranslation("common");
  const isToday = date === getToday();
  return (
    <Text
      variant={isToday ? "captionStrong" : "caption"}
      color={isToday ? "accent" : "secondary"}
      numberOfLines={1}
    >
      {isToday ? t("relative.today") : formatDate(date)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: { flexDirection: "row", paddingBottom: spacing.sm },
  day: { alignItems: "center", gap: spacing.xxs },
  dayNumber: { minWidth: spacing.xl + spacing.xxs, padding: spacing.xxs, borderRadius: radii.pill },
  today: { backgroundColor: colors.accent },
}));
