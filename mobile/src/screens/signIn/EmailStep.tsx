import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormError, FormField, useZodForm } from "../../components/form";
import { useRequestCode } from "../../core/api/auth";
import { useSessionStore } from "../../core/session/session";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/Column";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { getSignInErrorMessage } from "./getSignInErrorMessage";

const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail })),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation("signIn");
  const wasSessionRevoked = useSessionStore((state) => state.endReason === "revoked");
  const isWide = useIsWide();
  const form = useZodForm(emailSchema, { email: initialEmail });
  const requestCode = useRequestCode();

  const submit = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Column gap="xl">
      <Column gap="sm">
        <Text role="heading" aria-level={1} variant="title">
          {t("emailTitle")}
        </Text>
        <Text color="secondary">{t("emailMessage")}</Text>
      </Column>
      {wasSessionRevoked && <Notice message={t("sessionEnded")} />}
      <FormField form={form} name="email">
        {(field) => (
          <TextField
            {...field}
            label={t("email")}
            autoFocus={isWide}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
        )}
      </FormField>
      <FormError error={getSignInErrorMessage(requestCode.error)} />
      <Button label={t("sendCode")} isLoading={requestCode.isPending} onPress={submit} />
    </Column>
  );
}
