import { createContext, useContext, type ReactElement } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";

import { createThemedStyles, radii, sizes, type ForegroundColor } from "../theme";
import { Text } from "./Text";
import { TodayContext } from "./TodayContext";
import { Touchable } from "./Touchable";
import { useDateFormatter, type DateRange } from "./useDateFormatter";

export interface CalendarSelection extends DateRange {
  minDate?: string;
  maxDate?: string;
  onDayPress: (date: string) => void;
}

export const CalendarSelectionContext = createContext<CalendarSelection | null>(null);

function getDayColor(isToday: boolean, isEdge: boolean): ForegroundColor {
  if (isEdge) return "onBrand";
  return isToday ? "link" : "primary";
}

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const getToday = useContext(TodayContext);
  const selection = useContext(CalendarSelectionContext);
  if (!selection || !dateData) return null;

  const { startDate, endDate, minDate, maxDate, onDayPress } = selection;
  const date = dateData.dateString;
  const isEdge = date === startDate || date === endDate;
  const isInRange = startDate !== null && endDate !== null && startDate <= date && date <= endDate;
  const color = getDayColor(date === getToday(), isEdge);
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date, "dddd D MMMM YYYY")}
      aria-checked={isEdge || isInRange}
      testID={`day-${date}`}
      disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
      onPress={() => onDayPress(date)}
      style={styles.cell}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            date === startDate && styles.bandStart,
            date === endDate && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.circle, color === "link" && styles.today, isEdge && styles.edge]}>
        <Text
          variant={color === "primary" ? "body" : "bodyStrong"}
          color={color}
          maxFontSizeMultiplier={1.3}
        >
          {dateData.day}
        </Text>
      </View>
    </Touchable>
  );
}

const CIRCLE_SIZE = 40;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignSelf: "stretch",
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  band: {
    position: "absolute",
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.tones.info.background,
  },
  bandStart: { left: "50%" },
  bandEnd: { right: "50%" },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  today: { borderWidth: sizes.border, borderColor: colors.link },
  edge: { backgroundColor: colors.brand },
}));
