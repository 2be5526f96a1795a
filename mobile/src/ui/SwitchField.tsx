import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";

import { useTheme } from "../theme";
import { Column } from "./Column";
import { FieldMessage, type FieldProps } from "./FieldFrame";
import { ListRow } from "./ListRow";
import { Row } from "./Row";

interface SwitchFieldProps extends Pick<FieldProps, "label" | "hint" | "error"> {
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
      <Row gap="md">
        {/* Extends the touch target. Keyboards and screen readers use the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={disabled ? undefined : () => onChange(!value)}
          style={styles.text}
        >
          <ListRow title={label} subtitle={hint} />
        </Pressable>
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.fieldBorder, true: colors.brand }}
          thumbColor={colors.onBrand}
          {...webThumbProps}
        />
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
