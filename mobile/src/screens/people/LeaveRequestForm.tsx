import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormScreen, useZodForm } from "../../components/form";
import { dateRangeSchema } from "../../components/form/dateRangeSchema";
import { useSaveAbsence } from "../../core/api/absences";
import { getToday } from "../../core/format/dates";
import { DateRangeField } from "../../ui/DateRangeField";
import { Notice } from "../../ui/Notice";

const leaveSchema = z.object({ dates: dateRangeSchema });

export function LeaveRequestForm(): ReactElement {
  const { t } = useTranslation("people");
  const form = useZodForm(leaveSchema, { dates: { startDate: null, endDate: null } });
  const saveAbsence = useSaveAbsence();
  return (
    <FormScreen
      form={form}
      title={t("leave.request")}
      submitLabel={t("leave.send")}
      savedMessage={t("leave.sent")}
      onSubmit={({ dates }) => saveAbsence.mutateAsync({ kind: "leave", ...dates })}
    >
      <FormField form={form} name="dates">
        {(field) => <DateRangeField label={t("absence.dates")} minDate={getToday()} {...field} />}
      </FormField>
      <Notice message={t("leave.explanation")} />
    </FormScreen>
  );
}
