import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { sizes, spacing } from "../theme";
import { BareInput, type BareInputProps } from "./BareInput";
import { FieldFrame, useFieldBoxStyles, type FieldProps } from "./FieldFrame";
import { IconLabel } from "./IconLabel";

export interface TextFieldProps
  extends
    FieldProps,
    Omit<BareInputProps, "onChange" | "onChangeText" | "onBlur" | "onFocus" | "style"> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** A short text that marks the value as one to check. It tints the field amber. */
  flag?: string;
  /** A unit or a control at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  optional,
  grow,
  flag,
  trailing,
  onChange,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional} grow={grow}>
      <View
        style={[
          boxStyles.box,
          Boolean(flag) && boxStyles.flagged,
          Boolean(error) && boxStyles.invalid,
          isFocused && boxStyles.focused,
        ]}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChangeText={(text) => onChange(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {flag ? <IconLabel icon={TriangleAlert} label={flag} tone="warning" /> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});
