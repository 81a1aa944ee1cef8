import { describe, expect, it } from "vitest";

import { offerFiles, openFilesSegment, pauseGallery, TABLET, waitForReceivedCount } from "./fileSteps";
import { clickButton } from "./previewBrowser";

async function receiveFiles(names: string[]) {
  const { page } = await openFilesSegment();
  await offerFiles(page, TABLET, Object.fromEntries(names.map((name) => [name, 1])));
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, names.length);
  return page;
}

describe("a long save", () => {
  async function startPausedSave() {
    const page = await receiveFiles(["a.jpg", "b.jpg", "c.jpg"]);
    const resumeGallery = await pauseGallery(page);
    await clickButton(page, "More for 3 files");
    await clickButton(page, /^Save to Photos/);
    await page.getByText("1 of 3 saved").waitFor();
    return { page, resumeGallery };
  }

  it("replaces its progress with the result", async () => {
    const { page, resumeGallery } = await startPausedSave();
    await resumeGallery();
    await page.getByText("Saved 3 items to Photos.").waitFor();
    expect(await page.getByRole("dialog").count()).toBe(0);
  });

  it("starts no further file after Cancel", async () => {
    const { page, resumeGallery } = await startPausedSave();
    await clickButton(page, "Cancel");
    await resumeGallery();
    await page.getByText("1 of 3 saved").waitFor({ state: "detached" });
    await expect.poll(() => page.evaluate(() => preview.platform.gallery.addedFiles.length)).toBe(2);
  });
});

describe("a batch of 500 files", () => {
  const NAMES = Array.from({ length: 500 }, (_, index) => `note ${index}.txt`);
  const MAX_MOUNTED_ROW_COUNT = 100;

  it("mounts only the rows near the viewport when it is expanded", async () => {
    const page = await receiveFiles(NAMES);
    await page.getByRole("button", { name: /500 files/, expanded: false }).click();
    const rows = page.getByRole("button", { name: /^More for note/ });
    await rows.first().waitFor();
    expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it("is deleted at once from Received files", async () => {
    const page = await receiveFiles(NAMES);
    await page.evaluate(() => preview.router.navigate("/received"));
    await clickButton(page, "Select");
    await clickButton(page, "Select all");
    await clickButton(page, "Delete");
    await page
      .getByRole("dialog", { name: "Delete 500 files?" })
      .getByRole("button", { name: "Delete" })
      .click();
    await page.getByText("Nothing received yet").waitFor();
    expect(await page.evaluate(() => preview.phone.transfers.findReceivedFiles())).toEqual([]);
  });
});
