import type { ReactElement } from "react";
import { View, type FlexStyle, type ViewProps } from "react-native";

import { spacing, type Spacing } from "../theme";

export interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({
  gap = "none",
  align,
  justify,
  grow,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}
