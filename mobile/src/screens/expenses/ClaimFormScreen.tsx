import { type ReactElement, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { z } from "zod";

import { PhotoField } from "../../components/files";
import { FormField, FormScreen, OfflineEntryNotice, useZodForm } from "../../components/form";
import { CodedError, getErrorMessage } from "../../core/api/errors";
import { getToday } from "../../core/format/dates";
import { i18n } from "../../core/i18n/i18n";
import { useOpenTab, useRouteParams } from "../../core/navigation/hooks";
import type { LocalFile } from "../../platform/localFile";
import { sizes } from "../../theme";
import { ChoiceField } from "../../ui/ChoiceField";
import { Column } from "../../ui/Column";
import { DateField } from "../../ui/DateField";
import { Notice } from "../../ui/Notice";
import { Row } from "../../ui/Row";
import { SelectField } from "../../ui/SelectField";
import { TextField } from "../../ui/TextField";
import { amountSchema } from "./amountSchema";
import { categorySchema, claimOutbox } from "./claimOutbox";
import { CURRENCIES, useClaimSuggestions } from "./useClaimSuggestions";

const claimSchema = z.object({
  receipt: z
    .array(z.custom<LocalFile>())
    .min(1, { error: () => i18n.t("expenses:form.receiptRequired") }),
  amount: amountSchema,
  spentOn: z.string(),
  category: categorySchema,
  note: z.string().trim().max(500),
  // These two follow the suggestion until the user chooses.
  currency: z.string().optional(),
  vesselId: z.string().nullable().optional(),
});

export function ClaimFormScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const openTab = useOpenTab();
  const outboxItemId = useRouteParams<"ClaimForm">()?.outboxItemId;
  const queuedClaims = claimOutbox.useItems();
  const [failedClaim] = useState(() => queuedClaims.find(({ id }) => id === outboxItemId));
  const amountInput = useRef<TextInput>(null);
  const form = useZodForm(claimSchema, {
    receipt: failedClaim?.files ?? [],
    amount: "",
    spentOn: getToday(),
    category: "travel",
    note: "",
    ...failedClaim?.payload,
  });
  const suggestions = useClaimSuggestions(useWatch({ control: form.control, name: "spentOn" }));

  function queueClaim({
    receipt,
    currency = suggestions.currency,
    vesselId = suggestions.vesselId,
    ...values
  }: z.output<typeof claimSchema>): Promise<string> {
    return claimOutbox.enqueue(
      { ...values, currency, vesselId },
      { files: receipt, replacesId: failedClaim?.id },
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(failedClaim ? "form.editTitle" : "newClaim")}
      banner={<OfflineEntryNotice />}
      submitLabel={t("form.submit")}
      savedMessage={t("form.saved")}
      onSubmit={queueClaim}
      onSaved={() => openTab("MyExpenses")}
    >
      {failedClaim && (
        <Notice tone="danger" message={getErrorMessage(new CodedError(failedClaim.errors))} />
      )}
      <FormField form={form} name="receipt">
        {(field) => (
          <PhotoField
            {...field}
            label={t("fields.receipt")}
            allowPdf
            onChange={(files) => {
              field.onChange(files);
              if (files.length > 0 && !form.getValues("amount")) amountInput.current?.focus();
            }}
          />
        )}
      </FormField>
      <Row gap="md" align="flex-start">
        <FormField form={form} name="amount">
          {(field) => (
            <TextField
              {...field}
              ref={amountInput}
              label={t("fields.amount")}
              inputMode="decimal"
              grow
            />
          )}
        </FormField>
        <Column style={styles.currency}>
          <FormField form={form} name="currency">
            {({ value = suggestions.currency, ...field }) => (
              <SelectField
                {...field}
                label={t("fields.currency")}
                value={value}
                options={CURRENCIES.map((code) => ({
                  value: code,
                  label: code,
                  description: t(`currency.${code}`),
                }))}
              />
            )}
          </FormField>
        </Column>
      </Row>
      <FormField form={form} name="category">
        {(field) => (
          <ChoiceField
            {...field}
            label={t("fields.category")}
            options={categorySchema.options.map((value) => ({
              value,
              label: t(`category.${value}`),
            }))}
          />
        )}
      </FormField>
      <Row gap="md" align="flex-start">
        <FormField form={form} name="spentOn">
          {(field) => (
            <DateField
              {...field}
              label={t("fields.spentOn")}
              maxDate={getToday()}
              grow
              onChange={(date) => date && field.onChange(date)}
            />
          )}
        </FormField>
        <FormField form={form} name="vesselId">
          {({ value = suggestions.vesselId, ...field }) => (
            <SelectField<string | null>
              {...field}
              label={t("fields.vessel")}
              value={value}
              options={[...suggestions.vesselOptions, { value: null, label: t("form.noVessel") }]}
              grow
            />
          )}
        </FormField>
      </Row>
      <FormField form={form} name="note">
        {(field) => (
          <TextField
            {...field}
            label={t("fields.note")}
            placeholder={t("form.notePlaceholder")}
            optional
          />
        )}
      </FormField>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  currency: { minWidth: 2.25 * sizes.control },
});
