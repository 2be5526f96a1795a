import dayjs from "dayjs";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Calendar as MonthGrid } from "react-native-calendars";

import { sizes } from "../theme";
import { CalendarDay, CalendarSelectionContext, type CalendarSelection } from "./CalendarDay";
import { Column } from "./Column";
import { RoundButton } from "./RoundButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { TodayContext } from "./TodayContext";
import { CALENDAR_DATE_FORMAT, useDateFormatter } from "./useDateFormatter";

const MONDAY = 1;
const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 7];
const MAX_WEEKS_PER_MONTH = 6;
const MONTHS_PER_YEAR = 12;
const GRID_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** The `popover` options of a `PickerSheet` that holds a calendar and a button. */
export const CALENDAR_POPOVER = {
  width: 360,
  maxHeight: 420,
  itemRole: "checkbox",
  columnCount: WEEKDAY_INDEXES.length,
};

/** Replaces the library's header, which is in English and has an invalid ARIA role. */
function EmptyHeader(): null {
  return null;
}

/** One month with a selected day or range. The caller decides what a pressed day selects. */
export function Calendar(selection: CalendarSelection): ReactElement {
  const { t } = useTranslation("common");
  const formatDate = useDateFormatter();
  const getToday = useContext(TodayContext);
  const [month, setMonth] = useState(() =>
    dayjs(selection.startDate ?? getToday()).startOf("month"),
  );
  const monthDate = month.format(CALENDAR_DATE_FORMAT);

  function addMonths(monthCount: number): void {
    setMonth(month.add(monthCount, "month"));
  }

  return (
    <Column gap="xs">
      <Row gap="none">
        <RoundButton
          icon={ChevronsLeft}
          label={t("previousYear")}
          variant="plain"
          onPress={() => addMonths(-MONTHS_PER_YEAR)}
        />
        <RoundButton
          icon={ChevronLeft}
          label={t("previousMonth")}
          variant="plain"
          onPress={() => addMonths(-1)}
        />
        <Text
          aria-live="polite"
          testID={`month-${monthDate}`}
          variant="subheading"
          align="center"
          grow
        >
          {formatDate(monthDate, "MMMM YYYY")}
        </Text>
        <RoundButton
          icon={ChevronRight}
          label={t("nextMonth")}
          variant="plain"
          onPress={() => addMonths(1)}
        />
        <RoundButton
          icon={ChevronsRight}
          label={t("nextYear")}
          variant="plain"
          onPress={() => addMonths(MONTHS_PER_YEAR)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAY_INDEXES.map((index) => (
          <Text key={index} variant="label" color="secondary" align="center" grow>
            {formatDate(month.day(index).format(CALENDAR_DATE_FORMAT), "dd")}
          </Text>
        ))}
      </Row>
      <CalendarSelectionContext value={selection}>
        <MonthGrid
          key={monthDate}
          initialDate={monthDate}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarSelectionContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { minHeight: MAX_WEEKS_PER_MONTH * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
});
