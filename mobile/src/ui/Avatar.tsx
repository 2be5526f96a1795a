import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, useTheme, type Tone } from "../theme";
import { getInitials } from "./getInitials";
import { Text } from "./Text";

const AVATAR_TONES: Tone[] = ["info", "success", "warning"];

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "neutral";
}

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`, so a person keeps one colour on every screen. */
  tone?: Tone;
  large?: boolean;
}

export function Avatar({ name, tone = getNameTone(name), large }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        large && styles.large,
        { backgroundColor: colors.tones[tone].background },
      ]}
    >
      <Text variant={large ? "heading" : "small"} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  large: { width: sizes.largeTile, height: sizes.largeTile },
});
