import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSignOut } from "../components/useSignOut";
import type { TabName } from "../core/navigation/params";
import { useCurrentUser } from "../core/session/session";
import { DarkSurface, createThemedStyles, radii, sizes, spacing } from "../theme";
import { Avatar } from "../ui/Avatar";
import { Badge } from "../ui/Badge";
import { BrandMark } from "../ui/BrandMark";
import { Column } from "../ui/Column";
import { Icon } from "../ui/Icon";
import { RoundButton } from "../ui/RoundButton";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { type MenuItem, useMenu } from "./useMenu";

interface SidebarProps {
  activeTabName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function Sidebar({ activeTabName, onSelect }: SidebarProps): ReactElement {
  const { t } = useTranslation(["navigation", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { roleItems, sailingItems } = useMenu();
  const { requestSignOut, dialog } = useSignOut();

  const renderLink = (item: MenuItem): ReactElement => (
    <SidebarLink
      key={item.name}
      item={item}
      isActive={item.name === activeTabName}
      onPress={() => onSelect(item.name)}
    />
  );

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <DarkSurface>
        <View style={styles.brand}>
          <BrandMark caption={user.company.name} />
        </View>
        <ScrollView contentContainerStyle={styles.links}>
          {roleItems.map(renderLink)}
          {sailingItems.length > 0 && (
            <Text variant="label" color="secondary" style={styles.sectionTitle}>
              {t("sailing")}
            </Text>
          )}
          {sailingItems.map(renderLink)}
        </ScrollView>
        <Row gap="md" style={styles.account}>
          <Avatar name={user.name} tone="neutral" />
          <Column grow>
            <Text variant="captionStrong" numberOfLines={1}>
              {user.name}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`common:roles.${user.role}`)}
            </Text>
          </Column>
          <RoundButton
            icon={LogOut}
            label={t("common:signOut")}
            variant="plain"
            onPress={requestSignOut}
          />
        </Row>
      </DarkSurface>
      {dialog}
    </View>
  );
}

interface SidebarLinkProps {
  item: MenuItem;
  isActive: boolean;
  onPress: () => void;
}

function SidebarLink({ item, isActive, onPress }: SidebarLinkProps): ReactElement {
  const { label, icon, useBadgeCount } = item;
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const color = isActive ? "primary" : "neutral";

  return (
    <Touchable
      aria-current={isActive ? "page" : undefined}
      feedback={isActive ? "fade" : "highlight"}
      onPress={onPress}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon icon={icon} color={color} />
      <Text variant={isActive ? "bodyStrong" : "body"} color={color} grow>
        {label}
      </Text>
      <Badge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  sidebar: {
    width: sizes.sidebarWidth,
    backgroundColor: colors.sidebar,
    borderRightWidth: isDark ? sizes.border : 0,
    borderRightColor: colors.border,
  },
  brand: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  links: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  sectionTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  activeLink: { backgroundColor: colors.sidebarActive },
  account: { padding: spacing.xl, paddingRight: spacing.sm },
}));
