import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import { PhoneField, phoneSchema } from "../../components/form/PhoneField";
import { type User, useSaveUser, useUser } from "../../core/api/users";
import { LANGUAGES, LANGUAGE_OPTIONS, getLanguage, i18n } from "../../core/i18n/i18n";
import { useRouteParams } from "../../core/navigation/hooks";
import { sizes } from "../../theme";
import { ChoiceField } from "../../ui/ChoiceField";
import { FieldPair } from "../../ui/FieldPair";
import { SelectField } from "../../ui/SelectField";
import { SwitchField } from "../../ui/SwitchField";
import { TextField } from "../../ui/TextField";

const ROLES = ["crew", "captain", "office"] as const;
const RANKS = ["helmsman", "boatman", "deckhand", "apprentice", "engineer"] as const;
const USUAL_NOTICE_DAYS = [0, 1, 2, 3, 5, 7, 14, 30];

const personSchema = z.object({
  name: z.string().trim().min(1).max(100),
  email: z
    .string()
    .trim()
    .refine((email) => email === "" || z.regexes.unicodeEmail.test(email), {
      error: () => i18n.t("errors:invalidEmail"),
    }),
  phone: phoneSchema,
  role: z.enum(ROLES),
  language: z.enum(LANGUAGES),
  rank: z.enum(RANKS).nullable(),
  noticeDays: z.number(),
  travelsByAir: z.boolean(),
  updatedAt: z.string().optional(),
});

function toFormValues(person: User | undefined): z.input<typeof personSchema> {
  if (person) return { ...person, email: person.email ?? "" };
  return {
    name: "",
    email: "",
    phone: "",
    role: "crew",
    language: getLanguage(),
    rank: null,
    noticeDays: 0,
    travelsByAir: false,
  };
}

export function PersonFormScreen(): ReactElement {
  const userId = useRouteParams<"PersonForm">()?.userId;
  return userId ? <PersonEditor userId={userId} /> : <PersonForm />;
}

function PersonEditor({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation("people");
  return (
    <FormLoader title={t("edit")} query={useUser(userId)}>
      {(person) => <PersonForm person={person} />}
    </FormLoader>
  );
}

function PersonForm({ person }: { person?: User }): ReactElement {
  const { t } = useTranslation(["people", "common"]);
  const form = useZodForm(personSchema, toFormValues(person));
  const [email, role] = useWatch({ control: form.control, name: ["email", "role"] });
  const saveUser = useSaveUser(person?.id);

  const sendsInvitation = !person && email.trim() !== "";
  const roleOptions = ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  const noticeOptions = [...new Set([...USUAL_NOTICE_DAYS, person?.noticeDays ?? 0])]
    .sort((first, second) => first - second)
    .map((count) => ({ value: count, label: t("dayCount", { count }) }));
  const rankOptions = [
    { value: null, label: t("noRank") },
    ...RANKS.map((value) => ({ value, label: t(`ranks.${value}`) })),
  ];

  return (
    <FormScreen
      form={form}
      title={person ? t("edit") : t("add")}
      width={sizes.readingWidth}
      subtitle={person?.name}
      submitLabel={sendsInvitation ? t("saveAndInvite") : undefined}
      savedMessage={sendsInvitation ? t("invitationSent") : undefined}
      latestValues={person && toFormValues(person)}
      onSubmit={saveUser.mutateAsync}
    >
      <FieldPair>
        <FormField form={form} name="name">
          {(field) => (
            <TextField
              label={t("fields.name")}
              autoFocus={!person}
              autoCapitalize="words"
              autoCorrect={false}
              autoComplete="off"
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="role">
          {(field) => (
            <ChoiceField
              label={t("fields.role")}
              hint={t(`roleHints.${role}`)}
              options={roleOptions}
              {...field}
            />
          )}
        </FormField>
      </FieldPair>
      <FieldPair>
        <FormField form={form} name="email">
          {(field) => (
            <TextField
              label={t("fields.email")}
              hint={t("emailHint")}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
              optional
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="phone">
          {(field) => <PhoneField {...field} />}
        </FormField>
      </FieldPair>
      <FieldPair>
        <FormField form={form} name="language">
          {(field) => (
            <ChoiceField label={t("fields.language")} options={LANGUAGE_OPTIONS} {...field} />
          )}
        </FormField>
        {role === "crew" && (
          <FormField form={form} name="rank">
            {(field) => (
              <SelectField label={t("fields.rank")} options={rankOptions} optional {...field} />
            )}
          </FormField>
        )}
      </FieldPair>
      <FieldPair align="center">
        <FormField form={form} name="noticeDays">
          {(field) => (
            <SelectField
              label={t("fields.noticeDays")}
              hint={t("noticeDaysHint")}
              options={noticeOptions}
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="travelsByAir">
          {(field) => (
            <SwitchField label={t("fields.travelsByAir")} hint={t("travelsByAirHint")} {...field} />
          )}
        </FormField>
      </FieldPair>
    </FormScreen>
  );
}
