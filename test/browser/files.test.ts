import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "playwright-core";
import { describe, expect, it } from "vitest";

import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { offerFile, openIphone, suspendAndReturn } from "./backgroundControls";
import {
  answerOffer,
  completeFirstLaunch,
  createTextFile,
  offerFiles,
  openFilesSegment,
  pickFiles,
  sendMissingFile,
  TABLET,
  throttleReads,
  waitForReceivedCount,
} from "./fileSteps";
import { addConnectedDevice, clickButton, launchBrowser, openPhone, openTab } from "./previewBrowser";

/** The paths of the files that a demo device has received, or this phone if `deviceName` is absent. */
function listReceivedPaths(page: Page, deviceName?: string) {
  return page.evaluate(async (name) => {
    const files = await (name ? preview.devices[name] : preview.phone).transfers.findReceivedFiles({
      sort: "name",
    });
    return files.map((file) => [...file.directoryPath, file.name].join("/"));
  }, deviceName);
}

function expectReceivedPaths(page: Page, deviceName: string, expectedPaths: string[]) {
  return expect.poll(() => listReceivedPaths(page, deviceName)).toEqual(expectedPaths);
}

async function acceptConnection(page: Page, deviceName: string) {
  await page.waitForFunction((name) => {
    const { sessions } = preview.devices[name];
    const [request] = sessions.requests.get();
    return request && sessions.answerRequest(request.id, "accept") !== null;
  }, deviceName);
}

describe("sending", () => {
  it("sends one selection to two connected devices", async () => {
    const { page } = await openFilesSegment();
    await addConnectedDevice(page, "Office laptop");
    await page.getByRole("checkbox", { name: "Office laptop" }).click();
    await pickFiles(page, "Send files", createTextFile("a.txt"));
    for (const deviceName of [TABLET, "Office laptop"]) {
      await answerOffer(page, deviceName);
      await expectReceivedPaths(page, deviceName, ["a.txt"]);
    }
  });

  it("sends a directory with its structure", async () => {
    const directory = path.join(createTemporaryDirectory(), "Trip");
    mkdirSync(path.join(directory, "Day 1"), { recursive: true });
    writeFileSync(path.join(directory, "a.txt"), "a");
    writeFileSync(path.join(directory, "Day 1", "b.txt"), "b");
    const { page } = await openFilesSegment();
    await pickFiles(page, "Send a folder", directory);
    await answerOffer(page, TABLET);
    await expectReceivedPaths(page, TABLET, ["Trip/a.txt", "Trip/Day 1/b.txt"]);
  });

  it("reconnects to send a file that was picked while disconnected", async () => {
    const { page, peerId } = await openFilesSegment();
    await page.evaluate((id) => preview.phone.sessions.disconnect(id), peerId);
    await pickFiles(page, "Send files", createTextFile("a.txt"));
    await acceptConnection(page, TABLET);
    await answerOffer(page, TABLET);
    await expectReceivedPaths(page, TABLET, ["a.txt"]);
  });

  it("sends a file that was picked while waiting for approval", async () => {
    const page = await openPhone();
    await page.evaluate(
      async (name) => void preview.dialDevice(preview.phone, await preview.addDevice(name)),
      TABLET,
    );
    await pickFiles(page, "Send files", createTextFile("a.txt"));
    await page.getByText("Sends once you’re connected").waitFor();
    await acceptConnection(page, TABLET);
    await answerOffer(page, TABLET);
    await expectReceivedPaths(page, TABLET, ["a.txt"]);
  });

  it("sends a missing source once it is picked again", async () => {
    const { page, peerId } = await openFilesSegment();
    await sendMissingFile(page, peerId);
    await pickFiles(page, "Pick again", { name: "Budget.xlsx", mimeType: "", buffer: Buffer.alloc(84_000) });
    await expectReceivedPaths(page, TABLET, ["Budget.xlsx"]);
  });

  it("leaves a transfer that suspension interrupted to the reconnect banner", async () => {
    const page = await openIphone();
    await addConnectedDevice(page, TABLET);
    await offerFile(page, TABLET);
    await suspendAndReturn(page);
    await page.getByRole("button", { name: "Reconnect and resume" }).waitFor();
    expect(await page.getByText("stopped: Connection lost").count()).toBe(0);
  });

  it("sends a share that arrived before first launch had finished", async () => {
    const page = await openTab(await launchBrowser());
    await page.getByLabel("Your name").waitFor();
    await page.evaluate(async (name) => {
      const { incomingShares, fileSystem } = preview.platform;
      incomingShares.share({ files: [preview.samples.createSampleFile(fileSystem, "a.txt", 10)] });
      await preview.addDevice(name);
    }, TABLET);
    await completeFirstLaunch(page, "My phone");
    await clickButton(page, /^Send to Kitchen tablet/);
    await acceptConnection(page, TABLET);
    await page.getByText("Waiting for them to accept…").waitFor();
    await answerOffer(page, TABLET);
    await expectReceivedPaths(page, TABLET, ["a.txt"]);
  });

  it("sends a share to a device that is reached by its IP address", async () => {
    const page = await openPhone();
    const address = await page.evaluate(async (name) => {
      const device = await preview.addDevice(name);
      await device.discovery.isEnabled.set(false);
      preview.platform.incomingShares.share({ texts: ["Menu"] });
      return device.platform.address;
    }, TABLET);
    await page.getByLabel("Shared text.txt").waitFor();

    await clickButton(page, "Can’t find a device?");
    await clickButton(page, "Connect by IP");
    await page.getByLabel("IP address").fill(address);
    await clickButton(page, "Connect");
    await acceptConnection(page, TABLET);
    await answerOffer(page, TABLET);

    await expectReceivedPaths(page, TABLET, ["Shared text.txt"]);
  });

  it("discards a share when the user leaves the share screen", async () => {
    const page = await openPhone();
    await page.evaluate(() => preview.platform.incomingShares.share({ texts: ["Menu"] }));
    await page.getByLabel("Shared text.txt").waitFor();
    await clickButton(page, "Back");
    await expect.poll(() => page.evaluate(() => preview.phone.sharing.current.get())).toBeNull();
  });
});

