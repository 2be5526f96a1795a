import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "../theme";
import { FieldMessage, type FieldProps } from "./FieldFrame";
import { Column } from "./Column";
import { ListRow } from "./ListRow";

export interface SwitchFieldProps extends Pick<FieldProps, "label" | "hint" | "error"> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
}: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads this prop, which React Native's types do not declare.
  const webThumbProps = { activeThumbColor: colors.onBrand };
  return (
    <Column>
      <ListRow
        title={label}
        subtitle={hint}
        action={
          <Switch
            aria-label={label}
            value={value}
            disabled={disabled}
            onValueChange={onChange}
            trackColor={{ false: colors.fieldBorder, true: colors.brand }}
            thumbColor={colors.onBrand}
            {...webThumbProps}
          />
        }
      />
      <FieldMessage error={error} />
    </Column>
  );
}
