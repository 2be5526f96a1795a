import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme, type Tone } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = "neutral", icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === "neutral" ? colors.chip : colors.tones[tone].background;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} size="small" color={tone} />}
      <Text variant="small" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
