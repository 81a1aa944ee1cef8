import { test } from "vitest";

import {
  addConnectedDevice,
  clickButton,
  launchBrowser,
  openPhone,
  openTab,
  showSession,
} from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

const LONG_NAME = "Living room Galaxy Tab S9 FE 5";

test("first launch", async () => {
  const page = await openTab(await launchBrowser());
  await page.getByLabel("Your name").waitFor();
  await captureScreen(page, "onboarding-name");
  await page.getByLabel("Your name").fill(`${LONG_NAME}G`);
  await captureScreen(page, "onboarding-name-error");
  await page.getByLabel("Your name").fill("My phone");
  await clickButton(page, "Continue");
  await captureScreen(page, "onboarding-permissions");
});

test("start-up error", async () => {
  const page = await openTab(await launchBrowser(), { keyStoreFailures: "2" });
  await page.getByRole("button", { name: "Retry" }).waitFor();
  await captureScreen(page, "startup-error");
  await clickButton(page, "Retry");
  await captureScreen(page, "startup-error-again");
  await clickButton(page, "Start over");
  await captureScreen(page, "startup-erase");
});

test("settings", async () => {
  const page = await openPhone();
  await page.evaluate(() =>
    Object.assign(preview.platform.permissions.statuses, { microphone: "denied", camera: "undetermined" }),
  );
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "settings");
  await clickButton(page, "Edit name");
  await captureScreen(page, "settings-name");
  await clickButton(page, "Cancel");
  await page.getByText(/^Lanyard \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
  await clickButton(page, "Clear all chat history");
  await captureScreen(page, "settings-clear-history");
  await clickButton(page, "Cancel");
  await clickButton(page, "Blocked devices");
  await captureScreen(page, "settings-blocked-empty");
  await page.evaluate((name) => {
    preview.phone.peers.blockDevice({ name, fingerprint: "5e7a91c3".repeat(8) });
    preview.phone.peers.blockDevice({ name: "Old phone", fingerprint: "c40b27f8".repeat(8) });
  }, LONG_NAME);
  await captureScreen(page, "settings-blocked");
});

test("connections", async () => {
  const page = await openPhone();
  await page.getByRole("tab", { name: "Connections" }).click();
  await captureScreen(page, "connections-empty");

  for (const name of ["Old phone", "旅のカメラ 📷"]) {
    await page.evaluate((id) => preview.phone.sessions.disconnect(id), await addConnectedDevice(page, name));
  }
  for (const name of [LONG_NAME, "Studio phone", "Kitchen tablet"]) await addConnectedDevice(page, name);
  await page.evaluate(() => {
    const { phone, devices } = preview;
    for (const text of ["Got them, thanks!", "Dinner is ready"])
      devices["Kitchen tablet"].chat.sendText(phone.identity.deviceId, text);
    const sender = devices["Studio phone"];
    sender.platform.sockets.bytesPerSecond = 1e6;
    sender.transfers.send(
      [phone.identity.deviceId],
      [
        {
          name: "Mix.wav",
          uri: sender.platform.fileSystem.importBlob("Mix.wav", new Blob([new Uint8Array(60e6)])),
        },
      ],
    );
  });
  await clickButton(page, "Accept");
  await page.evaluate(() => preview.router.navigate("/connections"));
  await page
    .getByText(/[1-9]%/)
    .first()
    .waitFor({ state: "attached" });
  await captureScreen(page, "connections");
  await clickButton(page, "Disconnect Studio phone");
  await captureScreen(page, "connections-disconnect");
  await clickButton(page, "Cancel");
  await page.evaluate(() => preview.platform.lanMonitor.set([]));
  await captureScreen(page, "connections-no-wifi");
});

test("session frame", async () => {
  const page = await openPhone();
  await showSession(page, await addConnectedDevice(page, LONG_NAME), "files");
  await captureScreen(page, "session");
  await clickButton(page, "More options");
  await captureScreen(page, "session-menu");
  await clickButton(page, "Compare fingerprints");
  await captureScreen(page, "session-fingerprints");
  await clickButton(page, "Done");
  await clickButton(page, "More options");
  await clickButton(page, "Disconnect");
  await captureScreen(page, "session-disconnected");
  await clickButton(page, "More options");
  await clickButton(page, "Block");
  await captureScreen(page, "session-block");
  await clickButton(page, "Block");
  await captureScreen(page, "session-blocked");
  await showSession(page, "unknown", "files");
  await captureScreen(page, "session-unknown");
});
