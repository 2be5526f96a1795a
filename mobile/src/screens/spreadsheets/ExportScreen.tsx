import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../components/form/FormError";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { EXPORT_KINDS, saveExport } from "../../core/api/spreadsheets";
import { getToday } from "../../core/format/dates";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { playHaptic } from "../../platform/haptics";
import { Button } from "../../ui/Button";
import { DateRangeField } from "../../ui/DateRangeField";
import { FormFrame } from "../../ui/FormFrame";
import { SelectField } from "../../ui/SelectField";
import { ExpenseExportFields, getDefaultExpenseOptions } from "./ExpenseExportFields";
import { PERIOD_PRESETS, type PeriodPreset, getPresetDates } from "./exportPeriods";

export function ExportScreen(): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const navigation = useAppNavigation();
  const params = useRouteParams<"Export">();
  const kind = EXPORT_KINDS.find((name) => name === params.kind) ?? "expenses";
  const defaultPreset = kind === "plan" ? "thisYear" : "thisMonth";
  const [preset, setPreset] = useState<PeriodPreset | null>(defaultPreset);
  const [dates, setDates] = useState(() => getPresetDates(defaultPreset, getToday()));
  const [expenseOptions, setExpenseOptions] = useState(getDefaultExpenseOptions(params.status));

  const download = useMutation({
    mutationFn: () =>
      saveExport(
        kind,
        { ...dates, ...(kind === "expenses" && expenseOptions) },
        t(`kinds.${kind}.name`),
      ),
    onSuccess: () => playHaptic("success"),
    onError: () => playHaptic("error"),
  });

  return (
    <FormFrame
      title={t(`kinds.${kind}.title`)}
      subtitle={t(`kinds.${kind}.hint`)}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError error={getOptionalErrorMessage(download.error)} />
          <Button
            icon={Download}
            label={t("export.action")}
            isLoading={download.isPending}
            onPress={() => download.mutate(undefined, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      <SelectField
        label={t("export.period")}
        placeholder={t("export.customPeriod")}
        options={PERIOD_PRESETS.map((value) => ({ value, label: t(`export.presets.${value}`) }))}
        value={preset}
        onChange={(value) => {
          setPreset(value);
          setDates(getPresetDates(value, getToday()));
        }}
      />
      <DateRangeField
        label={t("export.dates")}
        value={dates}
        onChange={(range) => {
          setPreset(null);
          setDates(range);
        }}
      />
      {kind === "expenses" && (
        <ExpenseExportFields options={expenseOptions} onChange={setExpenseOptions} />
      )}
    </FormFrame>
  );
}
