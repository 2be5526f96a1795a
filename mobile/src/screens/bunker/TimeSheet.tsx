import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormField, useFormSubmit, useZodForm } from "../../components/form";
import { getToday, toTimestamp } from "../../core/format/dates";
import { Button } from "../../ui/Button";
import { DateField } from "../../ui/DateField";
import { DialogButtons } from "../../ui/DialogButtons";
import { Row } from "../../ui/Row";
import { Sheet } from "../../ui/Sheet";
import { TimeField } from "../../ui/TimeField";
import { takenAtSchema, toDateAndTime } from "./readingSchema";

interface TimeSheetProps {
  /** Null stands for the time of saving. */
  value: string | null;
  onChange: (takenAt: string | null) => void;
  onClose: () => void;
}

export function TimeSheet({ value, onChange, onClose }: TimeSheetProps): ReactElement {
  const { t } = useTranslation(["bunker", "common"]);
  const [openedAt] = useState(Date.now);
  const form = useZodForm(takenAtSchema, toDateAndTime(value ?? openedAt));

  function chooseTime(takenAt: string | null): void {
    onChange(takenAt);
    onClose();
  }

  const { submit } = useFormSubmit(form, async ({ date, time }) =>
    chooseTime(toTimestamp(date, time)),
  );
  return (
    <Sheet
      isOpen
      title={t("quick.timeTitle")}
      onClose={onClose}
      footer={
        <DialogButtons>
          <Button label={t("common:done")} onPress={submit} />
          {value && (
            <Button
              label={t("quick.useNow")}
              variant="secondary"
              onPress={() => chooseTime(null)}
            />
          )}
        </DialogButtons>
      }
    >
      <Row gap="md" align="flex-start">
        <FormField form={form} name="date">
          {(field) => <DateField label={t("date")} maxDate={getToday()} grow {...field} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <TimeField label={t("time")} grow {...field} onSubmitEditing={submit} />}
        </FormField>
      </Row>
    </Sheet>
  );
}
