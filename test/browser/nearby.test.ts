import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { expect, test } from "vitest";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import {
  addNearbyDevices,
  answerOnDevice,
  clickSheetButton,
  getDeviceRow,
  openConnectLink,
  waitForSheetText,
} from "./nearbyDevices";
import { clickButton, openPhone } from "./previewBrowser";

// Without the binary, the library fetches it from a CDN.
const wasmBinary = readFileSync(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"),
);
prepareZXingModule({ overrides: { wasmBinary } });

async function openPhoneNearTablet() {
  const page = await openPhone();
  await addNearbyDevices(page, ["Tablet"]);
  return page;
}

test("an independent decoder reads the connect link from the code, in the dark theme", async () => {
  const page = await openPhone();
  await page.emulateMedia({ colorScheme: "dark" });
  const [address, fingerprint] = await page.evaluate(() => [
    preview.platform.address,
    preview.phone.identity.fingerprint,
  ]);

  await clickButton(page, "Show my code");
  const image = await page.getByRole("img", { name: "QR code" }).screenshot();

  expect(await readBarcodes(image, { formats: ["QRCode"], tryInvert: false })).toMatchObject([
    { text: `lanyard://connect?host=${address}&port=47474&fingerprint=${fingerprint}` },
  ]);
});

test("a connect link asks first, then opens the session", async () => {
  const page = await openPhoneNearTablet();

  await openConnectLink(page, "Tablet");
  await page.getByText("Connect to this device?").waitFor();
  expect(await page.evaluate(() => preview.phone.sessions.attempts.get())).toEqual([]);
  await clickButton(page, "Connect");
  await answerOnDevice(page, "Tablet", "accept");

  await page.waitForURL(/\/session/);
});

test("a connect link with another fingerprint does not connect", async () => {
  const page = await openPhoneNearTablet();

  await openConnectLink(page, "Tablet", { fingerprint: "0".repeat(64) });
  await clickButton(page, "Connect");

  await waitForSheetText(page, "A different device answered");
  expect(await page.evaluate(() => preview.devices.Tablet.sessions.requests.get())).toEqual([]);
});

test("a malformed link says so and dials nothing", async () => {
  const page = await openPhoneNearTablet();

  await openConnectLink(page, "Tablet", { fingerprint: "" });

  await page.getByText("This code doesn’t work").waitFor();
  expect(await page.evaluate(() => preview.phone.sessions.attempts.get())).toEqual([]);
});

test("Connect by IP names the cause of an error, then takes a pasted address and port", async () => {
  const page = await openPhoneNearTablet();
  const address = await page.evaluate(() => preview.devices.Tablet.platform.address);
  await clickButton(page, "Connect by IP");

  await page.getByLabel("IP address").fill("203.0.113.9");
  await clickSheetButton(page, "Connect");
  await waitForSheetText(page, /outside your local network/);
  await page.getByLabel("IP address").fill(` ${address}：４７４７４ `);
  await clickSheetButton(page, "Connect");

  await waitForSheetText(page, "Waiting for approval…");
});

test("a sheet that opens while another closes stays open", async () => {
  const page = await openPhoneNearTablet();
  await getDeviceRow(page, "Tablet").waitFor();
  await clickButton(page, "Can’t find a device?");

  await clickSheetButton(page, "Show my code");
  await page.getByText("Pause your VPN").waitFor({ state: "detached" });

  await page.getByRole("dialog", { name: "My code" }).getByRole("button", { name: "Done" }).hover();
});

test("without Wi-Fi, the banner shows and Connect by IP stays available", async () => {
  const page = await openPhone();

  await page.evaluate(() => preview.platform.lanMonitor.set([]));

  await page.getByText("No Wi-Fi", { exact: true }).waitFor();
  expect(await page.getByRole("button", { name: "Connect by IP" }).isEnabled()).toBe(true);
});
