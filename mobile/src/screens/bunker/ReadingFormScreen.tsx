import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import {
  type BunkerReading,
  useBunkerReading,
  useCorrectReading,
  useDeleteReading,
} from "../../core/api/bunker";
import { useVessel } from "../../core/api/vessels";
import { formatDate, getToday, toTimestamp } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { useRouteParams } from "../../core/navigation/hooks";
import { DateField } from "../../ui/DateField";
import { Row } from "../../ui/Row";
import { TextField } from "../../ui/TextField";
import { TimeField } from "../../ui/TimeField";
import { counterSchema, levelSchema, takenAtSchema, toDateAndTime } from "./readingSchema";

const schema = takenAtSchema.safeExtend({
  levelLitres: levelSchema,
  counterReading: counterSchema,
  updatedAt: z.string(),
});

function toFormValues(reading: BunkerReading): z.input<typeof schema> {
  return {
    ...toDateAndTime(reading.takenAt),
    levelLitres: String(reading.levelLitres),
    counterReading: String(reading.counterReading ?? ""),
    updatedAt: reading.updatedAt,
  };
}

export function ReadingFormScreen(): ReactElement {
  const { t } = useTranslation("bunker");
  const { readingId } = useRouteParams<"BunkerReadingForm">();
  return (
    <FormLoader title={t("correction.title")} query={useBunkerReading(readingId)}>
      {(reading) => <ReadingForm reading={reading} />}
    </FormLoader>
  );
}

function ReadingForm({ reading }: { reading: BunkerReading }): ReactElement {
  const { t } = useTranslation("bunker");
  const correctReading = useCorrectReading(reading.id);
  const deleteReading = useDeleteReading(reading.id);
  const { data: vessel } = useVessel(reading.vesselId);
  const storedValues = toFormValues(reading);
  const form = useZodForm(schema, storedValues);

  function saveCorrection({ date, time, ...values }: z.output<typeof schema>): Promise<unknown> {
    // The form shows no seconds, so an unchanged time is left as it is stored.
    const isSameTime = date === storedValues.date && time === storedValues.time;
    return correctReading.mutateAsync({
      ...values,
      takenAt: isSameTime ? undefined : toTimestamp(date, time),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t("correction.title")}
      subtitle={vessel?.name}
      latestValues={storedValues}
      onSubmit={saveCorrection}
      deletion={{
        label: t("correction.delete"),
        title: t("correction.deleteTitle"),
        message: t("correction.deleteMessage", {
          litres: formatLitres(reading.levelLitres),
          day: formatDate(reading.takenAt),
        }),
        deletedMessage: t("correction.deleted"),
        onDelete: deleteReading.mutateAsync,
      }}
    >
      <FormField form={form} name="levelLitres">
        {(field) => <TextField label={t("levelInLitres")} inputMode="numeric" {...field} />}
      </FormField>
      <FormField form={form} name="counterReading">
        {(field) => (
          <TextField label={t("counterReading")} optional inputMode="numeric" {...field} />
        )}
      </FormField>
      <Row gap="md" align="flex-start">
        <FormField form={form} name="date">
          {(field) => <DateField label={t("date")} maxDate={getToday()} grow {...field} />}
        </FormField>
        <FormField form={form} name="time">
          {(field) => <TimeField label={t("time")} grow {...field} />}
        </FormField>
      </Row>
    </FormScreen>
  );
}
