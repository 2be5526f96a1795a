import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../components/form/FormError";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { Button } from "../../ui/Button";
import { SelectField } from "../../ui/SelectField";
import { Sheet } from "../../ui/Sheet";
import type { ImportFlow, Review } from "./useImport";

const IGNORED = "ignored";

interface MappingSheetProps extends Review {
  flow: ImportFlow;
  onClose: () => void;
}

export function MappingSheet({ flow, source, preview, onClose }: MappingSheetProps): ReactElement {
  const { t } = useTranslation("spreadsheets");
  const [mapping, setMapping] = useState(preview.columns.map((column) => column.fieldName));
  const options = [
    { value: IGNORED, label: t("mapping.ignore") },
    ...preview.fields.map(({ name, label }) => ({ value: name, label })),
  ];

  /** A field has at most one column, so it leaves the column that had it. */
  function assignField(columnIndex: number, fieldName: string | null): void {
    const clearedMapping = mapping.map((name) => (name === fieldName ? null : name));
    setMapping(clearedMapping.map((name, index) => (index === columnIndex ? fieldName : name)));
  }

  return (
    <Sheet
      isOpen
      title={t("mapping.edit")}
      subtitle={t("mapping.hint")}
      onClose={onClose}
      footer={
        <>
          <FormError error={getOptionalErrorMessage(flow.error)} />
          <Button
            label={t("mapping.apply")}
            isLoading={flow.isReading}
            onPress={() =>
              flow.loadPreview(
                { ...source, mapping, sheetName: preview.sheetName || undefined },
                onClose,
              )
            }
          />
        </>
      }
    >
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t("mapping.sheet")}
          options={preview.sheetNames.map((value) => ({ value, label: value }))}
          value={preview.sheetName}
          disabled={flow.isReading}
          onChange={(sheetName) => flow.loadPreview({ file: source.file, sheetName })}
        />
      )}
      {preview.columns.map(
        ({ letter, header, sample }, index) =>
          Boolean(header || sample) && (
            <SelectField
              key={letter}
              label={header ? `${letter} · ${header}` : letter}
              hint={sample ? t("mapping.sample", { sample }) : undefined}
              options={options}
              value={mapping[index] ?? IGNORED}
              onChange={(value) => assignField(index, value === IGNORED ? null : value)}
            />
          ),
      )}
    </Sheet>
  );
}
