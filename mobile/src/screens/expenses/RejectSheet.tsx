import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormError, FormField, useFormSubmit, useZodForm } from "../../components/form";
import { type Expense, rejectExpenses } from "../../core/api/expenses";
import { i18n } from "../../core/i18n/i18n";
import { playHaptic } from "../../platform/haptics";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { showToast } from "../../ui/Toast";
import { describeClaims } from "./claimText";

const rejectionSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t("expenses:actions.reasonRequired") })
    .max(500),
});

export interface StatusDialogProps {
  expenses: readonly Expense[];
  onDone: () => void;
  onClose: () => void;
}

export function RejectSheet({ expenses, onDone, onClose }: StatusDialogProps): ReactElement {
  const { t } = useTranslation("expenses");
  const isWide = useIsWide();
  const count = expenses.length;
  const form = useZodForm(rejectionSchema, { reason: "" });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ reason }) => {
    await rejectExpenses(expenses, reason);
    playHaptic("success");
    showToast({ message: t("actions.rejected", { count }) });
    onDone();
  });

  return (
    <Sheet
      isOpen
      title={t("actions.rejectTitle", { count })}
      subtitle={describeClaims(expenses)}
      onClose={onClose}
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t("actions.rejectTitle", { count })}
            variant="danger"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormField form={form} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={t("fields.reason")}
            hint={t("actions.reasonHint")}
            multiline
            autoFocus
            // In a browser this makes Enter submit, and Shift+Enter start a new line.
            blurOnSubmit={isWide}
            onSubmitEditing={isWide ? submit : undefined}
          />
        )}
      </FormField>
    </Sheet>
  );
}
