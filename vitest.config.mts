import { defineConfig } from "vitest/config";

const EXPECT_OPTIONS = { poll: { timeout: 45_000 } };

const PREVIEW_PROJECT = {
  expect: EXPECT_OPTIONS,
  globalSetup: "test/browser/startPreviewServer.ts",
  testTimeout: 180_000,
  hookTimeout: 180_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "services",
          include: ["{src,dev,plugins,test}/**/*.test.ts"],
          exclude: ["test/browser/**", "test/nativeBuild/**", "**/node_modules/**"],
          expect: EXPECT_OPTIONS,
          testTimeout: 60_000,
        },
      },
      { test: { name: "fixtures", include: ["test/compatibility/*.generate.ts"], testTimeout: 60_000 } },
      { test: { name: "browser", include: ["test/browser/**/*.test.ts"], ...PREVIEW_PROJECT } },
      { test: { name: "screenshots", include: ["test/screenshots/**/*.screens.ts"], ...PREVIEW_PROJECT } },
      {
        test: {
          name: "nativeBuild",
          include: ["test/nativeBuild/**/*.test.ts"],
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
