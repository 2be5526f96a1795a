import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type View } from "react-native";

import { FieldFrame, useFieldBoxStyles, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
  /** Tints the field amber, as a value to check. */
  isFlagged?: boolean;
}

interface PickerButtonProps extends PickerFieldProps {
  ref: Ref<View>;
  valueText: string | undefined;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  ref,
  valueText,
  placeholder,
  icon = ChevronDown,
  leading,
  disabled,
  isFlagged,
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation("common");
  const boxStyles = useFieldBoxStyles();
  const text = valueText ?? placeholder ?? t("choose");

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        ref={ref}
        aria-label={`${fieldProps.label}: ${text}`}
        feedback="highlight"
        disabled={disabled}
        onPress={openPicker}
        style={[
          boxStyles.box,
          isFlagged && boxStyles.flagged,
          Boolean(fieldProps.error) && boxStyles.invalid,
        ]}
      >
        {leading}
        <Text variant="input" color={valueText === undefined ? "secondary" : "primary"} grow>
          {text}
        </Text>
        <Icon icon={icon} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
