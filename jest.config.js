const expoPreset = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";

/** Combines Expo's default Babel options with the platform of `preset`. */
function createTransform(preset) {
  const [transformer, defaultOptions] = expoPreset.transform[SOURCE_PATTERN];
  const transform = [transformer, { ...defaultOptions, ...preset.transform[SOURCE_PATTERN][1] }];
  return { [SOURCE_PATTERN]: transform, "\\.mjs$": transform };
}

/** Packages that are published as ES modules or as untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "d3-",
  "internmap",
];

const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The entry point that Metro takes, from the package's "react-native" field.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    transform: createTransform(require(`jest-expo/${platform}/jest-preset`)),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/phoneSetup.ts"],
    testMatch: ["**/*.test.tsx", "<rootDir>/platform/**/*.test.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "Logic",
      transform: createTransform(expoPreset),
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/platform/"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
