import { connectDevices, dialDevice, type DemoDevice } from "../demoDevice";
import type { PreviewControls } from "../previewControls";
import { callPhone } from "./calls";
import { sendSampleMessage } from "./chat";
import { DEMO_DEVICE_NAMES } from "./demoDevices";
import { sendLargeFile, sendSamplePhotos, shareSamplePhotos } from "./transfers";

type DemoEvent = (controls: PreviewControls) => unknown;

/** Connects the first demo device if needed, then runs `action` on it. */
function runOnConnectedDevice(action: (device: DemoDevice, phone: DemoDevice) => unknown): DemoEvent {
  return async ({ devices, phone }) => {
    const device = devices[DEMO_DEVICE_NAMES[0]];
    if (!device) throw new Error("The demo devices have not started");
    if (!device.sessions.getSession(phone.identity.deviceId)) await connectDevices(device, phone);
    await action(device, phone);
  };
}

function createMessageEvent(kind: Parameters<typeof sendSampleMessage>[2]): DemoEvent {
  return runOnConnectedDevice((device, phone) => sendSampleMessage(device, phone.identity.deviceId, kind));
}

/** By the label that the developer panel shows. */
export const DEMO_EVENTS: Record<string, DemoEvent> = {
  "Connection requests": ({ devices, phone }) =>
    Object.values(devices).map((device) => dialDevice(device, phone)),
  "Offer of photos": runOnConnectedDevice(sendSamplePhotos),
  "Offer of a large file": runOnConnectedDevice(sendLargeFile),
  "Text message": createMessageEvent("text"),
  "Photo message": createMessageEvent("photo"),
  "Video message": createMessageEvent("video"),
  "Voice note": createMessageEvent("voice"),
  "Incoming call": runOnConnectedDevice(callPhone),
  "Share from another app": ({ phone }) => shareSamplePhotos(phone),
  "Leave or join Wi-Fi": ({ platform: { address, lanMonitor } }) =>
    lanMonitor.set(lanMonitor.get().length > 0 ? [] : [{ kind: "wifi", address, prefixLength: 16 }]),
};
