import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormScreen, useZodForm } from "../../components/form";
import { PhoneField, phoneSchema } from "../../components/form/PhoneField";
import { useUpdateCompany } from "../../core/api/company";
import { useCurrentUser } from "../../core/session/session";
import { SelectField } from "../../ui/SelectField";
import { TextField } from "../../ui/TextField";
import { WATERWAY_TIME_ZONES, formatTimeZone } from "./timeZones";

const companySchema = z.object({
  name: z.string().trim().min(1).max(100),
  phone: phoneSchema,
  timeZone: z.string(),
});

export function CompanyFormScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { company } = useCurrentUser();
  const form = useZodForm(companySchema, company);
  const updateCompany = useUpdateCompany();
  const timeZoneOptions = [...new Set([company.timeZone, ...WATERWAY_TIME_ZONES])].map((value) => ({
    value,
    label: formatTimeZone(value),
  }));

  return (
    <FormScreen form={form} title={t("company.edit")} onSubmit={updateCompany.mutateAsync}>
      <FormField form={form} name="name">
        {(field) => <TextField label={t("company.name")} autoCapitalize="words" {...field} />}
      </FormField>
      <FormField form={form} name="phone">
        {(field) => <PhoneField hint={t("company.phoneHint")} {...field} />}
      </FormField>
      <FormField form={form} name="timeZone">
        {(field) => (
          <SelectField
            label={t("company.timeZone")}
            hint={t("company.timeZoneHint")}
            options={timeZoneOptions}
            {...field}
          />
        )}
      </FormField>
    </FormScreen>
  );
}