describe("receiving", () => {
  it("shows queued offers one at a time", async () => {
    const { page } = await openFilesSegment();
    await offerFiles(page, TABLET, { "first.txt": 1 });
    await page.getByRole("dialog").getByLabel("first.txt").waitFor();
    await offerFiles(page, TABLET, { "second.txt": 1 });
    await page.getByText("1 of 2").waitFor();
    await clickButton(page, "Decline");
    await page.getByRole("dialog").getByLabel("second.txt").waitFor();
    await clickButton(page, "Accept");
    await waitForReceivedCount(page, 1);
    expect(await listReceivedPaths(page)).toEqual(["second.txt"]);
  });

  it("hides an offer while a connection request waits for its answer", async () => {
    const { page } = await openFilesSegment();
    const offerTitle = page.getByRole("heading", { name: "Kitchen tablet wants to send 1 file" });
    await offerFiles(page, TABLET, { "a.txt": 1 });
    await offerTitle.waitFor();
    await page.evaluate(
      async () => void preview.dialDevice(await preview.addDevice("Office laptop"), preview.phone),
    );
    await page.getByText("First time").waitFor();
    expect(await offerTitle.count()).toBe(0);
    await clickButton(page, "Decline");
    await offerTitle.waitFor();
  });

  it("hides an offer until a ringing call has ended", async () => {
    const { page } = await openFilesSegment();
    const offerTitle = page.getByRole("heading", { name: "Kitchen tablet wants to send 1 file" });
    await offerFiles(page, TABLET, { "a.txt": 1 });
    await offerTitle.waitFor();
    await page.evaluate(
      (name) => preview.devices[name].calls.placeCall(preview.phone.identity.deviceId),
      TABLET,
    );
    await page.getByRole("button", { name: "Answer" }).waitFor();
    expect(await offerTitle.count()).toBe(0);
    await page.evaluate((name) => preview.devices[name].calls.hangUp(), TABLET);
    await clickButton(page, "Accept");
    await waitForReceivedCount(page, 1);
  });

  it("receives later files without asking after Accept all", async () => {
    const { page, peerId } = await openFilesSegment();
    await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);
    await offerFiles(page, TABLET, { "first.txt": 1 });
    await page.getByRole("switch", { name: "Accept all from this device" }).click();
    await clickButton(page, "Accept");
    await waitForReceivedCount(page, 1);
    await offerFiles(page, TABLET, { "second.txt": 1 });
    await waitForReceivedCount(page, 2);
    expect(await listReceivedPaths(page)).toEqual(["first.txt", "second.txt"]);
  });

  it("does not render a finished row again while another file makes progress", async () => {
    const { page } = await openFilesSegment();
    await throttleReads(page, TABLET);
    await offerFiles(page, TABLET, { "small.txt": 1, "large.bin": 60_000_000 });
    await clickButton(page, "Accept");
    await page.getByRole("button", { name: "Share small.txt" }).waitFor();
    await page.getByRole("progressbar", { name: "large.bin" }).waitFor();

    // A row asks for its transfer's store once in each render.
    const renderedNames = await page.evaluate(() => {
      const { transfers } = preview.phone;
      const { getTransfer } = transfers;
      const names: (string | undefined)[] = [];
      return new Promise<typeof names>((resolve) => {
        transfers.getTransfer = (transferId) => {
          if (names.push(getTransfer(transferId).get()?.name) === 5) resolve([...names]);
          return getTransfer(transferId);
        };
      });
    });
    expect(new Set(renderedNames)).toEqual(new Set(["large.bin"]));
  });

  it("moves a photo to the gallery when Save to Photos is on", async () => {
    const { page } = await openFilesSegment();
    await offerFiles(page, TABLET, { "a.jpg": 10 });
    await page.getByRole("switch", { name: "Save to Photos" }).click();
    await clickButton(page, "Accept");
    await page.getByText("In Photos").waitFor();
    expect(await page.evaluate(() => preview.platform.gallery.addedFiles.length)).toBe(1);
  });

  it("leaves Save to Photos off when the permission is denied", async () => {
    const { page } = await openFilesSegment();
    await page.evaluate(() => (preview.platform.gallery.isPermitted = false));
    await offerFiles(page, TABLET, { "a.jpg": 10 });
    const gallerySwitch = page.getByRole("switch", { name: "Save to Photos" });
    await gallerySwitch.click();
    await page.getByText("Allow Lanyard to add to your photo library").waitFor();
    expect(await gallerySwitch.isChecked()).toBe(false);
  });

  it("deletes only the selected files that match the search", async () => {
    const { page } = await openFilesSegment();
    await offerFiles(page, TABLET, { "notes 1.txt": 1, "notes 2.txt": 1, "ticket.pdf": 1 });
    await clickButton(page, "Accept");
    await waitForReceivedCount(page, 3);
    await page.evaluate(() => preview.router.navigate("/received"));
    await clickButton(page, "Select");
    await clickButton(page, "Select all");
    await page.getByLabel("Search files").fill("NOTES");
    await page.getByText("2 selected").waitFor();
    await clickButton(page, "Delete");
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
    await waitForReceivedCount(page, 1);
    expect(await listReceivedPaths(page)).toEqual(["ticket.pdf"]);
  });
});
