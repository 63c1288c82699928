const { readdirSync } = require("node:fs");

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** For each layer, the other layers that it may import. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  core: [],
  domain: ["core"],
  data: ["domain", "core"],
  services: ["data", "domain", "core"],
  platform: ["services", "data", "domain", "core"],
  theme: ["core"],
  components: ["theme", "core"],
  features: ["components", "theme", "services", "data", "domain", "core"],
  screens: ["features", "components", "theme"],
  app: ["screens", "features", "components", "theme", "services", "data", "domain", "core"],
  server: ["domain", "core"],
  "index.ts": ["app", "platform"],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), "dev", "test", "bench"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: layer,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)),
  message: `${layer} may import only: ${[layer, ...allowedLayers].join(", ")}.`,
}));

const features = readdirSync("features").map((name) => `features/${name}`);
const featureZones = features.map((feature) => ({
  target: ["app", "screens", ...features.filter((other) => other !== feature)],
  from: feature,
  except: ["./index.ts"],
  message: `Import ${feature} through its index.ts.`,
}));

function restrictImports(files, pattern) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ["dist", "dist-*", "test-results", "**/.expo"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones] }],
    },
  },
  restrictImports(["{core,domain,data,server}/**/*.ts"], {
    regex: "^@?(react|expo)",
    message: "This layer must run without React, React Native and Expo.",
  }),
  restrictImports(["{services,platform}/**/*.ts"], {
    regex: "^@/",
    allowTypeImports: true,
    message: "This layer may import only types from other layers.",
  }),
  {
    files: ["{app,screens,features,components}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]",
          message: "Define colours in theme/colors.ts.",
        },
      ],
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
