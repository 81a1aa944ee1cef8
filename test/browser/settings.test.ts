import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { addConnectedDevice, clickButton, openPhone } from "./previewBrowser";

async function openSettings() {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await page.getByRole("tab", { name: "Settings" }).click();
  return { page, peerId };
}

const countConversations = (page: Page) => page.evaluate(() => preview.phone.chat.lastMessages.get().size);

test("a connected device sees the edited name", async () => {
  const { page } = await openSettings();

  await clickButton(page, "Edit name");
  await page.getByLabel("Your name").fill("Renamed phone");
  await clickButton(page, "Save");

  const getPeerName = () =>
    page.evaluate(() => [...preview.devices["Kitchen tablet"].peers.all.get().values()][0].name);
  await expect.poll(getPeerName).toBe("Renamed phone");
});

test("the Dark appearance overrides a light system", async () => {
  const { page } = await openSettings();

  await page.getByRole("radio", { name: "Dark" }).click();

  const getBackground = () => page.evaluate(() => getComputedStyle(document.body).backgroundColor);
  await expect.poll(getBackground).toBe("rgb(17, 19, 24)");
});

test("the Discovery switch hides this phone from other devices", async () => {
  const { page } = await openSettings();
  const countDiscovered = () =>
    page.evaluate(() => preview.devices["Kitchen tablet"].discovery.devices.get().length);
  await expect.poll(countDiscovered).toBe(1);

  await page.getByRole("switch", { name: "Discovery" }).click();

  await expect.poll(countDiscovered).toBe(0);
});

test("Unblock removes a device from the blocked list", async () => {
  const { page } = await openSettings();
  await page.evaluate(() =>
    preview.phone.peers.blockDevice({ name: "Old phone", fingerprint: "ab".repeat(32) }),
  );

  await clickButton(page, /^Blocked devices/);
  await clickButton(page, "Unblock Old phone");

  expect(await page.evaluate(() => preview.phone.peers.blockedDevices.get())).toEqual([]);
});

test("an answered permission links to system settings", async () => {
  const { page } = await openSettings();

  await clickButton(page, /^Microphone Allowed/);

  expect(await page.evaluate(() => preview.platform.permissions.settingsOpenCount)).toBe(1);
});

test("chat history is cleared only after confirmation", async () => {
  const { page, peerId } = await openSettings();
  await page.evaluate((id) => void preview.phone.chat.sendText(id, "Hello"), peerId);

  await clickButton(page, "Clear all chat history");
  expect(await countConversations(page)).toBe(1);
  await clickButton(page, "Clear history");

  await expect.poll(() => countConversations(page)).toBe(0);
});
