import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormField, useFormSubmit, useZodForm } from "../../components/form";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/TextField";
import { counterSchema } from "./readingSchema";

const schema = z.object({ counterReading: counterSchema });

interface CounterSheetProps {
  value: number | null;
  onChange: (counterReading: number | null) => void;
  onClose: () => void;
}

export function CounterSheet({ value, onChange, onClose }: CounterSheetProps): ReactElement {
  const { t } = useTranslation(["bunker", "common"]);
  const form = useZodForm(schema, { counterReading: String(value ?? "") });
  const { submit } = useFormSubmit(form, async ({ counterReading }) => {
    onChange(counterReading);
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={t("counterReading")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={submit} />}
    >
      <FormField form={form} name="counterReading">
        {(field) => (
          <TextField
            label={t("counterReading")}
            optional
            inputMode="numeric"
            autoFocus
            {...field}
            onSubmitEditing={submit}
          />
        )}
      </FormField>
    </Sheet>
  );
}
