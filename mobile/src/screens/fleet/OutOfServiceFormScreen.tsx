import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import { dateRangeSchema } from "../../components/form/dateRangeSchema";
import {
  type OutOfServicePeriod,
  useDeleteOutOfServicePeriod,
  useOutOfServicePeriod,
  useSaveOutOfServicePeriod,
} from "../../core/api/outOfServicePeriods";
import { useVessel } from "../../core/api/vessels";
import { useRouteParams } from "../../core/navigation/hooks";
import { DateRangeField } from "../../ui/DateRangeField";
import { TextField } from "../../ui/TextField";

const periodSchema = z.object({
  dates: dateRangeSchema,
  note: z.string().trim().max(200),
  updatedAt: z.string().optional(),
});

function toFormValues(period: OutOfServicePeriod | undefined): z.input<typeof periodSchema> {
  return {
    dates: { startDate: period?.startDate ?? null, endDate: period?.endDate ?? null },
    note: period?.note ?? "",
    updatedAt: period?.updatedAt,
  };
}

export function OutOfServiceFormScreen(): ReactElement {
  const { vesselId, periodId } = useRouteParams<"OutOfServiceForm">();
  return periodId ? <PeriodEditor periodId={periodId} /> : <PeriodForm vesselId={vesselId} />;
}

function PeriodEditor({ periodId }: { periodId: string }): ReactElement {
  const { t } = useTranslation("fleet");
  return (
    <FormLoader title={t("coverageKinds.out_of_service")} query={useOutOfServicePeriod(periodId)}>
      {(period) => <PeriodForm vesselId={period.vesselId} period={period} />}
    </FormLoader>
  );
}

function PeriodForm({
  vesselId,
  period,
}: {
  vesselId: string;
  period?: OutOfServicePeriod;
}): ReactElement {
  const { t } = useTranslation("fleet");
  const vessel = useVessel(vesselId).data;
  const form = useZodForm(periodSchema, toFormValues(period));
  const savePeriod = useSaveOutOfServicePeriod(period?.id);
  const deletePeriod = useDeleteOutOfServicePeriod();

  return (
    <FormScreen
      form={form}
      title={t("coverageKinds.out_of_service")}
      subtitle={vessel?.name}
      latestValues={period && toFormValues(period)}
      onSubmit={({ dates, ...values }) => savePeriod.mutateAsync({ vesselId, ...dates, ...values })}
      deletion={
        period && {
          label: t("outOfService.delete"),
          title: t("outOfService.deleteTitle"),
          message: t("outOfService.deleteMessage"),
          deletedMessage: t("outOfService.deleted"),
          onDelete: () => deletePeriod.mutateAsync(period.id),
        }
      }
    >
      <FormField form={form} name="dates">
        {(field) => (
          <DateRangeField
            label={t("outOfService.dates")}
            hint={t("outOfService.explanation")}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="note">
        {(field) => <TextField label={t("outOfService.note")} optional {...field} />}
      </FormField>
    </FormScreen>
  );
}
