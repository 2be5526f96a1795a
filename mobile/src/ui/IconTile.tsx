import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, useTheme, type Tone } from "../theme";
import { Icon } from "./Icon";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = "info", large }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: colors.tones[tone].background },
      ]}
    >
      <Icon icon={icon} color={tone} size={large ? "huge" : "medium"} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
  large: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radii.lg },
});
