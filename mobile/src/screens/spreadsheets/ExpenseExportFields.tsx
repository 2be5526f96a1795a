import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EXPENSE_STATUSES, type ExpenseStatus } from "../../core/api/expenses";
import { ChoiceField } from "../../ui/ChoiceField";
import { SelectField } from "../../ui/SelectField";
import { SwitchField } from "../../ui/SwitchField";

interface ExpenseOptions {
  status: ExpenseStatus | undefined;
  dateBasis: "spent" | "paid";
  fileFormat: "xlsx" | "csv";
  includesReceipts: boolean;
}

interface ExpenseExportFieldsProps {
  options: ExpenseOptions;
  onChange: (options: ExpenseOptions) => void;
}

/** `status` comes from the URL, so it may be any text. */
export function getDefaultExpenseOptions(status: string | undefined): ExpenseOptions {
  return {
    status: EXPENSE_STATUSES.find((name) => name === status),
    dateBasis: "spent",
    fileFormat: "xlsx",
    includesReceipts: false,
  };
}

export function ExpenseExportFields({ options, onChange }: ExpenseExportFieldsProps): ReactElement {
  const { t } = useTranslation(["spreadsheets", "expenses"]);
  return (
    <>
      <SelectField<ExpenseStatus | "all">
        label={t("expenses:fields.status")}
        options={[
          { value: "all", label: t("export.allStatuses") },
          ...EXPENSE_STATUSES.map((value) => ({ value, label: t(`expenses:status.${value}`) })),
        ]}
        value={options.status ?? "all"}
        onChange={(status) =>
          onChange({
            ...options,
            status: status === "all" ? undefined : status,
            // Only a paid claim has a payment date.
            dateBasis: status === "paid" ? options.dateBasis : "spent",
          })
        }
      />
      {options.status === "paid" && (
        <ChoiceField
          label={t("export.dateBasis")}
          options={[
            { value: "spent", label: t("export.spentDate") },
            { value: "paid", label: t("export.paidDate") },
          ]}
          value={options.dateBasis}
          onChange={(dateBasis) => onChange({ ...options, dateBasis })}
        />
      )}
      <ChoiceField
        label={t("export.format")}
        options={[
          { value: "xlsx", label: "Excel" },
          { value: "csv", label: "CSV" },
        ]}
        value={options.fileFormat}
        onChange={(fileFormat) => onChange({ ...options, fileFormat })}
      />
      <SwitchField
        label={t("export.receipts")}
        hint={t("export.receiptsHint")}
        value={options.includesReceipts}
        onChange={(includesReceipts) => onChange({ ...options, includesReceipts })}
      />
    </>
  );
}
