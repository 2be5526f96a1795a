import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormScreen, useZodForm } from "../../components/form";
import { PhoneField, phoneSchema } from "../../components/form/PhoneField";
import { useUpdateMe } from "../../core/api/me";
import { useCurrentUser } from "../../core/session/session";

const ownPhoneSchema = z.object({ phone: phoneSchema });

export function PhoneFormScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const form = useZodForm(ownPhoneSchema, { phone: useCurrentUser().phone });
  const updateMe = useUpdateMe();
  return (
    <FormScreen form={form} title={t("phone.title")} onSubmit={updateMe.mutateAsync}>
      <FormField form={form} name="phone">
        {(field) => <PhoneField hint={t("phone.hint")} autoComplete="tel" {...field} />}
      </FormField>
    </FormScreen>
  );
}
