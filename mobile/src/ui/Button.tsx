import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, Ref } from "react";
import { ActivityIndicator, type View } from "react-native";

import {
  createThemedStyles,
  getForegroundColor,
  radii,
  sizes,
  spacing,
  useTheme,
  type ForegroundColor,
} from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const BUTTON_FOREGROUNDS = {
  primary: "onBrand",
  secondary: "primary",
  contrast: "inverse",
  danger: "onBrand",
  dangerTint: "danger",
  plain: "link",
} satisfies Record<string, ForegroundColor>;

export type ButtonVariant = keyof typeof BUTTON_FOREGROUNDS;

export const useButtonFills = createThemedStyles(({ colors }) => ({
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.tones.neutral.background },
  contrast: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.destructive },
  dangerTint: { backgroundColor: colors.tones.danger.background },
  plain: {},
}));

interface ButtonProps {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** 44 pt high instead of 48, for headers and cards. */
  compact?: boolean;
  grow?: boolean;
  "aria-label"?: string;
}

export function Button({
  ref,
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  disabled,
  compact,
  grow,
  "aria-label": accessibleName,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const fills = useButtonFills();
  const { colors } = useTheme();
  const foreground = BUTTON_FOREGROUNDS[variant];
  return (
    <Touchable
      ref={ref}
      aria-label={accessibleName}
      feedback={variant === "plain" ? "highlight" : "fade"}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, fills[variant], compact && styles.compact, grow && styles.grow]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={getForegroundColor(colors, foreground)} />
      )}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  button: {
    minWidth: 2 * sizes.control,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  grow: { flex: 1 },
}));
