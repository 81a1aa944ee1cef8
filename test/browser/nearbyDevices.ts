import type { Locator, Page } from "playwright-core";

/** Starts `preview.devices[name]` for each name, and returns their peer ids. */
export function addNearbyDevices(page: Page, names: string[]) {
  return page.evaluate(async (deviceNames) => {
    const peerIds = [];
    for (const name of deviceNames) peerIds.push((await preview.addDevice(name)).identity.deviceId);
    return peerIds;
  }, names);
}

/** Starts a device that the tab has connected to once and is now disconnected from. Returns its peer id. */
export function addKnownDevice(page: Page, name: string, { isSaved = false } = {}) {
  return page.evaluate(
    async (options) => {
      const device = await preview.addDevice(options.name);
      const { deviceId } = device.identity;
      await preview.connectDevices(preview.phone, device);
      preview.phone.sessions.disconnect(deviceId);
      if (options.isSaved) preview.phone.peers.saveDevice(deviceId);
      return deviceId;
    },
    { name, isSaved },
  );
}

/** Replaces the stored fingerprint, so that the device's real one counts as changed. */
export function replaceStoredFingerprint(page: Page, peerId: string) {
  return page.evaluate(
    (id) => preview.phone.peers.updatePeer(id, { fingerprint: "5c1e90ab7d34f268c07b41e9a5d3862f".repeat(2) }),
    peerId,
  );
}

/** Makes `preview.devices[name]` dial the tab, and resolves when its request is queued. */
export async function requestFromDevice(page: Page, name: string) {
  await page.evaluate(
    (deviceName) => void preview.dialDevice(preview.devices[deviceName], preview.phone),
    name,
  );
  await page.waitForFunction(
    (deviceName) =>
      preview.phone.sessions.requests
        .get()
        .some(({ device }) => device.fingerprint === preview.devices[deviceName].identity.fingerprint),
    name,
  );
}

/** Waits for the tab's request at `preview.devices[name]`, and answers it. */
export async function answerOnDevice(page: Page, name: string, answer: "accept" | "decline") {
  await page.waitForFunction((deviceName) => preview.devices[deviceName].sessions.requests.get()[0], name);
  await page.evaluate(
    (options) => {
      const { sessions } = preview.devices[options.name];
      sessions.answerRequest(sessions.requests.get()[0].id, options.answer);
    },
    { name, answer },
  );
}

/** Opens the connect link of `preview.devices[name]`, with `changes` applied to its parameters. */
export function openConnectLink(page: Page, name: string, changes: Record<string, string> = {}) {
  return page.evaluate(
    (options) => {
      const { platform, identity } = preview.devices[options.name];
      const params = { host: platform.address, port: "47474", fingerprint: identity.fingerprint };
      preview.router.navigate(`/connect?${new URLSearchParams({ ...params, ...options.changes })}`);
    },
    { name, changes },
  );
}

/** Hidden tabs stay in the document as inert subtrees, which Playwright's role queries include. */
export function excludeHiddenTabs(locator: Locator) {
  return locator.and(locator.page().locator(":not([inert] *)"));
}

export function getDeviceRow(page: Page, name: string) {
  return excludeHiddenTabs(page.getByRole("button", { name: new RegExp(`^${RegExp.escape(name)}, `) }));
}

export function clickSheetButton(page: Page, name: string) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

export function waitForSheetText(page: Page, text: string | RegExp) {
  return page.getByRole("dialog").getByText(text, { exact: true }).waitFor();
}

export function waitForNoSheet(page: Page) {
  return page.locator("[role=dialog]").first().waitFor({ state: "detached" });
}

export function waitForNoToast(page: Page) {
  return page.getByRole("alert").waitFor({ state: "detached" });
}

export async function swipeRowLeft(page: Page, name: string) {
  const row = getDeviceRow(page, name);
  await row.hover();
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
