import type { Locator, Page } from "playwright-core";

import { addConnectedDevice, clickButton, openPhone, showSession } from "./previewBrowser";

export const getInput = (page: Page) => page.getByRole("textbox", { name: "Message" });

/** Opens a tab on the Chat segment of a connected device that does not reply. */
export async function openChat(peerName = "Kitchen tablet") {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, peerName);
  await showSession(page, peerId, "chat");
  await getInput(page).waitFor();
  await clickButton(page, "Dismiss");
  return { page, peerId };
}

export async function leaveChat(page: Page, peerId: string) {
  await showSession(page, peerId, "call");
  await getInput(page).waitFor({ state: "detached" });
}

export async function sendText(page: Page, text: string) {
  await getInput(page).fill(text);
  await clickButton(page, "Send");
}

export function receiveTexts(page: Page, texts: string[]) {
  return page.evaluate((sentTexts) => {
    const [device] = Object.values(preview.devices);
    for (const text of sentTexts) device.chat.sendText(preview.phone.identity.deviceId, text);
  }, texts);
}

export function receiveSample(page: Page, kind: "photo" | "video" | "voice") {
  return page.evaluate((sampleKind) => {
    const [device] = Object.values(preview.devices);
    return preview.chatDemo.sendSampleMessage(device, preview.phone.identity.deviceId, sampleKind);
  }, kind);
}

export async function chooseAttachment(page: Page, source: string | RegExp) {
  await clickButton(page, "Attach");
  await clickButton(page, source);
}

export async function pickFromLibrary(page: Page, file: { name: string; mimeType: string; buffer: Buffer }) {
  const fileChooser = page.waitForEvent("filechooser");
  await chooseAttachment(page, "Photos and videos");
  await (await fileChooser).setFiles(file);
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

/** Presses the mouse on the centre of `locator`, and returns that point. */
export async function pressDown(locator: Locator) {
  await locator.hover();
  const box = await getBox(locator);
  await locator.page().mouse.down();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export const getRecordButton = (page: Page) => page.getByRole("button", { name: "Record voice note" });

/** Holds the microphone until the timer shows at least `seconds`, which is below 10. */
export async function holdMicrophone(page: Page, seconds = 1) {
  const origin = await pressDown(getRecordButton(page));
  await page
    .getByRole("timer")
    .getByText(new RegExp(`0:(0[${seconds}-9]|[1-5])`))
    .waitFor();
  return origin;
}

export async function openMessageMenu(bubble: Locator) {
  await pressDown(bubble);
  await bubble.page().getByText("Only from this device").waitFor();
  await bubble.page().mouse.up();
}

export function waitForPhoto(bubble: Locator) {
  return bubble.locator("img").evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}
