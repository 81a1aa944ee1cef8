import type { Page } from "playwright-core";
import { it } from "vitest";

import {
  answerOffer,
  createTextFile,
  offerFiles,
  offerPhotos,
  pauseGallery,
  pickFiles,
  sendMissingFile,
  TABLET,
  throttleReads,
  waitForReceivedCount,
} from "../browser/fileSteps";
import { addConnectedDevice, clickButton, openPhone, showSession } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

const LONG_NAME = "Meeting room display, 3rd floo";
const LONG_FILE_NAME = "Rental agreement for the summer house, signed by everyone.pdf";
const DOCUMENTS = {
  [LONG_FILE_NAME]: 2_400_000,
  "Budget.xlsx": 84_000,
  "Road trip mix.mp3": 7_100_000,
  "Tickets.zip": 910_000,
};

/** Saving the first device shows a toast, which would cover the header. */
async function saveDevice(page: Page, peerId: string) {
  await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);
  await page.getByRole("alert").waitFor();
  await page.getByRole("alert").waitFor({ state: "detached" });
}

async function openFilesSegment(deviceName = TABLET) {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, deviceName);
  await saveDevice(page, peerId);
  await showSession(page, peerId, "files");
  return { page, peerId };
}

function sendFile(page: Page, peerId: string, name: string, sizeBytes: number) {
  return page.evaluate(
    (file) => {
      const source = preview.samples.createSampleFile(preview.platform.fileSystem, file.name, file.sizeBytes);
      preview.phone.transfers.send([file.peerId], [source]);
    },
    { peerId, name, sizeBytes },
  );
}

async function captureAfterText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

it("receiving", async () => {
  const { page } = await openFilesSegment();
  await captureAfterText(page, "No files yet", "files-empty");
  await offerFiles(page, TABLET, { [LONG_FILE_NAME]: 2_400_000 });
  await captureAfterText(page, "wants to send 1 file", "files-offer-single");
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, 1);
  await offerPhotos(page, TABLET, 4);
  await captureAfterText(page, "wants to send 4 files", "files-offer-photos");
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, 5);
  await captureScreen(page, "files-verified");
  await clickButton(page, "More for 4 files");
  await captureAfterText(page, "Remove from list", "files-batch-menu");
  const resumeGallery = await pauseGallery(page);
  await clickButton(page, /^Save to Photos/);
  await captureAfterText(page, "1 of 4 saved", "files-saving");
  await resumeGallery();
  await captureAfterText(page, "Saved 4 items", "files-saved");
  await clickButton(page, "More for IMG_2042.png");
  await captureAfterText(page, "SHA-256", "files-details");
  await clickButton(page, "Delete");
  await captureAfterText(page, "Delete this file?", "files-delete");
  await page
    .getByRole("dialog", { name: "Delete this file?" })
    .getByRole("button", { name: "Delete" })
    .click();

  await throttleReads(page, TABLET);
  await offerFiles(
    page,
    TABLET,
    { "Itinerary.pdf": 900_000, "Beach day.mov": 64_000_000, "Sunset.mov": 21_000_000 },
    ["Summer trip"],
  );
  await captureAfterText(page, "wants to send 3 files", "files-offer-folder");
  await clickButton(page, "Accept");
  await captureAfterText(page, /^[2-9]\d% · .* of 64\sMB/, "files-transferring");
  await page.evaluate(
    (name) => preview.devices[name].sessions.disconnect(preview.phone.identity.deviceId),
    TABLET,
  );
  await captureAfterText(page, "Retry to continue", "files-connection-lost");
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, "files-connection-lost-tablet");
});

it("sending", async () => {
  const { page, peerId } = await openFilesSegment();
  await addConnectedDevice(page, "Office laptop");
  await addConnectedDevice(page, "Old phone");
  await page.getByRole("checkbox", { name: "Office laptop" }).click();
  await sendFile(page, peerId, "Budget.xlsx", 84_000);
  await answerOffer(page, TABLET);
  await sendFile(page, peerId, "Tickets.zip", 910_000);
  await answerOffer(page, TABLET, "declineOffer");
  await sendFile(page, peerId, "Road trip mix.mp3", 7_100_000);
  await page.getByText("to accept…").waitFor();
  await page.evaluate(() => (preview.platform.fileSystem.hashFile = () => new Promise(() => {})));
  await sendFile(page, peerId, "Beach day.mov", 64_000_000);
  await captureAfterText(page, "Preparing…", "files-sending");
  await clickButton(page, "More for Budget.xlsx");
  await captureAfterText(page, "SHA-256", "files-details-sent");
});

it("picking while waiting", async () => {
  const page = await openPhone();
  await page.evaluate(
    async (name) => void preview.dialDevice(preview.phone, await preview.addDevice(name)),
    TABLET,
  );
  await captureAfterText(page, "Waiting for approval…", "files-pick-while-waiting");
  await pickFiles(page, "Send files", [createTextFile("Notes.txt"), createTextFile("Menu.txt")]);
  await captureAfterText(page, "Sends once", "files-picked-while-waiting");
});

