import type { Page } from "playwright-core";
import { test } from "vitest";

import { sessions as sessionTexts } from "../../src/i18n/en/sessions";
import {
  addKnownDevice,
  addNearbyDevices,
  clickSheetButton,
  getDeviceRow,
  replaceStoredFingerprint,
  requestFromDevice,
  waitForNoToast,
  waitForSheetText,
} from "../browser/nearbyDevices";
import { clickButton, openPhone } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

const FAILURES = Object.entries(sessionTexts.failure)
  .filter(([, text]) => typeof text === "object")
  .map(([failure]) => failure);

async function captureSheet(page: Page, name: string, buttonName: string) {
  await waitForNoToast(page);
  await page.getByRole("dialog").getByRole("button", { name: buttonName, disabled: false }).waitFor();
  await captureScreen(page, name);
}

test("the request sheets", async () => {
  const page = await openPhone();
  await addKnownDevice(page, "Work phone", { isSaved: true });
  await replaceStoredFingerprint(page, await addKnownDevice(page, "Studio laptop"));
  await addNearbyDevices(page, ["Kitchen tablet", "WORK PHONE", "Meeting room whiteboard tablet"]);

  for (const name of ["Kitchen tablet", "Work phone", "WORK PHONE"]) await requestFromDevice(page, name);
  for (const state of ["first-time", "saved", "known-name"]) {
    await captureSheet(page, `request-${state}`, "Decline");
    await clickSheetButton(page, "Decline");
  }
  await captureScreen(page, "request-declined");

  await requestFromDevice(page, "Studio laptop");
  await captureSheet(page, "request-fingerprint-changed", "Block");
  await clickSheetButton(page, "Not now");

  await page.setViewportSize({ width: 320, height: 568 });
  await requestFromDevice(page, "Meeting room whiteboard tablet");
  await captureSheet(page, "request-small", "Decline");
  await page.setViewportSize({ width: 834, height: 1194 });
  await captureScreen(page, "request-tablet");
});

test("the waiting sheets", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Kitchen tablet"]);
  await replaceStoredFingerprint(page, await addKnownDevice(page, "Studio laptop"));
  const peerId = await addKnownDevice(page, "Work phone", { isSaved: true });

  await getDeviceRow(page, "Kitchen tablet").click();
  await captureSheet(page, "attempt-waiting", "Cancel");
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "attempt-waiting-small");
  await page.setViewportSize({ width: 390, height: 844 });
  await clickSheetButton(page, "Cancel");

  await getDeviceRow(page, "Studio laptop").click();
  await captureSheet(page, "attempt-fingerprint-changed", "Block");
  await clickSheetButton(page, "Not now");

  await page.evaluate(async (id) => {
    await preview.devices["Work phone"].sessions.stop();
    void preview.phone.sessions.connect({ kind: "peer", peerId: id });
  }, peerId);
  await waitForSheetText(page, "No answer yet");
  await captureSheet(page, "attempt-redialing", "Cancel");
  await clickSheetButton(page, "Still no answer?");
  await captureScreen(page, "attempt-redialing-help");
  await clickSheetButton(page, "Cancel");

  await clickButton(page, "Connect by IP");
  await page.getByLabel("IP address").fill("192.168.1.20");
  await clickSheetButton(page, "Connect");
  await captureSheet(page, "attempt-dialing", "Cancel");
});

/** Replaces the store's snapshot. A dial to the tab's own address then fails at once and notifies the sheet. */
function showAttempt(page: Page, attempt: object) {
  return page.evaluate(
    async (snapshot) => {
      const { sessions } = preview.phone;
      Object.assign(sessions.attempts, { get: () => snapshot });
      const endpoint = { host: preview.platform.address, port: sessions.listeningPort.get() ?? 0 };
      await sessions.connect({ kind: "address", endpoint });
    },
    [attempt],
  );
}

test("the failure sheets", async () => {
  const page = await openPhone();
  const peerId = await addKnownDevice(page, "Kitchen tablet");

  for (const failure of FAILURES) {
    await showAttempt(page, {
      id: failure,
      target: { kind: "peer", peerId },
      device: null,
      state: { status: "failed", failure },
    });
    await captureScreen(page, `attempt-failed-${failure}`);
  }
});
