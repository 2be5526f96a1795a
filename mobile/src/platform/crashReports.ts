import * as Sentry from "@sentry/react-native";

/** Reports carry no user, request, console output or interaction trail. Off without a DSN. */
export function initCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    enableNative: Boolean(dsn),
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: (event) => ({ ...event, user: undefined, request: undefined }),
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
