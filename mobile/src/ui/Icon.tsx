import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getForegroundColor, iconSizes, useTheme, type ForegroundColor } from "../theme";

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ForegroundColor;
}

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = "medium", color = "primary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={getForegroundColor(colors, color)} />
    </View>
  );
}
