import { getAndroidPreset, getIOSPreset } from "jest-expo/config/index.js";

/** Packages that publish JSX, Flow, TypeScript or ES modules, by the start of their names. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "lucide-react-native",
];

function defineProject({ watchPlugins: _watchPlugins, passWithNoTests: _passWithNoTests, ...preset }) {
  return {
    ...preset,
    rootDir: import.meta.dirname,
    testEnvironment: "<rootDir>/support/environment.mts",
    setupFiles: [...preset.setupFiles, "@shopify/flash-list/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/support/precompile-app.ts"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

export default {
  projects: [defineProject(getAndroidPreset()), defineProject(getIOSPreset())],
  testTimeout: 180_000,
  verbose: true,
};
