import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles, radii, sizes, spacing } from "../theme";
import { Text } from "./Text";

const MAX_COUNT = 99;

/** A count of waiting items. Renders nothing for zero. */
export function Badge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="small" color="onBrand">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: spacing.lg + spacing.xxs,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: sizes.border,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
}));
