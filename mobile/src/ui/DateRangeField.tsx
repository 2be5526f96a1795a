import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Button } from "./Button";
import { Calendar, CALENDAR_POPOVER } from "./Calendar";
import { useHasFormDialogs } from "./FormFrame";
import { PickerField, type PickerFieldProps } from "./PickerField";
import { PickerSheet } from "./PickerSheet";
import { useDateFormatter, type DateRange } from "./useDateFormatter";

/** Returns `range` after a press on `date`: the first press starts a range, the second ends it. */
function selectRangeDay({ startDate, endDate }: DateRange, date: string): DateRange {
  const isEndingRange = startDate !== null && endDate === null && date >= startDate;
  return isEndingRange ? { startDate, endDate: date } : { startDate: date, endDate: null };
}

export interface DateRangeFieldProps extends PickerFieldProps {
  value: DateRange;
  onChange: (range: { startDate: string; endDate: string }) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateRangeField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateRangeFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const formatDate = useDateFormatter();
  const anchorRef = useRef<View>(null);
  const isPopover = useHasFormDialogs();
  const [draft, setDraft] = useState<DateRange | null>(null);

  function formatRange({ startDate, endDate }: DateRange): string | undefined {
    if (!startDate) return undefined;
    const endText = formatDate(endDate ?? startDate, "ddd D MMM YYYY");
    return endDate && endDate !== startDate
      ? `${formatDate(startDate, "ddd D MMM")} – ${endText}`
      : endText;
  }

  function confirmRange({ startDate, endDate }: DateRange): void {
    setDraft(null);
    if (startDate) onChange({ startDate, endDate: endDate ?? startDate });
  }

  /** A mouse rarely hits the wrong day, so on a computer the last day confirms the range. */
  function updateDraft(range: DateRange): void {
    if (isPopover && range.endDate) confirmRange(range);
    else setDraft(range);
  }

  return (
    <>
      <PickerField
        ref={anchorRef}
        icon={CalendarRange}
        valueText={formatRange(value)}
        onPress={() => setDraft(value)}
        {...fieldProps}
      />
      {draft && (
        <PickerSheet
          anchorRef={anchorRef}
          popover={CALENDAR_POPOVER}
          title={fieldProps.label}
          subtitle={formatRange(draft) ?? t("choose")}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label={t("done")}
              disabled={!draft.startDate}
              onPress={() => confirmRange(draft)}
            />
          }
        >
          <Calendar
            {...draft}
            minDate={minDate}
            maxDate={maxDate}
            onDayPress={(date) => updateDraft(selectRangeDay(draft, date))}
          />
        </PickerSheet>
      )}
    </>
  );
}
