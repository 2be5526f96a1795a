import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import { dateRangeSchema } from "../../components/form/dateRangeSchema";
import {
  type Absence,
  useAbsence,
  useDeleteAbsence,
  useSaveAbsence,
} from "../../core/api/absences";
import { useUser } from "../../core/api/users";
import { addDays, getToday } from "../../core/format/dates";
import { useRouteParams } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { ChoiceField } from "../../ui/ChoiceField";
import { DateRangeField } from "../../ui/DateRangeField";
import { LeaveRequestForm } from "./LeaveRequestForm";
import { ASSIGNMENT_ACTIONS, OverlapChoice } from "./OverlapChoice";
import { useFindRelief } from "./useFindRelief";

const ABSENCE_KINDS = ["leave", "sick", "training"] as const;
const DEFAULT_SICK_DAY_COUNT = 7;

const absenceSchema = z.object({
  kind: z.enum(ABSENCE_KINDS),
  dates: dateRangeSchema,
  assignmentAction: z.enum(ASSIGNMENT_ACTIONS),
  updatedAt: z.string().optional(),
});

type AbsenceValues = z.input<typeof absenceSchema>;

function toFormValues({ kind, startDate, endDate, updatedAt }: Absence): AbsenceValues {
  return { kind, dates: { startDate, endDate }, assignmentAction: "split", updatedAt };
}

function getNewValues(isSickReport: boolean): AbsenceValues {
  const dates = isSickReport
    ? { startDate: getToday(), endDate: addDays(getToday(), DEFAULT_SICK_DAY_COUNT - 1) }
    : { startDate: null, endDate: null };
  return { kind: isSickReport ? "sick" : "leave", dates, assignmentAction: "split" };
}

/** The office records any absence; everyone else can only request their own leave. */
export function AbsenceFormScreen(): ReactElement {
  const user = useCurrentUser();
  const { userId = user.id, absenceId, kind } = useRouteParams<"AbsenceForm">() ?? {};
  if (user.role !== "office") return <LeaveRequestForm />;
  if (absenceId) return <AbsenceEditor absenceId={absenceId} />;
  return <AbsenceForm userId={userId} isSickReport={kind === "sick"} />;
}

function AbsenceEditor({ absenceId }: { absenceId: string }): ReactElement {
  const { t } = useTranslation("people");
  return (
    <FormLoader title={t("absence.edit")} query={useAbsence(absenceId)}>
      {(absence) => <AbsenceForm userId={absence.userId} absence={absence} />}
    </FormLoader>
  );
}

interface AbsenceFormProps {
  userId: string;
  absence?: Absence;
  isSickReport?: boolean;
}

function AbsenceForm({ userId, absence, isSickReport = false }: AbsenceFormProps): ReactElement {
  const { t } = useTranslation("people");
  const person = useUser(userId).data;
  const form = useZodForm(
    absenceSchema,
    absence ? toFormValues(absence) : getNewValues(isSickReport),
  );
  const [kind, { startDate, endDate }] = useWatch({
    control: form.control,
    name: ["kind", "dates"],
  });
  const saveAbsence = useSaveAbsence(absence?.id);
  const deleteAbsence = useDeleteAbsence();
  const findRelief = useFindRelief();
  const kindOptions = ABSENCE_KINDS.map((value) => ({ value, label: t(`absenceKinds.${value}`) }));
  const affectsAssignments = !absence || absence.status === "approved";

  return (
    <FormScreen
      form={form}
      title={absence ? t("absence.edit") : t("absence.add")}
      subtitle={person?.name}
      latestValues={absence && toFormValues(absence)}
      onSubmit={({ dates, ...values }) => saveAbsence.mutateAsync({ userId, ...dates, ...values })}
      onSaved={findRelief}
      deletion={
        absence && {
          label: t("absence.delete"),
          title: t("absence.deleteTitle"),
          message: t("absence.deleteMessage"),
          deletedMessage: t("absence.deleted"),
          onDelete: () => deleteAbsence.mutateAsync(absence.id),
        }
      }
    >
      <FormField form={form} name="kind">
        {(field) => (
          <ChoiceField
            label={t("absence.kind")}
            hint={kind === "sick" ? t("absence.sickHint") : undefined}
            options={kindOptions}
            {...field}
          />
        )}
      </FormField>
      <FormField form={form} name="dates">
        {(field) => <DateRangeField label={t("absence.dates")} {...field} />}
      </FormField>
      {affectsAssignments && startDate && endDate && (
        <FormField form={form} name="assignmentAction">
          {(field) => (
            <OverlapChoice userId={userId} startDate={startDate} endDate={endDate} {...field} />
          )}
        </FormField>
      )}
    </FormScreen>
  );
}
