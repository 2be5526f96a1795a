import { ErrorBoundary } from "@sentry/react-native";
import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "./components/CrashScreen";
import { queryClient } from "./core/api/queryClient";
import { getToday } from "./core/format/dates";
import { restoreSession } from "./core/session/lifecycle";
import { CurrentUserContext, useSessionStore } from "./core/session/session";
import { SignedInApp } from "./navigation/SignedInApp";
import { reportError } from "./platform/crashReports";
import { resetLocation, setDocumentLanguage } from "./platform/browserPage";
import { SignInScreen } from "./screens/signIn/SignInScreen";
import { useAppFonts } from "./theme";
import { ToastHost } from "./ui/Toast";
import { TodayContext } from "./ui/TodayContext";

export function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary
              fallback={({ resetError }) => <CrashScreen onRestart={resetError} />}
              onReset={resetLocation}
            >
              <SessionSwitch />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionSwitch(): ReactElement | null {
  const { language } = useTranslation().i18n;
  const user = useSessionStore((state) => state.session?.user);
  const [isSessionRestored, setIsSessionRestored] = useState(user !== undefined);
  const isReady = useAppFonts() && isSessionRestored;

  useEffect(() => {
    if (isSessionRestored) return;
    restoreSession()
      .catch(reportError)
      .finally(() => setIsSessionRestored(true));
  }, [isSessionRestored]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => setDocumentLanguage(language), [language]);

  if (!isReady) return null;
  if (!user) return <SignInScreen />;
  return (
    <CurrentUserContext value={user}>
      <TodayContext value={getToday}>
        <SignedInApp key={`${user.id} ${user.role}`} />
      </TodayContext>
    </CurrentUserContext>
  );
}
