// A browser runs worklets as plain functions, so it needs no serialised copy of their code.
const WEB_WORKLETS_PLUGIN = ["react-native-worklets/plugin", { omitNativeOnlyData: true }];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    // `reanimated: false` keeps the preset from adding the same plugin without options.
    presets: [["babel-preset-expo", { web: { reanimated: false } }]],
    plugins: isWeb ? [WEB_WORKLETS_PLUGIN] : [],
  };
};
