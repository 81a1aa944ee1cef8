import type { DemoDevice } from "../demoDevice";
import { createSampleFile, createSamplePhotos } from "./sampleFiles";

const ACCEPT_DELAY_MS = 1500;

/** Accepts each offer after a moment, so that the sender's waiting state can be seen. */
export function acceptOffersAutomatically({ transfers }: DemoDevice): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  transfers.offers.subscribe(([offer]) => {
    clearTimeout(timer);
    if (offer) timer = setTimeout(() => transfers.acceptOffer(offer.id), ACCEPT_DELAY_MS);
  });
}

/** `device` must have a session with `phone`. */
export async function sendSamplePhotos(device: DemoDevice, phone: DemoDevice): Promise<void> {
  device.transfers.send([phone.identity.deviceId], await createSamplePhotos(device.platform.fileSystem, 5));
}

/** `device` must have a session with `phone`. */
export function sendLargeFile(device: DemoDevice, phone: DemoDevice): void {
  const file = createSampleFile(device.platform.fileSystem, "Disk image.bin", 80_000_000);
  device.transfers.send([phone.identity.deviceId], [file]);
}

/** Acts as another app that shares photos to Lanyard. */
export async function shareSamplePhotos({ platform }: DemoDevice): Promise<void> {
  platform.incomingShares.share({ files: await createSamplePhotos(platform.fileSystem, 4) });
}
