import path from "node:path";

import { defineConfig } from "@playwright/test";

import { DATA_DIRECTORY, ROOT_DIRECTORY } from "../scripts/environment";
import { COMPUTER, findChromium, PHONE } from "./support/browser";
import { BASE_URL } from "./support/environment";

export default defineConfig({
  outputDir: path.join(DATA_DIRECTORY, "e2e-results"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: BASE_URL,
    // Hinting snaps letters to whole pixels, which no phone does.
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
    locale: "en-GB",
    screenshot: "only-on-failure",
    // Not the company's zone, so a screen that uses the device's zone shows a wrong time.
    timezoneId: "Asia/Manila",
  },
  projects: [
    { name: "tests", testDir: "tests", use: PHONE },
    { name: "screens-phone", testDir: "screenshots", use: PHONE },
    { name: "screens-computer", testDir: "screenshots", use: COMPUTER },
  ],
  webServer: {
    command: "npm run e2e:server",
    cwd: ROOT_DIRECTORY,
    url: `${BASE_URL}/api/health`,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    timeout: 300_000,
  },
});
