import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Calendar } from "./Calendar";
import { PickerField, type PickerFieldProps } from "./PickerField";
import { Sheet } from "./Sheet";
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
  const [draft, setDraft] = useState<DateRange | null>(null);

  function formatRange({ startDate, endDate }: DateRange): string | undefined {
    if (!startDate) return undefined;
    const endText = formatDate(endDate ?? startDate, "ddd D MMM YYYY");
    return endDate && endDate !== startDate
      ? `${formatDate(startDate, "ddd D MMM")} – ${endText}`
      : endText;
  }

  function confirmDraft(): void {
    setDraft(null);
    if (draft?.startDate)
      onChange({ startDate: draft.startDate, endDate: draft.endDate ?? draft.startDate });
  }

  return (
    <>
      <PickerField
        icon={CalendarRange}
        valueText={formatRange(value)}
        onPress={() => setDraft(value)}
        {...fieldProps}
      />
      {draft && (
        <Sheet
          isOpen
          title={fieldProps.label}
          subtitle={formatRange(draft) ?? t("choose")}
          onClose={() => setDraft(null)}
          footer={<Button label={t("done")} disabled={!draft.startDate} onPress={confirmDraft} />}
        >
          <Calendar
            {...draft}
            minDate={minDate}
            maxDate={maxDate}
            onDayPress={(date) => setDraft(selectRangeDay(draft, date))}
          />
        </Sheet>
      )}
    </>
  );
}
