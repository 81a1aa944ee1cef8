import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import {
  addKnownDevice,
  addNearbyDevices,
  answerOnDevice,
  clickSheetButton,
  getDeviceRow,
  replaceStoredFingerprint,
  requestFromDevice,
  waitForNoSheet,
  waitForSheetText,
} from "./nearbyDevices";
import { addConnectedDevice, openPhone } from "./previewBrowser";

function listPeers(page: Page) {
  return page.evaluate(() =>
    [...preview.phone.peers.all.get().values()].map(({ id, name, savedDevice }) => ({
      name,
      isSaved: savedDevice !== null,
      isConnected: preview.phone.sessions.active.get().has(id),
    })),
  );
}

async function openPhoneWithRequests(names: string[]) {
  const page = await openPhone();
  await addNearbyDevices(page, names);
  for (const name of names) await requestFromDevice(page, name);
  return page;
}

async function openPhoneWithChangedDevice() {
  const page = await openPhone();
  await replaceStoredFingerprint(page, await addKnownDevice(page, "Tablet"));
  return page;
}

test("three requests show one at a time, and only the last acceptance opens its session", async () => {
  const page = await openPhoneWithRequests(["Tablet", "Laptop", "Work phone"]);

  for (const [name, position, answer] of [
    ["Tablet", "1 of 3", "Trust & save"],
    ["Laptop", "2 of 3", "Decline"],
    ["Work phone", "3 of 3", "Accept"],
  ]) {
    for (const text of [name, position, "First time"]) await waitForSheetText(page, text);
    expect(page.url()).not.toContain("/session");
    await clickSheetButton(page, answer);
  }

  await page.waitForURL(/\/session/);
  expect(await listPeers(page)).toEqual([
    { name: "Tablet", isSaved: true, isConnected: true },
    { name: "Work phone", isSaved: false, isConnected: true },
  ]);
});

test("a tap that lands as the next request appears does not answer it", async () => {
  const page = await openPhoneWithRequests(["Tablet", "Laptop"]);
  await page.getByRole("button", { name: "Accept", disabled: false }).waitFor();

  // The observer taps in the same task that shows the next request, however slow the machine is.
  await page.evaluate(() => {
    const tapAccept = () => document.querySelector<HTMLElement>("[aria-label=Accept]")?.click();
    const observer = new MutationObserver(() => {
      if (!document.querySelector("[role=dialog]")?.textContent.includes("Laptop")) return;
      observer.disconnect();
      tapAccept();
    });
    observer.observe(document.body, { childList: true, subtree: true });
    tapAccept();
  });

  await waitForSheetText(page, "Laptop");
  expect(await listPeers(page)).toMatchObject([{ name: "Tablet" }]);
});

test("a saved device's request shows its nickname and no First time", async () => {
  const page = await openPhone();
  const peerId = await addKnownDevice(page, "Tablet");
  await page.evaluate((id) => preview.phone.peers.saveDevice(id, { nickname: "Kitchen" }), peerId);

  await requestFromDevice(page, "Tablet");

  await waitForSheetText(page, "Kitchen");
  expect(await page.getByRole("dialog").innerText()).not.toContain("First time");
});

test("a new device with a known name gets a warning", async () => {
  const page = await openPhone();
  await addKnownDevice(page, "Tablet");
  await addNearbyDevices(page, ["TABLET"]);

  await requestFromDevice(page, "TABLET");

  await waitForSheetText(page, "Same name, different device");
});

test("the waiting sheet shows both fingerprints, and Cancel withdraws the request", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Tablet"]);
  const fingerprints = await page.evaluate(() =>
    [preview.phone, preview.devices.Tablet].map(({ identity }) => identity.fingerprint.slice(0, 32)),
  );

  await getDeviceRow(page, "Tablet").click();
  await waitForSheetText(page, "Waiting for approval…");
  const sheetText = (await page.getByRole("dialog").innerText()).replace(/\s/g, "").toLowerCase();
  await clickSheetButton(page, "Cancel");

  for (const fingerprint of fingerprints) expect(sheetText).toContain(fingerprint);
  await page.waitForFunction(() => preview.devices.Tablet.sessions.requests.get().length === 0);
});

test("a declined request shows Declined and opens no session", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Tablet"]);

  await getDeviceRow(page, "Tablet").click();
  await answerOnDevice(page, "Tablet", "decline");

  await waitForSheetText(page, "Declined");
  expect(await listPeers(page)).toEqual([]);
});

