import { init } from "@sentry/react-native";

import { initCrashReports } from "./crashReports";

function getSentryOptions() {
  initCrashReports();
  return jest.mocked(init).mock.calls[0]?.[0];
}

it("is off without a DSN", () => {
  expect(getSentryOptions()).toMatchObject({ enabled: false, enableNative: false });
});

it("removes the user and the request from a report", () => {
  const event = {
    type: undefined,
    message: "Crash",
    user: { email: "eva@example.com" },
    request: { url: "/people/1" },
  };

  expect(getSentryOptions()?.beforeSend?.(event, {})).toEqual({ message: "Crash" });
});
