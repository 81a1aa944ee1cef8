import type { Page } from "playwright-core";
import { describe, expect, it } from "vitest";

import { waitUntil } from "../support/waitUntil";
import { chooseAttachment, getBox, openChat, pressDown, receiveSample, waitForPhoto } from "./chatSteps";
import { clickButton } from "./previewBrowser";

async function openLightbox() {
  const { page } = await openChat();
  await receiveSample(page, "photo");
  const bubble = page.getByRole("button", { name: /: Photo/ });
  await waitForPhoto(bubble);
  await bubble.click();
  return page;
}

/** Opens the lightbox on an outgoing photo that follows an incoming one. */
async function openSecondPhoto() {
  const { page } = await openChat();
  await receiveSample(page, "photo");
  await waitForPhoto(page.getByRole("button", { name: /tablet: Photo/ }));
  await chooseAttachment(page, "Take a photo");
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await clickButton(page, "Send");
  const bubble = page.getByRole("button", { name: /You: Photo/ });
  await waitForPhoto(bubble);
  await bubble.click();
  return page;
}

async function dragPhoto(page: Page, distanceX: number, distanceY: number) {
  const { x, y } = await pressDown(page.getByRole("img", { name: "Photo" }));
  await page.mouse.move(x + distanceX, y + distanceY, { steps: 10 });
  await page.mouse.up();
}

const waitForSender = (page: Page, name: string) =>
  page.getByRole("dialog").getByText(name, { exact: true }).waitFor();

describe("the lightbox", () => {
  it("saves the decrypted photo to the library", async () => {
    const page = await openLightbox();

    await clickButton(page, "Save");

    await page.getByText("Saved to Photos").waitFor();
    expect(await page.evaluate(() => preview.platform.gallery.addedFiles[0]?.uri)).toMatch(/photo\.jpg$/);
  });

  it("closes when the photo is dragged down", async () => {
    const page = await openLightbox();

    await dragPhoto(page, 0, 250);

    await page.getByRole("dialog").waitFor({ state: "detached" });
  });

  it("zooms on a double tap", async () => {
    const page = await openLightbox();
    const photo = page.getByRole("img", { name: "Photo" });

    await photo.dblclick();

    await waitUntil(async () => (await getBox(photo.locator("img"))).width > 900);
  });

  it("shows the previous photo on a swipe to the right", async () => {
    const page = await openSecondPhoto();

    await dragPhoto(page, 150, 20);

    await waitForSender(page, "Kitchen tablet");
  });

  it("moves between photos with buttons, for users who cannot swipe", async () => {
    const page = await openSecondPhoto();
    await clickButton(page, "Previous photo");
    await waitForSender(page, "Kitchen tablet");

    await clickButton(page, "Next photo");

    await waitForSender(page, "You");
  });
});
