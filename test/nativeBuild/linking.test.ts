import { execFileSync } from "node:child_process";
import { globSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import { PROJECT_DIRECTORY, runTool } from "./project";

const listProjectDirectory = (name: string) => readdirSync(path.join(PROJECT_DIRECTORY, name));

async function resolveLinking(command: string, platform: string) {
  return JSON.parse(await runTool("expo-modules-autolinking", [command, "--platform", platform, "--json"]));
}

function readFiles(pattern: string, cwd: string) {
  return globSync(pattern, { cwd })
    .map((filePath) => readFileSync(path.join(cwd, filePath), "utf8"))
    .join("\n");
}

const { modules: appleModules } = await resolveLinking("resolve", "apple");
const { modules: androidModules, configuration } = await resolveLinking("resolve", "android");

describe.each(listProjectDirectory("patches"))("the patch %s", (patchName) => {
  it("is for the installed version", () => {
    const [packageName, version] = path.basename(patchName, ".patch").split("+");

    const manifest = readFiles(`node_modules/${packageName}/package.json`, PROJECT_DIRECTORY);

    expect(JSON.parse(manifest).version).toBe(version);
  });

  it("is applied", () => {
    const gitArguments = ["apply", "--reverse", "--check", "--ignore-whitespace", `patches/${patchName}`];

    expect(() => execFileSync("git", gitArguments, { cwd: PROJECT_DIRECTORY, stdio: "pipe" })).not.toThrow();
  });
});

describe.each(listProjectDirectory("modules"))("the local module %s", (name) => {
  const findModule = (modules) => modules.find((module) => module.packageName === name);

  it("autolinks a Swift class that exists", () => {
    const { pods, modules } = findModule(appleModules);

    expect(readFiles("**/*.swift", pods[0].podspecDir)).toContain(`class ${modules[0].class}: Module`);
  });

  it("autolinks a Kotlin class that exists", () => {
    const [{ sourceDir, modules }] = findModule(androidModules).projects;
    const classNames = modules[0].classifier.split(".");

    expect(readFiles(`src/main/java/${classNames.join("/")}.kt`, sourceDir)).toContain(
      `class ${classNames.at(-1)} : Module()`,
    );
  });
});

describe("the linked libraries", () => {
  it("build each patched Expo module from source, since a prebuilt binary ignores its patch", () => {
    const patchedNames = listProjectDirectory("patches").map((patchName) => patchName.split("+")[0]);
    const patchedModules = patchedNames.filter((name) => name.startsWith("expo-"));

    expect(configuration.buildFromSource).toEqual(expect.arrayContaining(patchedModules));
  });

  it.each(["ios", "android"])("include those for sockets, discovery and calls on %s", async (platform) => {
    const { dependencies } = await resolveLinking("react-native-config", platform);

    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining([
        "react-native-callkeep",
        "react-native-quick-base64",
        "react-native-tcp-socket",
        "react-native-webrtc",
        "react-native-zeroconf",
      ]),
    );
  });

  it("include no prebuilt module that depends on ML Kit, which reports to Google", () => {
    const dependents = androidModules.filter(({ projects = [] }) =>
      projects.some(({ sourceDir }) =>
        readFiles("../local-maven-repo/**/*.pom", sourceDir).includes("mlkit"),
      ),
    );

    expect(dependents.map((module) => module.packageName)).toEqual([]);
  });
});
