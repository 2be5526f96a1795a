import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TabParams } from "../core/navigation/params";
import { useCurrentUser } from "../core/session/session";
import { useIsWide } from "../theme";
import { ScreenBackContext } from "../ui/ScreenFrame";
import { getAvailableRoutes } from "./availableRoutes";
import { MoreScreen } from "./MoreScreen";
import { TabBar } from "./TabBar";
import { useMenu } from "./useMenu";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation("navigation");
  const { role } = useCurrentUser();
  const { roleItems, bottomItems } = useMenu();
  const isWide = useIsWide();

  return (
    <Tab.Navigator
      initialRouteName={roleItems[0]?.name}
      backBehavior="fullHistory"
      tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
      screenLayout={({ route, navigation, children }) => {
        const isListedUnderMore = !isWide && !bottomItems.some(({ name }) => name === route.name);
        return (
          <ScreenBackContext
            value={isListedUnderMore ? () => navigation.navigate("More") : undefined}
          >
            {children}
          </ScreenBackContext>
        );
      }}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
    >
      {getAvailableRoutes(role).tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
