import type { DemoDevice } from "../demoDevice";
import type { PreviewControls } from "../previewControls";
import { answerCallsAutomatically } from "./calls";
import { replyToMessages } from "./chat";
import { acceptOffersAutomatically } from "./transfers";

export const DEMO_DEVICE_NAMES = ["Kitchen tablet", "Studio phone", "旅のカメラ 📷"] as const;

const APPROVAL_DELAY_MS = 2500;
const WIFI_BYTES_PER_SECOND = 20e6;

function approveRequestsAutomatically({ sessions }: DemoDevice): void {
  sessions.requests.subscribe(([request]) => {
    if (request) setTimeout(() => sessions.answerRequest(request.id, "acceptAndSave"), APPROVAL_DELAY_MS);
  });
}

/** Starts the devices that fill Nearby. Each accepts connections and files, replies and answers calls. */
export async function startDemoDevices({ addDevice, platform }: PreviewControls): Promise<void> {
  platform.sockets.bytesPerSecond = WIFI_BYTES_PER_SECOND;
  for (const name of DEMO_DEVICE_NAMES) {
    const device = await addDevice(name);
    device.platform.sockets.bytesPerSecond = WIFI_BYTES_PER_SECOND;
    approveRequestsAutomatically(device);
    acceptOffersAutomatically(device);
    replyToMessages(device);
    answerCallsAutomatically(device);
  }
}
