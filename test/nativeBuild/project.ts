import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { afterAll } from "vitest";

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Runs an executable of node_modules/.bin, and resolves to its standard output. */
export async function runTool(name: string, toolArguments: string[], cwd = PROJECT_DIRECTORY) {
  // vitest sets NODE_ENV to "test", which would change the Babel and Metro configuration.
  const env = { ...process.env, NODE_ENV: "production", CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { stdout } = await promisify(execFile)(
    path.join(PROJECT_DIRECTORY, "node_modules/.bin", name),
    toolArguments,
    { cwd, env, maxBuffer: 2 ** 26 },
  );
  return stdout;
}

/** Returns a new directory that is deleted after the current test file. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "lanyard-build-"));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
