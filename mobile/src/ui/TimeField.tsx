import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";

import { Icon } from "./Icon";
import { TextField, type TextFieldProps } from "./TextField";

const TYPED_TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.,hu ]?([0-5]\d))?$/;

/** Reads "8", "830", "8.30" or "08:30" as "HH:mm". Returns other text unchanged. */
export function normalizeTime(text: string): string {
  const [, hours, minutes = "00"] = TYPED_TIME_PATTERN.exec(text.trim()) ?? [];
  return hours === undefined ? text : `${hours.padStart(2, "0")}:${minutes}`;
}

/** A 24-hour time. `onChange` receives "HH:mm", or the typed text when that is not a time. */
export function TimeField({
  value,
  onChange,
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChange(text: string): void {
    setTypedText(text);
    onChange(normalizeTime(text));
  }

  function handleBlur(): void {
    setTypedText(null);
    onBlur?.();
  }

  return (
    <TextField
      value={typedText !== null && normalizeTime(typedText) === value ? typedText : value}
      onChange={handleChange}
      onBlur={handleBlur}
      inputMode="numeric"
      placeholder="--:--"
      selectTextOnFocus
      trailing={!fieldProps.flag && <Icon icon={Clock} color="secondary" />}
      {...fieldProps}
    />
  );
}
