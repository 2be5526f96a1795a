import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes, spacing } from "../theme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows the box alone and keeps `label` as its accessible name. */
  hidesLabel?: boolean;
  disabled?: boolean;
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  hidesLabel,
  disabled,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      aria-label={hidesLabel ? label : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, hidesLabel && styles.boxOnly]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon icon={Check} size="small" color="onBrand" />}
      </View>
      {!hidesLabel && (
        <Column grow>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          ) : null}
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  boxOnly: { width: sizes.touchTarget, justifyContent: "center" },
  box: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: sizes.focusBorder,
    borderColor: colors.textSecondary,
    borderRadius: radii.sm,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
