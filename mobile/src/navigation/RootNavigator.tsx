import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { SyncNotice } from "../components/SyncNotice";
import type { StackParamList } from "../core/navigation/params";
import { useCurrentUser } from "../core/session/session";
import { useIsWide } from "../theme";
import { Column } from "../ui/Column";
import { useHasFormDialogs } from "../ui/FormFrame";
import { Row } from "../ui/Row";
import { ScreenBannerContext } from "../ui/ScreenFrame";
import { getAvailableRoutes } from "./availableRoutes";
import { getActiveTab } from "./parentTabs";
import { Sidebar } from "./Sidebar";
import { TabNavigator } from "./TabNavigator";
import { VesselDetail } from "./VesselDetail";

const Stack = createNativeStackNavigator<StackParamList>();

/** One stack for every role: the tabs at the bottom, and all other screens pushed over them. */
export function RootNavigator(): ReactElement {
  const { role } = useCurrentUser();
  const isWide = useIsWide();
  const hasFormDialogs = useHasFormDialogs();

  return (
    <ScreenBannerContext value={<SyncNotice />}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state: { routes }, navigation, children }) => (
          <Row gap="none" align="stretch" grow>
            {isWide && (
              <Sidebar
                activeTabName={getActiveTab(routes, role)}
                onSelect={(screen) => navigation.navigate("Tabs", { screen }, { pop: true })}
              />
            )}
            <Column role="main" grow>
              {children}
            </Column>
          </Row>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {role === "office" && <Stack.Screen name="VesselDetail" component={VesselDetail} />}
        {getAvailableRoutes(role).stack.map(({ kind, name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{
              presentation: kind === "form" && hasFormDialogs ? "transparentModal" : "card",
            }}
          />
        ))}
      </Stack.Navigator>
    </ScreenBannerContext>
  );
}
