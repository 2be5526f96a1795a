import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormError, FormField, useFormSubmit, useZodForm } from "../../components/form";
import { type Expense, useSetEuroAmount } from "../../core/api/expenses";
import { formatMoney } from "../../core/format/money";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { showToast } from "../../ui/Toast";
import { amountSchema } from "./amountSchema";
import { describePurchase } from "./claimText";

const euroAmountSchema = z.object({
  reimbursedEur: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amountSchema.nullable()),
});

interface EuroAmountSheetProps {
  expense: Expense;
  onClose: () => void;
}

export function EuroAmountSheet({ expense, onClose }: EuroAmountSheetProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const setEuroAmount = useSetEuroAmount(expense);
  const form = useZodForm(euroAmountSchema, { reimbursedEur: expense.reimbursedEur ?? "" });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ reimbursedEur }) => {
    await setEuroAmount.mutateAsync(reimbursedEur);
    showToast({ message: t("common:saved") });
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={expense.userName}
      subtitle={describePurchase(expense)}
      onClose={onClose}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("common:save")} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField form={form} name="reimbursedEur">
        {(field) => (
          <TextField
            {...field}
            label={t("fields.reimbursedEur")}
            hint={t("actions.euroAmountHint", {
              amount: formatMoney(expense.amount, expense.currency),
            })}
            inputMode="decimal"
            autoFocus
            onSubmitEditing={submit}
          />
        )}
      </FormField>
    </Sheet>
  );
}
