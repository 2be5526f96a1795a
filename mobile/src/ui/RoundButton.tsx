import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { setTooltip } from "../platform/browserPage";
import { createThemedStyles, radii, sizes, spacing } from "../theme";
import { BUTTON_FOREGROUNDS, useButtonFills, type ButtonVariant } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  icon: LucideIcon;
  /** The accessible name, and the tooltip on a computer. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Marks unread content. `label` must state it too. */
  hasDot?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = "secondary",
  hasDot,
  disabled,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const fills = useButtonFills();
  return (
    <Touchable
      ref={(element) => setTooltip(element, label)}
      aria-label={label}
      feedback={variant === "plain" ? "highlight" : "fade"}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, fills[variant]]}
    >
      <Icon
        icon={icon}
        size="control"
        color={variant === "plain" ? "secondary" : BUTTON_FOREGROUNDS[variant]}
      />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  dot: {
    position: "absolute",
    top: spacing.sm + spacing.xxs,
    right: spacing.sm + spacing.xxs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.danger.solid,
  },
}));
