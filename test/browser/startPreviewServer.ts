import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import type { TestProject } from "vitest/node";

import { waitUntil } from "../support/waitUntil";

declare module "vitest" {
  interface ProvidedContext {
    previewUrl: string;
  }
}

const STARTUP_TIMEOUT_MS = 300_000;

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Builds the bundle once, so that no test's timeout includes it. */
async function waitForBundle(previewUrl: string) {
  const page = await waitUntil(() => fetch(previewUrl).catch(() => null), STARTUP_TIMEOUT_MS);
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1]?.replaceAll("&amp;", "&");
  const bundle = await fetch(new URL(bundlePath ?? "", previewUrl));
  const body = await bundle.text();
  if (!bundle.ok)
    throw new Error(`The preview bundle failed with status ${bundle.status}: ${body.slice(0, 2000)}`);
}

/** Runs `npm run dev` for the tests, unless PREVIEW_URL names a running preview. */
export default async function startPreviewServer(project: TestProject) {
  if (process.env.PREVIEW_URL) {
    project.provide("previewUrl", process.env.PREVIEW_URL);
    return waitForBundle(process.env.PREVIEW_URL);
  }

  const port = await findFreePort();
  const server = spawn("npm", ["run", "dev", "--", "--port", String(port)], {
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, BROWSER: "none", CI: "1", NODE_ENV: "development" },
  });
  const stopServer = () => void (server.pid && process.kill(-server.pid));
  const previewUrl = `http://localhost:${port}`;
  await waitForBundle(previewUrl).catch((error) => {
    stopServer();
    throw error;
  });
  project.provide("previewUrl", previewUrl);
  return stopServer;
}
