import { NavigationContainer, type NavigationAction } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider, onlineManager } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { Dimensions, Text } from "react-native";

import { queryClient } from "../src/core/api/queryClient";
import {
  type CurrentUser,
  CurrentUserContext,
  activateSession,
  useSessionStore,
} from "../src/core/session/session";
import { ToastHost } from "../src/ui/Toast";
import { buildUser } from "./buildUser";

const COMPUTER_WINDOW = { width: 1440, height: 900, scale: 1, fontScale: 1 };

const Stack = createNativeStackNavigator();

interface RenderOptions {
  user?: CurrentUser;
  params?: object;
  isWide?: boolean;
}

export function signInAs(user = buildUser()) {
  activateSession({ token: `token-of-${user.id}`, user });
}

export function setOnline(isOnline: boolean) {
  return act(async () => onlineManager.setOnline(isOnline));
}

export function setWideWindow() {
  Dimensions.set({ window: COMPUTER_WINDOW });
}

function Providers({ children }: PropsWithChildren) {
  const user = useSessionStore((state) => state.session?.user ?? null);
  return (
    <QueryClientProvider client={queryClient}>
      <CurrentUserContext value={user}>{user && children}</CurrentUserContext>
      <ToastHost />
    </QueryClientProvider>
  );
}

/**
 * Renders `element` as a pushed route, signed in. Going back shows the text "Previous screen";
 * navigation to any other route is recorded in `navigations`.
 */
export async function renderScreen(
  element: ReactElement,
  { user, params, isWide }: RenderOptions = {},
) {
  const navigations: { name: string; params?: object }[] = [];
  signInAs(user);
  if (isWide) setWideWindow();

  function recordNavigation({ payload }: NavigationAction) {
    const route = payload as (typeof navigations)[number];
    navigations.push({ name: route.name, params: route.params });
  }

  render(
    <Providers>
      <NavigationContainer
        initialState={{ routes: [{ name: "Previous" }, { name: "Current", params }] }}
        onUnhandledAction={recordNavigation}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => <Text>Previous screen</Text>}</Stack.Screen>
          <Stack.Screen name="Current">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => undefined);
  return { navigations };
}
