import type { ConnectResult } from "../../src/sessions/sessionTypes";
import { createServices, type Services } from "../../src/shell/createServices";
import { createPreviewPlatform, type PreviewPlatform } from "./createPreviewPlatform";

/** Another phone in this tab: the real services with no screens. */
export interface DemoDevice extends Services {
  platform: PreviewPlatform;
}

export async function createDemoDevice(name: string): Promise<DemoDevice> {
  const platform = createPreviewPlatform({ name, isDemoDevice: true });
  const services = await createServices(platform);
  await services.start();
  return { ...services, platform };
}

export function dialDevice(initiator: Services, responder: DemoDevice): Promise<ConnectResult> {
  const endpoint = { host: responder.platform.address, port: responder.sessions.listeningPort.get() ?? 0 };
  return initiator.sessions.connect({ kind: "address", endpoint });
}

/** Dials `responder` and accepts the request on its behalf. */
export async function connectDevices(initiator: Services, responder: DemoDevice): Promise<ConnectResult> {
  const unsubscribe = responder.sessions.requests.subscribe((requests) => {
    const request = requests.find(({ device }) => device.fingerprint === initiator.identity.fingerprint);
    if (request) setTimeout(() => responder.sessions.answerRequest(request.id, "accept"));
  });
  return dialDevice(initiator, responder).finally(unsubscribe);
}
