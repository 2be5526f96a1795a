import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { FormField, type ZodForm } from "../../../components/form";
import { VesselField } from "../../../components/VesselField";
import type { Assignment } from "../../../core/api/assignments";
import { useAvailability } from "../../../core/api/plans";
import { DateRangeField } from "../../../ui/DateRangeField";
import { FieldPair } from "../../../ui/FieldPair";
import { Row } from "../../../ui/Row";
import { TextField } from "../../../ui/TextField";
import { TimeField } from "../../../ui/TimeField";
import { RoleField, suggestRole } from "../fields";
import { PersonField } from "../PersonField";
import { parsePeriod, type assignmentSchema, type AssignmentValues } from "./assignmentSchema";

interface AssignmentFieldsProps {
  form: ZodForm<AssignmentValues, z.output<typeof assignmentSchema>>;
  /** The assignment that is being edited. */
  assignment?: Assignment;
  /** Choosing a person sets their usual role, until the planner sets one. */
  suggestsRole?: boolean;
}

export function AssignmentFields({
  form,
  assignment,
  suggestsRole,
}: AssignmentFieldsProps): ReactElement {
  const { t } = useTranslation("planning");
  const [dates, startTime, endTime, roleOnBoard] = useWatch({
    control: form.control,
    name: ["dates", "startTime", "endTime", "roleOnBoard"],
  });
  const availability = useAvailability(parsePeriod({ dates, startTime, endTime }), assignment?.id);

  return (
    <>
      <FormField form={form} name="vesselId">
        {(field) => <VesselField {...field} />}
      </FormField>
      <FormField form={form} name="dates">
        {(field) => <DateRangeField label={t("fields.dates")} {...field} />}
      </FormField>
      <Row gap="md" align="flex-start">
        {(["startTime", "endTime"] as const).map((name) => (
          <FormField key={name} form={form} name={name}>
            {(field) => <TimeField label={t(`fields.${name}`)} grow {...field} />}
          </FormField>
        ))}
      </Row>
      <FieldPair>
        <FormField form={form} name="userId">
          {(field) => (
            <PersonField
              {...field}
              label={t("fields.person")}
              availability={availability}
              roleOnBoard={roleOnBoard}
              extraOption={assignment && { value: assignment.userId, label: assignment.userName }}
              onRoleSuggested={suggestsRole ? (role) => suggestRole(form, role) : undefined}
            />
          )}
        </FormField>
        <FormField form={form} name="roleOnBoard">
          {(field) => <RoleField {...field} />}
        </FormField>
      </FieldPair>
      <FormField form={form} name="note">
        {(field) => (
          <TextField label={t("fields.note")} hint={t("form.noteHint")} optional {...field} />
        )}
      </FormField>
    </>
  );
}
