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

/** Runs the tests that import React Native. vitest runs all others. */
module.exports = {
  preset: "jest-expo",
  roots: ["src", "modules", "test"],
  testMatch: ["**/*.jest.{ts,tsx}"],
  resolver: "react-native-reanimated/jest/resolver",
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  passWithNoTests: false,
  testTimeout: 60_000,
};
