import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { FormField, timeSchema, type ZodForm } from "../../../components/form";
import { VesselField } from "../../../components/VesselField";
import { useAvailability } from "../../../core/api/plans";
import { addDays, DAYS_PER_WEEK, toTimestamp } from "../../../core/format/dates";
import type { Period } from "../../../core/format/periods";
import { DateField } from "../../../ui/DateField";
import { FieldPair } from "../../../ui/FieldPair";
import { Row } from "../../../ui/Row";
import { TimeField } from "../../../ui/TimeField";
import { RoleField, suggestRole } from "../fields";
import { PersonField } from "../PersonField";
import { PatternField } from "./PatternField";
import type { rotationSchema, RotationValues } from "./rotationSchema";

interface RotationFieldsProps {
  form: ZodForm<RotationValues, z.output<typeof rotationSchema>>;
}

export function RotationFields({ form }: RotationFieldsProps): ReactElement {
  const { t } = useTranslation(["rotations", "planning"]);
  const [roleOnBoard, weeks, startDate, changeTime] = useWatch({
    control: form.control,
    name: ["roleOnBoard", "weeks", "startDate", "changeTime"],
  });

  function getPeriod(startWeek: number, endWeek: number): Period | undefined {
    if (!startDate || !timeSchema.safeParse(changeTime).success) return undefined;
    const getChangeTime = (week: number): string =>
      toTimestamp(addDays(startDate, week * DAYS_PER_WEEK), changeTime);
    return { start: getChangeTime(startWeek), end: getChangeTime(endWeek) };
  }

  // The pickers check each person's first period. The preview checks all of them.
  const availability = useAvailability(getPeriod(0, weeks.weeksOn));
  const partnerAvailability = useAvailability(
    getPeriod(weeks.weeksOn, weeks.weeksOn + weeks.weeksOff),
  );

  return (
    <>
      <FormField form={form} name="vesselId">
        {(field) => <VesselField {...field} />}
      </FormField>
      <FormField form={form} name="weeks">
        {(field) => <PatternField {...field} />}
      </FormField>
      <Row gap="md" align="flex-start">
        <FormField form={form} name="startDate">
          {(field) => <DateField label={t("startDate")} grow {...field} />}
        </FormField>
        <FormField form={form} name="changeTime">
          {(field) => <TimeField label={t("changeTime")} grow {...field} />}
        </FormField>
      </Row>
      <FieldPair>
        <FormField form={form} name="userId">
          {(field) => (
            <PersonField
              label={t("planning:fields.person")}
              availability={availability}
              onRoleSuggested={(role) => suggestRole(form, role)}
              roleOnBoard={roleOnBoard}
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="partnerId">
          {(field) => (
            <PersonField
              label={t("partner")}
              hint={t("partnerHint")}
              availability={partnerAvailability}
              roleOnBoard={roleOnBoard}
              extraOption={{ value: "", label: t("noPartner") }}
              {...field}
            />
          )}
        </FormField>
      </FieldPair>
      <FieldPair>
        <FormField form={form} name="roleOnBoard">
          {(field) => <RoleField {...field} />}
        </FormField>
        <FormField form={form} name="untilDate">
          {(field) => (
            <DateField
              label={t("untilDate")}
              hint={t("untilHint")}
              minDate={startDate ?? undefined}
              {...field}
            />
          )}
        </FormField>
      </FieldPair>
    </>
  );
}
