import { useRef, useState, type ReactElement } from "react";
import type { View } from "react-native";

import { OptionSheet, type SelectOption } from "./OptionSheet";
import { PickerField, type PickerFieldProps } from "./PickerField";

export interface SelectFieldProps<Value> extends PickerFieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        ref={anchorRef}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          anchorRef={anchorRef}
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