test("a sixth connection shows Maximum 5 connections and leads to Connections", async () => {
  const page = await openPhone();
  for (let index = 1; index <= 5; index++) await addConnectedDevice(page, `Device ${index}`);
  await addNearbyDevices(page, ["Sixth"]);

  await getDeviceRow(page, "Sixth").click();

  await waitForSheetText(page, "Maximum 5 connections");
  await clickSheetButton(page, "Show connections");
  await page.waitForURL(/\/connections/);
});

test("a silent saved device is redialled until Lanyard opens on it", async () => {
  const page = await openPhone();
  await addKnownDevice(page, "Tablet", { isSaved: true });
  await page.evaluate(() => preview.devices.Tablet.sessions.stop());
  await page.getByRole("tab", { name: "Library" }).click();

  await getDeviceRow(page, "Tablet").click();
  await waitForSheetText(page, /^Open Lanyard on Tablet/);
  await page.evaluate(() => preview.devices.Tablet.sessions.start());
  await answerOnDevice(page, "Tablet", "accept");

  await page.waitForURL(/\/session/);
});

test("Connect anyway on the initiator replaces the fingerprint and connects", async () => {
  const page = await openPhoneWithChangedDevice();

  await getDeviceRow(page, "Tablet").click();
  await waitForSheetText(page, "Fingerprint changed");
  await clickSheetButton(page, "Connect anyway");
  await answerOnDevice(page, "Tablet", "accept");

  await page.waitForURL(/\/session/);
  const [storedFingerprint, realFingerprint] = await page.evaluate(() => {
    const { deviceId, fingerprint } = preview.devices.Tablet.identity;
    return [preview.phone.peers.getPeer(deviceId)?.fingerprint, fingerprint];
  });
  expect(storedFingerprint).toBe(realFingerprint);
});

test("Block on the responder blocks the changed fingerprint and opens no session", async () => {
  const page = await openPhoneWithChangedDevice();

  await requestFromDevice(page, "Tablet");
  await waitForSheetText(page, "Fingerprint changed");
  await clickSheetButton(page, "Block");

  await waitForNoSheet(page);
  expect(
    await page.evaluate(() => preview.phone.peers.isBlocked(preview.devices.Tablet.identity.fingerprint)),
  ).toBe(true);
  expect(await listPeers(page)).toMatchObject([{ isConnected: false }]);
});

test("an unknown device can be blocked after declining it", async () => {
  const page = await openPhoneWithRequests(["Tablet"]);
  await clickSheetButton(page, "Decline");

  await page.getByRole("alert").getByRole("button", { name: "Block" }).click();

  expect(await page.evaluate(() => preview.phone.peers.blockedDevices.get())).toMatchObject([
    { name: "Tablet" },
  ]);
});

test("a dial from a newer protocol version says that this phone must update", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Tablet"]);

  await page.evaluate(async () => {
    const { sockets, lanMonitor } = preview.devices.Tablet.platform;
    const target = { host: preview.platform.address, port: 47474, lanInterface: lanMonitor.get()[0] };
    const { socket } = await sockets.connect({ ...target, timeoutMs: 30_000 });
    const header = JSON.stringify({ v: 2, type: "hello", id: crypto.randomUUID(), len: 2 });
    await socket.write([new TextEncoder().encode(`${header}\n{}`)]);
  });

  await page.getByText("Update required. Update Lanyard on this phone").waitFor();
});

test("a hostile name stays inside the list and the request sheet of a small phone", async () => {
  const page = await openPhone();
  await page.setViewportSize({ width: 320, height: 568 });
  await addNearbyDevices(page, ["Tablet"]);
  // A longer name exceeds the handshake's payload limit, so it never reaches the request sheet.
  await page.evaluate(() =>
    preview.devices.Tablet.identity.displayName.set(`\u202e\u0007\n${"W".repeat(3000)}`),
  );

  await getDeviceRow(page, "W".repeat(30)).waitFor();
  await requestFromDevice(page, "Tablet");
  await waitForSheetText(page, "W".repeat(30));

  for (const name of await page.getByText("W".repeat(30)).all()) {
    const { x, width, height } = await name.evaluate((element) => element.getBoundingClientRect().toJSON());
    expect({ isInside: x >= 0 && x + width <= 320, isCompact: height <= 72 }).toEqual({
      isInside: true,
      isCompact: true,
    });
  }
});
