import type { KeyboardEvent, ReactElement, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { createThemedStyles, opacities } from "../theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  ref?: Ref<View>;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** "fade" suits filled controls; "highlight" suits rows and cards. */
  feedback?: "fade" | "highlight";
}

/** The base of every control: pressed, hovered and disabled states, and the focus ring. */
export function Touchable({
  role = "button",
  feedback = "fade",
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const isFade = feedback === "fade";

  // react-native-web activates only role="button" with Space; ARIA expects it of the others too.
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === " " && role !== "button" && !disabled) {
        event.preventDefault();
        onPress?.();
      }
    },
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        style,
        hovered && (isFade ? styles.fadeHovered : styles.highlightHovered),
        pressed && (isFade ? styles.fadePressed : styles.highlightPressed),
        disabled && styles.disabled,
      ]}
      {...keyboardProps}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  focusRing: { outlineColor: colors.link, outlineOffset: 2 },
  fadeHovered: { filter: isDark ? "brightness(0.9)" : "brightness(0.95)" },
  fadePressed: { opacity: opacities.pressed },
  highlightHovered: { backgroundColor: colors.hover },
  highlightPressed: { backgroundColor: colors.panel },
  disabled: { opacity: opacities.disabled },
}));
