import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useRef, useState } from "react";
import type { View } from "react-native";

import { Button } from "./Button";
import { OptionSheet, type SelectOption } from "./OptionSheet";

interface FilterButtonProps<Value> {
  /** What is filtered on, such as "Vessel". */
  label: string;
  /** The option that turns the filter off. */
  allLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A pill that shows a list's filter and opens its options. It is dark while the filter is on. */
export function FilterButton<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactElement {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;
  const text = value === undefined ? allLabel : selectedLabel;

  function selectValue(selectedValue: Value | null): void {
    setIsOpen(false);
    onChange(selectedValue ?? undefined);
  }

  return (
    <>
      <Button
        ref={anchorRef}
        label={text}
        aria-label={`${label}: ${text}`}
        icon={ListFilter}
        variant={value === undefined ? "secondary" : "contrast"}
        compact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          anchorRef={anchorRef}
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value ?? null}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
