import { readdirSync } from "node:fs";

import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const SOURCE_DIRECTORY = "./mobile/src";
const TEST_FILES = ["**/*.test.{ts,tsx}", "mobile/test/**", "e2e/**"];

const ALLOWED_LAYER_IMPORTS = {
  navigation: ["screens", "components", "ui", "theme", "core", "platform"],
  screens: ["components", "ui", "theme", "core", "platform"],
  components: ["ui", "theme", "core", "platform"],
  ui: ["theme", "platform"],
  theme: [],
  core: ["platform"],
  platform: [],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `Layer "${layer}" may import only from: ${allowedLayers.join(", ") || "itself"}.`,
}));

const screenAreaZones = readdirSync(new URL(`${SOURCE_DIRECTORY}/screens`, import.meta.url)).map(
  (area) => ({
    target: `${SOURCE_DIRECTORY}/screens/${area}`,
    from: `${SOURCE_DIRECTORY}/screens`,
    except: [`./${area}`],
    message: "A screen area may not import another. Move the shared part to components/.",
  }),
);

export default defineConfig([
  globalIgnores(["backend", ".data", "mobile/{dist,ios,android,.expo}", "**/schema.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strict],
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    rules: {
      // TypeScript reports these, without parsing every dependency a second time.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/order": ["error", { "newlines-between": "always", groups: ["builtin", "external"] }],
    },
  },
  {
    files: ["mobile/src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [...layerZones, ...screenAreaZones] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXExpressionContainer > Literal[value=' ']:not(JSXElement[openingElement.name.name='Text'] *)",
          message: "A string outside <Text> is an error on a phone, although a browser accepts it.",
        },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "The root import bundles every icon. Import lucide-react-native/icons/<name>.",
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-assertions": "off",
      "@typescript-eslint/explicit-module-boundary-types": "off",
    },
  },
]);
