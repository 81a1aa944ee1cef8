import type { Page } from "playwright-core";
import { it } from "vitest";

import { addConnectedDevice, clickButton, openPhone, showSession } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

const DEVICE_NAME = "Kitchen tablet";
const LONG_DEVICE_NAME = "Upstairs meeting room tablet 2";

async function openCallSegment(deviceName = DEVICE_NAME) {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, deviceName);
  await showSession(page, peerId, "call");
  await page.getByText("Recent calls").waitFor();
  return { page, peerId };
}

function callPhone(page: Page, deviceName = DEVICE_NAME) {
  return page.evaluate(
    (name) => preview.devices[name]?.calls.placeCall(preview.phone.identity.deviceId),
    deviceName,
  );
}

async function actOnDevice(page: Page, action: "answerCall" | "hangUp", deviceName = DEVICE_NAME) {
  await page.waitForFunction((name) => preview.devices[name]?.calls.current.get(), deviceName);
  await page.evaluate(([name, method]) => preview.devices[name]?.calls[method](), [
    deviceName,
    action,
  ] as const);
}

async function connectCall(page: Page, deviceName = DEVICE_NAME) {
  await clickButton(page, `Call ${deviceName}`);
  await actOnDevice(page, "answerCall", deviceName);
  await page.getByRole("timer").waitFor();
}

it("captures an outgoing call", async () => {
  const { page } = await openCallSegment();
  await captureScreen(page, "call-idle");

  await clickButton(page, `Call ${DEVICE_NAME}`);
  await captureScreen(page, "call-calling");

  await actOnDevice(page, "answerCall");
  await page.waitForFunction(() => preview.phone.calls.isPeerSpeaking.get());
  await captureScreen(page, "call-active");

  await clickButton(page, "Mute");
  await clickButton(page, "Turn speaker on");
  await page.evaluate((name) => preview.devices[name]?.calls.setMuted(true), DEVICE_NAME);
  await captureScreen(page, "call-muted");

  await page.evaluate(() => {
    const callId = preview.phone.calls.current.get()?.id ?? "";
    preview.platform.systemCalls.emit({ type: "hold", callId, isHeld: true });
  });
  await captureScreen(page, "call-on-hold");

  await clickButton(page, "Resume");
  await page.evaluate(() => {
    const { peerConnection } = preview.platform.callMedia;
    Object.defineProperty(peerConnection, "connectionState", { value: "disconnected" });
    peerConnection?.dispatchEvent(new Event("connectionstatechange"));
  });
  await captureScreen(page, "call-reconnecting");

  await page.getByText("Call dropped").waitFor();
  await captureScreen(page, "call-dropped");
});

it("captures the minimised call", async () => {
  const { page, peerId } = await openCallSegment();
  const otherPeerId = await addConnectedDevice(page, "Studio phone");
  await connectCall(page);

  await showSession(page, peerId, "chat");
  await captureScreen(page, "call-minimised-chat");

  await showSession(page, otherPeerId, "call");
  await captureScreen(page, "call-with-other-device");

  await page.evaluate(() => preview.router.dismissTo("/connections"));
  await captureScreen(page, "call-minimised-tab");
});

it("captures an incoming call and the recent calls", async () => {
  const { page, peerId } = await openCallSegment();
  await callPhone(page);
  await captureScreen(page, "call-incoming");
  await clickButton(page, "Answer");
  await page.getByRole("timer").getByText("0:02").waitFor();
  await clickButton(page, "Hang up");

  await clickButton(page, `Call ${DEVICE_NAME}`);
  await actOnDevice(page, "hangUp");
  await captureScreen(page, "call-declined");

  await page.evaluate(() => preview.router.dismissTo("/"));
  await callPhone(page);
  await captureScreen(page, "call-incoming-card");
  await actOnDevice(page, "hangUp");
  await captureScreen(page, "call-missed-toast");

  await showSession(page, peerId, "call");
  await page.getByText(`Missed call from ${DEVICE_NAME}`).waitFor({ state: "hidden" });
  await captureScreen(page, "call-recent");

  await page.evaluate((id) => preview.phone.sessions.disconnect(id), peerId);
  await captureScreen(page, "call-disconnected");
});

it("captures calls that fail", async () => {
  const { page } = await openCallSegment();
  await page.evaluate(async (name) => {
    const [device, otherDevice] = [preview.devices[name], await preview.addDevice("Studio phone")];
    if (!device) throw new Error(`Device ${name} does not exist`);
    await preview.connectDevices(device, otherDevice);
    await device.calls.placeCall(otherDevice.identity.deviceId);
  }, DEVICE_NAME);
  await clickButton(page, `Call ${DEVICE_NAME}`);
  await captureScreen(page, "call-busy");
  await actOnDevice(page, "hangUp");

  await page.evaluate((name) => {
    for (const device of [preview.phone, preview.devices[name]]) {
      if (device) device.platform.callMedia.canConnect = false;
    }
  }, DEVICE_NAME);
  await clickButton(page, "Call again");
  await actOnDevice(page, "answerCall");
  await captureScreen(page, "call-connecting");
  await page.getByText("Couldn’t connect the call").waitFor();
  await captureScreen(page, "call-media-failed");

  await clickButton(page, "Call again");
  await page.getByText("Calling…").waitFor();
  await page.evaluate((name) => preview.devices[name]?.sessions.stop(), DEVICE_NAME);
  await captureScreen(page, "call-session-lost");
});

it("captures the prompts", async () => {
  const { page } = await openCallSegment();
  await page.evaluate(() => (preview.platform.systemCalls.availability = "needsAccount"));
  await clickButton(page, `Call ${DEVICE_NAME}`);
  await captureScreen(page, "call-account-sheet");

  await page.evaluate(() => preview.phone.calls.dismissPrompt());
  await captureScreen(page, "call-account-banner");

  await page.evaluate(() => (preview.platform.permissions.statuses.microphone = "denied"));
  await clickButton(page, `Call ${DEVICE_NAME}`);
  await captureScreen(page, "call-microphone-denied");
});

it("captures a long name on a small phone and a tablet", async () => {
  const { page, peerId } = await openCallSegment(LONG_DEVICE_NAME);
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "call-small-idle");

  await showSession(page, peerId, "chat");
  await callPhone(page, LONG_DEVICE_NAME);
  await captureScreen(page, "call-small-incoming-card");

  await clickButton(page, "Answer");
  await page.getByRole("timer").waitFor();
  await captureScreen(page, "call-small-active");

  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, "call-tablet-active");
});
