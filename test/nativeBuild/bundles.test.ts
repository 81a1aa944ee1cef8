import { readFileSync } from "node:fs";
import path from "node:path";

import { beforeAll, describe, expect, it } from "vitest";

import { createOutputDirectory, PROJECT_DIRECTORY, runTool } from "./project";

const HERMES_MAGIC = "c61fbc03c103191f";

/** Node and Chromium have these, so only a phone would fail on them. */
const UNSUPPORTED_APIS = [
  /\bIntl\.(?!Collator|NumberFormat|DateTimeFormat)\w+/g,
  /\.(toSorted|groupBy|withResolvers|fromAsync|formatRange|throwIfAborted)\(/g,
  /\.(isWellFormed|toWellFormed|toBase64|fromBase64|toHex|fromHex)\(/g,
  // Set methods, except zod's functions of the same names.
  /(?<!\bz\s*)\.(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)\(/g,
  /(?<!Object)\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|take|toArray)\(/g,
  /\b(AbortSignal\.(any|timeout)|crypto\.(subtle|randomUUID)|Buffer\.(from|alloc|concat))\b/g,
  /\bnew (BroadcastChannel|MessageChannel|SharedArrayBuffer)\b/g,
];

const directory = createOutputDirectory();

const readOutput = (filePath: string) => readFileSync(path.join(directory, filePath));

beforeAll(() =>
  runTool("expo", ["export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", directory]),
);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let metadata: { bundle: string; assets: { ext: string }[] };
  let sourcePaths: string[];

  beforeAll(() => {
    metadata = JSON.parse(readOutput("metadata.json").toString()).fileMetadata[platform];
    sourcePaths = JSON.parse(readOutput(`${metadata.bundle}.map`).toString()).sources;
  });

  function findInAppSources(pattern: RegExp) {
    return sourcePaths
      .filter((sourcePath) => /^\/(src|app|modules)\/.*\.tsx?$/.test(sourcePath))
      .flatMap((sourcePath) => {
        const matches = readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), "utf8").match(pattern) ?? [];
        return matches.map((match) => `${sourcePath}: ${match}`);
      });
  }

  it("is Hermes bytecode", () => {
    expect(readOutput(metadata.bundle).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  it("holds the production adapters and the screens", () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(["/src/native/sockets/nativeSockets.ts", "/app/(tabs)/index.tsx"]),
    );
  });

  it("holds no stand-in and no test", () => {
    const developmentPattern = /^\/(dev|test)\/|\.(test|jest)\.tsx?$|\/(sql\.js|react-native-web)\//;

    expect(sourcePaths.filter((sourcePath) => developmentPattern.test(sourcePath))).toEqual([]);
  });

  it("uses the build of node-forge that needs no Node module", () => {
    expect(sourcePaths).toContain("/node_modules/node-forge/lib/platform-browser.js");
  });

  it("holds the two call tones", () => {
    expect(metadata.assets.filter(({ ext }) => ext === "wav")).toHaveLength(2);
  });

  it("calls no API that Hermes or React Native may lack", () => {
    expect(UNSUPPORTED_APIS.flatMap(findInAppSources)).toEqual([]);
  });

  it("never requests a push token", () => {
    expect(findInAppSources(/get(Device|Expo)PushTokenAsync/g)).toEqual([]);
  });
});
