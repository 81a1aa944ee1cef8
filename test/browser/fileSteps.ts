import type { FileChooser, Page } from "playwright-core";

import { addConnectedDevice, clickButton, openPhone, showSession } from "./previewBrowser";

export const TABLET = "Kitchen tablet";

export async function openFilesSegment() {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, TABLET);
  await showSession(page, peerId, "files");
  return { page, peerId };
}

export function createTextFile(name: string) {
  return { name, mimeType: "text/plain", buffer: Buffer.from(`content of ${name}`) };
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, buttonName)]);
  await chooser.setFiles(files);
}

/** Makes the connected `preview.devices[deviceName]` offer zero-filled files, given as sizes by name. */
export function offerFiles(
  page: Page,
  deviceName: string,
  sizes: Record<string, number>,
  directoryPath: string[] = [],
) {
  return page.evaluate(
    (offer) => {
      const { transfers, platform } = preview.devices[offer.deviceName];
      const files = Object.entries(offer.sizes).map(([name, sizeBytes]) => ({
        ...preview.samples.createSampleFile(platform.fileSystem, name, sizeBytes),
        directoryPath: offer.directoryPath,
      }));
      transfers.send([preview.phone.identity.deviceId], files);
    },
    { deviceName, sizes, directoryPath },
  );
}

export function offerPhotos(page: Page, deviceName: string, photoCount: number) {
  return page.evaluate(
    async (offer) => {
      const { transfers, platform } = preview.devices[offer.deviceName];
      const photos = await preview.samples.createSamplePhotos(platform.fileSystem, offer.photoCount);
      transfers.send([preview.phone.identity.deviceId], photos);
    },
    { deviceName, photoCount },
  );
}

/** Makes the connected `preview.devices[deviceName]` answer its first offer. */
export async function answerOffer(
  page: Page,
  deviceName: string,
  method: "acceptOffer" | "declineOffer" = "acceptOffer",
) {
  await page.waitForFunction(
    (answer) => {
      const { transfers } = preview.devices[answer.deviceName];
      const [offer] = transfers.offers.get();
      if (offer) transfers[answer.method](offer.id);
      return offer;
    },
    { deviceName, method },
  );
}

export async function waitForReceivedCount(page: Page, fileCount: number) {
  await page.waitForFunction(
    (expected) => preview.phone.transfers.storageUsage.get().fileCount === expected,
    fileCount,
  );
}

export async function completeFirstLaunch(page: Page, name: string) {
  const field = page.getByLabel("Your name");
  await field.fill(name);
  await clickButton(page, "Continue");
  await field.waitFor({ state: "detached" });
  await clickButton(page, "Continue");
}

/** Delays each read of a demo device, so that its transfers stay in progress. */
export function throttleReads(page: Page, deviceName: string) {
  return page.evaluate((name) => {
    const { fileSystem } = preview.devices[name].platform;
    const { openFile } = fileSystem;
    fileSystem.openFile = (uri, mode) => {
      const handle = openFile(uri, mode);
      const delay = (length: number) => new Promise((resolve) => setTimeout(resolve, length / 3000));
      return { ...handle, read: (offset, length) => delay(length).then(() => handle.read(offset, length)) };
    };
  }, deviceName);
}

/** Offers "Budget.xlsx" to TABLET and deletes its source before the offer is accepted. */
export async function sendMissingFile(page: Page, peerId: string) {
  const uri = await page.evaluate((id) => {
    const source = preview.samples.createSampleFile(preview.platform.fileSystem, "Budget.xlsx", 84_000);
    preview.phone.transfers.send([id], [{ ...source, isTemporary: false }]);
    return source.uri;
  }, peerId);
  await page.getByText("to accept…").waitFor();
  await page.evaluate((source) => preview.platform.fileSystem.delete(source), uri);
  await answerOffer(page, TABLET);
  await page.getByText("File not found").waitFor();
}

/** Lets the gallery take one file, and leaves the next one pending until the test calls the returned function. */
export async function pauseGallery(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const { gallery } = preview.platform;
    const { addFile } = gallery;
    const control = { resume() {} };
    const resumption = new Promise<void>((resolve) => (control.resume = resolve));
    gallery.addFile = async (uri) => {
      if (gallery.addedFiles.length > 0) await resumption;
      await addFile(uri);
    };
    return control;
  });
  return () => gate.evaluate((control) => control.resume());
}
