import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "./package.json";

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

/** The native projects as `expo prebuild` would write them, with every config plugin applied. */
function introspectConfig() {
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: __dirname,
    encoding: "utf8",
  });
  return JSON.parse(json);
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(__dirname, "../node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, "utf8").matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;

function listUsageDescriptionKeys(texts: object) {
  return Object.keys(texts)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();
}

it("declares only the Android permissions that the app uses", () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"];
  const permissions = new Set([
    ...listLibraryPermissions(),
    ...entries.map(({ $ }) => $["android:name"]),
  ]);
  for (const { $ } of entries) {
    if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
  }

  expect([...permissions].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    // The background task is scheduled again after a restart.
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    // The image picker requires it for the camera below Android 10.
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});

it("declares only the iOS permissions that the app uses", () => {
  expect(listUsageDescriptionKeys(ios.infoPlist)).toEqual([
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

it.each(["en", "nl", "de"])("explains each iOS permission in %s", (language) => {
  expect(listUsageDescriptionKeys(config.locales[language].ios)).toEqual(
    listUsageDescriptionKeys(ios.infoPlist),
  );
});
