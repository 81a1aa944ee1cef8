import type { Page } from "playwright-core";

import { launchBrowser, openTab } from "./previewBrowser";

export async function openIphone() {
  return openTab(await launchBrowser(), { name: "My phone", os: "ios" });
}

/** Leaves the app until iOS suspends it, then returns. */
export async function suspendAndReturn(page: Page) {
  await page.evaluate(() => {
    const { appState, backgroundExecution } = preview.platform;
    appState.set("background");
    if (backgroundExecution.kind === "backgroundTask") backgroundExecution.expire();
  });
  await page.waitForFunction(() => preview.phone.sessions.listeningPort.get() === null);
  await page.evaluate(() => preview.platform.appState.set("foreground"));
}

/** Changes the permission as the user does, in the system's settings. */
export function denyNotifications(page: Page) {
  return page.evaluate(() => {
    preview.platform.appState.set("background");
    preview.platform.permissions.statuses.notifications = "denied";
    preview.platform.appState.set("foreground");
  });
}

/** Offers a file to the demo device, which leaves it unanswered. */
export async function offerFile(page: Page, deviceName: string) {
  await page.evaluate((name) => {
    const uri = preview.platform.fileSystem.importBlob("Notes.txt", new Blob(["Packing list"]));
    preview.phone.transfers.send([preview.devices[name].identity.deviceId], [{ uri, name: "Notes.txt" }]);
  }, deviceName);
  await page.waitForFunction((name) => preview.devices[name].transfers.offers.get().length > 0, deviceName);
}

export async function showInvitationSettings(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page
    .getByText("Background invitations", { exact: true })
    .evaluate((label) => label.scrollIntoView({ block: "center" }));
}