it("failures", async () => {
  const { page, peerId } = await openFilesSegment();
  await sendMissingFile(page, peerId);
  await page.evaluate(() => (preview.platform.fileSystem.hashFile = async () => "0".repeat(64)));
  await offerFiles(page, TABLET, { "Tickets.zip": 910_000 });
  await clickButton(page, "Accept");
  await page.getByText("Integrity check failed").waitFor();
  await page.evaluate(() => (preview.platform.fileSystem.freeBytes = 1_000_000));
  await offerFiles(page, TABLET, { "Beach day.mov": 24_000_000 });
  await captureAfterText(page, "Not enough storage", "files-failures");
  await clickButton(page, "Back");
  await offerFiles(page, TABLET, { "Sunset.mov": 21_000_000 });
  await captureAfterText(page, "Not enough storage for", "files-storage-toast");
});

it("a small phone and long names", async () => {
  const { page } = await openFilesSegment(LONG_NAME);
  await page.setViewportSize({ width: 320, height: 568 });
  await offerFiles(page, LONG_NAME, DOCUMENTS);
  await captureAfterText(page, "wants to send", "files-offer-small");
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, 4);
  await captureScreen(page, "files-verified-small");
  await clickButton(page, `More for ${LONG_FILE_NAME}`);
  await captureAfterText(page, "SHA-256", "files-details-small");
});

it("text at 200%", async () => {
  const { page, peerId } = await openFilesSegment();
  await page.evaluate(() => preview.setFontScale(2));
  await sendMissingFile(page, peerId);
  await captureScreen(page, "files-failure-large-text");
  await throttleReads(page, TABLET);
  await offerFiles(page, TABLET, { [LONG_FILE_NAME]: 90_000, "Beach day.mov": 64_000_000 });
  await captureAfterText(page, "wants to send", "files-offer-large-text");
  await clickButton(page, "Accept");
  await captureAfterText(page, /^[1-9]\d% · .* of 64\sMB/, "files-transferring-large-text");
  await clickButton(page, `More for ${LONG_FILE_NAME}`);
  await captureAfterText(page, "SHA-256", "files-details-large-text");
  await clickButton(page, "Save to a folder");
  await page.evaluate(() => preview.router.navigate("/received"));
  await clickButton(page, "Select");
  await captureAfterText(page, "0 selected", "received-large-text");
  await page.evaluate(() => preview.platform.incomingShares.share({ texts: ["Menu"] }));
  await captureAfterText(page, "Ready to receive", "share-large-text");
});

it("received files", async () => {
  const page = await openPhone();
  await page.evaluate(() => preview.router.navigate("/received"));
  await captureAfterText(page, "Nothing received yet", "received-empty");
  await addConnectedDevice(page, TABLET);
  await addConnectedDevice(page, "Office laptop");
  await page.evaluate(() => {
    const { transfers } = preview.phone;
    transfers.offers.subscribe(([offer]) => offer && setTimeout(() => transfers.acceptOffer(offer.id)));
  });
  await offerFiles(page, "Office laptop", DOCUMENTS);
  await waitForReceivedCount(page, 4);
  await offerPhotos(page, TABLET, 3);
  await captureAfterText(page, "3 files from", "received-toast");
  await page.getByRole("alert").waitFor({ state: "detached" });
  await captureScreen(page, "received-list");
  await clickButton(page, "Sort by: Newest");
  await captureAfterText(page, "Largest", "received-sort");
  await page.getByRole("radio", { name: "Largest" }).click();
  await clickButton(page, "Select");
  for (const name of ["Road trip mix.mp3", "IMG_2041.png"])
    await page.getByRole("checkbox", { name }).click();
  await captureAfterText(page, "2 selected", "received-selection");
  await clickButton(page, "Done");
  await page.getByLabel("Search files").fill("invoice");
  await captureAfterText(page, "No matching files", "received-no-match");
  await page.evaluate(
    () => void (preview.phone.transfers.findReceivedFiles = () => Promise.reject(new Error("I/O error"))),
  );
  await clickButton(page, "Clear search");
  await captureAfterText(page, "Couldn’t load", "received-failed");
});

it("share target", async () => {
  const page = await openPhone();
  await page.evaluate(() => preview.platform.incomingShares.share({ unreadableCount: 1 }));
  await captureAfterText(page, "Couldn’t read", "share-failed");
  await page.evaluate(() => preview.platform.incomingShares.share({ texts: ["Menu"], unreadableCount: 1 }));
  await captureAfterText(page, "No devices found", "share-no-devices");

  await addConnectedDevice(page, TABLET);
  await saveDevice(page, await addConnectedDevice(page, "Old phone"));
  await page.evaluate(async () => {
    await preview.devices["Old phone"].dispose();
    await preview.addDevice("Office laptop");
    const { incomingShares, fileSystem } = preview.platform;
    incomingShares.share({ files: await preview.samples.createSamplePhotos(fileSystem, 5) });
  });
  await captureAfterText(page, "Office laptop", "share-targets");
  await page.evaluate(() => {
    preview.platform.incomingShares.takeShare = () => new Promise(() => {});
    preview.platform.incomingShares.share({});
  });
  await captureAfterText(page, "Getting your files ready", "share-loading");
});
