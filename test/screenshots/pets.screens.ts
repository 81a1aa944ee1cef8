import { test } from "vitest";

import { openPetSheet, waitForPetFields } from "../browser/petSheet";
import { addConnectedDevice, clickButton, openPhone } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

const DAY_MS = 86_400_000;

test("the pet sheet in a session", async () => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await openPetSheet(page, peerId);
  await captureScreen(page, "pets-new");

  await page.evaluate(() => preview.devices["Kitchen tablet"].pets.giveFood("meat"));
  await clickButton(page, "Fish");
  await page.getByTestId("flying-food").waitFor({ state: "detached" });
  await captureScreen(page, "pets-fed");

  await page.evaluate(() => preview.devices["Kitchen tablet"].sessions.stop());
  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await page.evaluate(() => preview.phone.pets.start());
  await waitForPetFields(page, "Your pet", ["Mood: Hungry"]);
  await captureScreen(page, "pets-offline-hungry");
});

test("the pet sheet before the friend has shared a pet", async () => {
  const page = await openPhone();
  const peerId = await page.evaluate(() => {
    const id = crypto.randomUUID();
    const record = {
      name: "Office laptop",
      fingerprint: "a1".repeat(32),
      lastHost: "192.168.1.9",
      lastPort: 1,
      lastSeenAt: Date.now(),
    };
    preview.phone.peers.addPeer(id, record);
    return id;
  });
  await openPetSheet(page, peerId);
  await captureScreen(page, "pets-not-shared");
});

test("the pet sheet with a long name on a small phone and a tablet", async () => {
  const page = await openPhone();
  await page.setViewportSize({ width: 320, height: 568 });
  await openPetSheet(page, await addConnectedDevice(page, "Conference room tablet level 2"));
  await captureScreen(page, "pets-small-phone");

  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, "pets-tablet");
});

test("the user's own pet in Settings", async () => {
  const page = await openPhone();
  await page.getByRole("tab", { name: "Settings" }).click();
  await clickButton(page, "My pet");
  await captureScreen(page, "pets-own");
});
