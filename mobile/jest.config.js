const path = require("node:path");

const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@formatjs",
  "@react-navigation",
  "@sentry",
  "@shopify/flash-list",
  "gifted-charts-core",
  "standard-navigation",
];

// Jest cannot load the ES modules that lucide's "react-native" export condition selects.
const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

module.exports = {
  testTimeout: 30_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js` },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/nativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    clearMocks: true,
  })),
};
