import { renameSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";

/**
 * Bundles `entryPoint`, a path from the repository root, and returns the bundle's path.
 * Node cannot resolve the app's extensionless imports, and `--jitless` cannot strip types.
 */
export async function bundleForNode(entryPoint: string): Promise<string> {
  const bundlePath = path.resolve("dist", entryPoint.replace(/\.ts$/, ".cjs"));
  // The rename keeps a concurrent run from loading a half-written bundle.
  const temporaryPath = `${bundlePath}.${crypto.randomUUID()}`;
  await build({
    entryPoints: [entryPoint],
    outfile: temporaryPath,
    bundle: true,
    platform: "node",
    format: "cjs",
    // The benchmarks bundle their child processes, and esbuild cannot be bundled.
    external: ["esbuild"],
  });
  renameSync(temporaryPath, bundlePath);
  return bundlePath;
}
