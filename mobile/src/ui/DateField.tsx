import CalendarIcon from "lucide-react-native/icons/calendar";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { Button } from "./Button";
import { Calendar, CALENDAR_POPOVER } from "./Calendar";
import { PickerField, type PickerFieldProps } from "./PickerField";
import { PickerSheet } from "./PickerSheet";
import { useDateFormatter } from "./useDateFormatter";

export interface DateFieldProps extends PickerFieldProps {
  /** "YYYY-MM-DD" */
  value: string | null;
  /** Receives null only when the field is `optional` and is cleared. */
  onChange: (date: string | null) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const formatDate = useDateFormatter();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const date = value || null;

  function selectDate(selectedDate: string | null): void {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <PickerField
        ref={anchorRef}
        icon={CalendarIcon}
        valueText={date ? formatDate(date, "D MMM YYYY") : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <PickerSheet
          anchorRef={anchorRef}
          popover={CALENDAR_POPOVER}
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={
            fieldProps.optional &&
            date && (
              <Button label={t("clear")} variant="secondary" onPress={() => selectDate(null)} />
            )
          }
        >
          <Calendar
            startDate={date}
            endDate={null}
            minDate={minDate}
            maxDate={maxDate}
            onDayPress={selectDate}
          />
        </PickerSheet>
      )}
    </>
  );
}
