import type { Page } from "playwright-core";
import { expect, it } from "vitest";

import { waitUntil } from "../support/waitUntil";
import {
  addConnectedDevice,
  clickButton,
  connectTabs,
  launchBrowser,
  openPhone,
  openTab,
  showSession,
} from "./previewBrowser";

const AUDIBLE_ENERGY = 0.001;
const SILENT_ENERGY = 0.000001;
/** Chromium's fake microphone beeps more often than this. */
const MEASUREMENT_DURATION_SEC = 2;

function getInboundAudio(page: Page) {
  return page.evaluate(async () => {
    const statistics = (await preview.platform.callMedia.peerConnection?.getStats())?.values() ?? [];
    const report = [...statistics].find(({ type }) => type === "inbound-rtp");
    return { energy: report?.totalAudioEnergy ?? 0, durationSec: report?.totalSamplesDuration ?? 0 };
  });
}

/** Returns the energy in the next MEASUREMENT_DURATION_SEC of received audio. */
async function measureInboundEnergy(page: Page) {
  const start = await getInboundAudio(page);
  const end = await waitUntil(async () => {
    const audio = await getInboundAudio(page);
    return audio.durationSec - start.durationSec >= MEASUREMENT_DURATION_SEC ? audio : null;
  });
  return (end?.energy ?? 0) - start.energy;
}

async function startCallBetweenTabs() {
  const browser = await launchBrowser();
  const caller = await openTab(browser, { name: "Phone A" });
  const callee = await openTab(browser, { name: "Phone B" });
  const { responderId } = await connectTabs(caller, callee);
  await showSession(caller, responderId, "call");
  await clickButton(caller, "Call Phone B");
  await clickButton(callee, "Answer");
  await caller.getByRole("timer").waitFor();
  await callee.getByRole("timer").waitFor();
  return { caller, callee };
}

it("acceptance check 10: audio flows both ways after the call is answered", async () => {
  const { caller, callee } = await startCallBetweenTabs();

  const energies = await Promise.all([caller, callee].map(measureInboundEnergy));

  expect(Math.min(...energies)).toBeGreaterThan(AUDIBLE_ENERGY);
});

it("silences only the muted side", async () => {
  const { caller, callee } = await startCallBetweenTabs();

  await clickButton(caller, "Mute");
  await callee.getByText("Muted").waitFor();
  // Audio from before the mute is still in the jitter buffer during the first measurement.
  await measureInboundEnergy(callee);

  expect(await measureInboundEnergy(callee)).toBeLessThan(SILENT_ENERGY);
  expect(await measureInboundEnergy(caller)).toBeGreaterThan(AUDIBLE_ENERGY);
});

it("gives the browser only loopback remote candidates", async () => {
  const { caller } = await startCallBetweenTabs();

  const addresses = await caller.evaluate(() =>
    preview.platform.callMedia.peerConnection?.remoteDescription?.sdp
      .split("\r\n")
      .filter((line) => line.startsWith("a=candidate:"))
      .map((line) => line.split(" ")[4]),
  );

  expect(new Set(addresses)).toEqual(new Set(["127.0.0.1"]));
});

it("stops both microphones on hang-up", async () => {
  const { caller, callee } = await startCallBetweenTabs();

  await clickButton(callee, "Hang up");
  await caller.getByText("Outgoing").waitFor();

  for (const page of [caller, callee]) {
    expect(await page.evaluate(() => preview.platform.callMedia.microphoneTrack?.readyState)).toBe("ended");
  }
});

it("returns to the call from the minimised button", async () => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await page.evaluate((id) => preview.phone.calls.placeCall(id), peerId);

  await clickButton(page, "Return to the call with Kitchen tablet");

  await page.getByRole("button", { name: "Hang up" }).waitFor();
  expect(new URL(page.url()).searchParams.get("segment")).toBe("call");
});

it("opens system settings from the prompt for a denied microphone", async () => {
  const page = await openPhone();
  await showSession(page, await addConnectedDevice(page, "Kitchen tablet"), "call");
  await page.evaluate(() => (preview.platform.permissions.statuses.microphone = "denied"));

  await clickButton(page, "Call Kitchen tablet");
  await clickButton(page, "Open system settings");

  expect(await page.evaluate(() => preview.platform.permissions.settingsOpenCount)).toBe(1);
});
