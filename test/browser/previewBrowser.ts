import { existsSync } from "node:fs";
import path from "node:path";

import { chromium, type Browser, type BrowserContext, type Page } from "playwright-core";
import { afterAll, expect, inject, onTestFinished } from "vitest";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const CHROMIUM_ARGUMENTS = [
  "--disable-quic",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost",
  "--use-fake-device-for-media-stream",
  "--use-fake-ui-for-media-stream",
  "--allow-loopback-in-peer-connection",
  "--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter",
  "--autoplay-policy=no-user-gesture-required",
];

function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

/** One Chromium process serves a whole test file. */
let sharedBrowser: Promise<Browser> | undefined;
afterAll(async () => (await sharedBrowser)?.close());

/** Opens a new browser profile whose tabs share one network. An uncaught error in any tab fails the test. */
export async function launchBrowser(locale = "en-US") {
  const browser = await (sharedBrowser ??= chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  }));
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale,
  });
  context.setDefaultTimeout(45_000);
  // With PREVIEW_URL, saving a source file would otherwise reload a tab during its test.
  await context.routeWebSocket(/\/hot$/, () => {});
  const uncaughtErrors: Error[] = [];
  context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
  onTestFinished(async () => {
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  });
  return context;
}

/** Opens a tab without the demo devices and the developer panel. A `name` in `query` skips first launch. */
export async function openTab(context: BrowserContext, query: Record<string, string> = {}) {
  const page = await context.newPage();
  await page.goto(`${inject("previewUrl")}/?${new URLSearchParams({ demo: "off", ...query })}`);
  if (query.name) await page.getByRole("tab", { name: "Nearby" }).waitFor();
  return page;
}

export async function openPhone(name = "My phone") {
  return openTab(await launchBrowser(), { name });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Starts `preview.devices[name]`, connects the tab to it without any sheet, and returns its peer id. */
export function addConnectedDevice(page: Page, name: string) {
  return page.evaluate(async (deviceName) => {
    const device = await preview.addDevice(deviceName);
    await preview.connectDevices(preview.phone, device);
    return device.identity.deviceId;
  }, name);
}

/** Connects two tabs through their services, and returns the id that each has for the other. */
export async function connectTabs(initiator: Page, responder: Page) {
  const getDeviceId = (page: Page) => page.evaluate(() => preview.phone.identity.deviceId);
  await responder.waitForFunction(() => preview.phone.sessions.listeningPort.get());
  const endpoint = await responder.evaluate(() => ({
    host: preview.platform.address,
    port: preview.phone.sessions.listeningPort.get() ?? 0,
  }));
  const connection = initiator.evaluate(async (target) => {
    await preview.phone.sessions.connect({ kind: "address", endpoint: target });
  }, endpoint);
  await responder.waitForFunction(() => {
    const [request] = preview.phone.sessions.requests.get();
    return request && preview.phone.sessions.answerRequest(request.id, "accept") !== null;
  });
  await connection;
  return { initiatorId: await getDeviceId(initiator), responderId: await getDeviceId(responder) };
}

export function showSession(page: Page, peerId: string, segment: "chat" | "files" | "call") {
  return page.evaluate((params) => preview.router.navigate({ pathname: "/session", params }), {
    peerId,
    segment,
  });
}
