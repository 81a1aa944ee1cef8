import { createHash, randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { completeFirstLaunch, pickFiles } from "./fileSteps";
import { clickButton, launchBrowser, openTab } from "./previewBrowser";

function hashFile(filePath: string) {
  return createHash("sha256").update(readFileSync(filePath)).digest("hex");
}

it("two new phones find each other, approve the connection and exchange a verified 50 MB file", async () => {
  const sourcePath = path.join(createTemporaryDirectory(), "holiday.mp4");
  writeFileSync(sourcePath, randomBytes(50_000_000));
  const browser = await launchBrowser();
  const sender = await openTab(browser);
  await completeFirstLaunch(sender, "Sending phone");
  const receiver = await openTab(browser);
  await completeFirstLaunch(receiver, "Receiving phone");

  await clickButton(sender, /^Receiving phone/);
  await receiver.getByText("First time").waitFor();
  await clickButton(receiver, "Accept");
  await pickFiles(sender, "Send files", sourcePath);
  await receiver.getByText("Sending phone wants to send 1 file").waitFor();
  await clickButton(receiver, "Accept");

  for (const page of [sender, receiver]) {
    await page.getByText("Verified", { exact: true }).waitFor({ timeout: 120_000 });
    await clickButton(page, "More for holiday.mp4");
    expect(await page.getByText(/^[0-9a-f]{64}$/).textContent()).toBe(hashFile(sourcePath));
  }
  const [openedFile] = await Promise.all([receiver.waitForEvent("download"), clickButton(receiver, "Open")]);
  expect(hashFile(await openedFile.path())).toBe(hashFile(sourcePath));
});
