import { pathToFileURL } from "node:url";

import { bundleForNode } from "./bundleForNode.mts";

// Usage: node dev/runBundled.mts ENTRY_POINT [ARGUMENT...]
const [entryPoint] = process.argv.splice(2, 1);
if (!entryPoint) throw new Error("Expected an entry point as the first argument");
await import(pathToFileURL(await bundleForNode(entryPoint)).href);
