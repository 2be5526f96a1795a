import type { ReactElement } from "react";
import { View } from "react-native";

import { sizes, useTheme } from "../theme";

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.border }} />;
}
