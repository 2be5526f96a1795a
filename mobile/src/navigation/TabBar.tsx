import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import { createThemedStyles, sizes, spacing } from "../theme";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { type MenuItem, useMenu } from "./useMenu";

/** Five labels must fit side by side at every system text size. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { bottomItems } = useMenu();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const focusedName = state.routes[state.index]?.name;
  const selectedName = bottomItems.some((item) => item.name === focusedName) ? focusedName : "More";

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {bottomItems.map((item) => (
        <TabButton
          key={item.name}
          item={item}
          isSelected={item.name === selectedName}
          onPress={() => navigation.navigate(item.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  item: MenuItem;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ item, isSelected, onPress }: TabButtonProps): ReactElement {
  const { label, icon, useBadgeCount } = item;
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const color = isSelected ? "link" : "secondary";

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon icon={icon} size="large" color={color} />
      <Text
        variant="tiny"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  // Tabs are equally wide, except that a label longer than this widens its tab.
  label: { minWidth: sizes.control + spacing.sm, textAlign: "center" },
  badge: { position: "absolute", top: spacing.xxs, left: "50%", marginLeft: spacing.sm },
}));
