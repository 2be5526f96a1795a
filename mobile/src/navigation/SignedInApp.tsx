import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useEffect, useMemo } from "react";

import { useCurrentUserSync } from "../core/api/me";
import { startOutboxSender } from "../core/offline/outboxSender";
import { useCurrentUser } from "../core/session/session";
import { useTheme } from "../theme";
import { createLinking } from "./linking";
import { RootNavigator } from "./RootNavigator";

const PRODUCT_NAME = "Walboord";

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME;
}

export function SignedInApp(): ReactElement {
  const { role } = useCurrentUser();
  const { isDark, colors } = useTheme();
  const linking = useMemo(() => createLinking(role), [role]);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);

  useCurrentUserSync();
  useEffect(() => startOutboxSender(), []);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
