import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "eu.walboord.app";
const BRAND_COLOR = "#0B5FD0";

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      "Walboord uses the camera to photograph receipts, tickets and work items.",
    NSPhotoLibraryUsageDescription:
      "Walboord attaches the photos you choose to claims, tickets and work items.",
  },
  nl: {
    NSCameraUsageDescription:
      "Walboord gebruikt de camera om bonnen, tickets en werkpunten te fotograferen.",
    NSPhotoLibraryUsageDescription:
      "Walboord voegt de foto's die je kiest toe aan declaraties, tickets en werkpunten.",
  },
  de: {
    NSCameraUsageDescription:
      "Walboord nutzt die Kamera, um Belege, Tickets und Mängel zu fotografieren.",
    NSPhotoLibraryUsageDescription:
      "Walboord hängt die von Ihnen gewählten Fotos an Auslagen, Tickets und Mängel an.",
  },
};

/** Declared by Expo's template, by libraries, or by the libraries' own Gradle dependencies. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // androidx.biometric, for expo-secure-store.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // ShortcutBadger, for expo-notifications. The app sets no badge on its icon.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Walboord",
  slug: "walboord",
  scheme: "walboord",
  version: "1.1.1",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy company data to a cloud account outside the operator's control.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: BRAND_COLOR },
  plugins: [
    // Uploads source maps during a release build, which fails without the token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    "expo-background-task",
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#0A0A0A" },
      },
    ],
  ],
};

export default config;
