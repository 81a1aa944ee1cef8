// These packages are published as ES modules, TypeScript or Flow.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "@noble",
  "phosphor",
  "mime/",
];

const SHARED_OPTIONS = {
  roots: ["src", "modules", "test"],
  resolver: "react-native-reanimated/jest/resolver",
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Runs the tests that import React Native. vitest runs all others. */
module.exports = {
  projects: [
    { ...SHARED_OPTIONS, displayName: "iOS", preset: "jest-expo", testMatch: ["**/*.jest.{ts,tsx}"] },
    // The first preset resolves the libraries' iOS files, so the whole app also runs on their Android files.
    { ...SHARED_OPTIONS, preset: "jest-expo/android", testMatch: ["**/app.jest.tsx"] },
  ],
  passWithNoTests: false,
  testTimeout: 60_000,
};
