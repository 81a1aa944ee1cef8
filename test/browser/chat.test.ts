import type { Page } from "playwright-core";
import { describe, expect, it } from "vitest";

import { waitUntil } from "../support/waitUntil";
import {
  chooseAttachment,
  getBox,
  getInput,
  getRecordButton,
  holdMicrophone,
  leaveChat,
  openChat,
  openMessageMenu,
  pickFromLibrary,
  receiveSample,
  receiveTexts,
  sendText,
  waitForPhoto,
} from "./chatSteps";
import { clickButton, connectTabs, launchBrowser, openTab, showSession } from "./previewBrowser";

const getLastMessage = (page: Page) =>
  page.evaluate(() => [...preview.phone.chat.lastMessages.get().values()][0]);

const getSliderValue = async (page: Page) =>
  Number(await page.getByRole("slider").getAttribute("aria-valuenow"));

async function sendFromCamera(page: Page, source: string, removeLabel: string) {
  await chooseAttachment(page, source);
  await page.getByRole("button", { name: removeLabel }).waitFor();
  await clickButton(page, "Send");
}

async function isAboveComposer(page: Page, text: string) {
  const [bubble, input] = [await getBox(page.getByText(text)), await getBox(getInput(page))];
  return bubble.y + bubble.height < input.y;
}

/** Receives a burst of messages, which the list follows, and then scrolls up. */
async function openScrolledChat() {
  const { page } = await openChat();
  await receiveTexts(
    page,
    Array.from({ length: 60 }, (_, index) => `Line ${index}`),
  );
  await waitUntil(() => isAboveComposer(page, "Line 59"));
  await page.getByText("Line 59").hover();
  await page.mouse.wheel(0, -1200);
  await page.getByRole("button", { name: "Newest" }).waitFor();
  return page;
}

it("exchanges text, a photo, a video and a voice note between two tabs", async () => {
  const context = await launchBrowser();
  const first = await openTab(context, { name: "Phone A" });
  const second = await openTab(context, { name: "Phone B" });
  const { initiatorId, responderId } = await connectTabs(first, second);
  await showSession(first, responderId, "chat");
  await showSession(second, initiatorId, "chat");

  await sendText(first, "Hello from A");
  await second.getByText("Hello from A").waitFor();
  await first.getByLabel(/You: Hello from A.*Delivered/).waitFor();

  await sendFromCamera(second, "Take a photo", "Remove photo");
  expect((await waitForPhoto(first.getByRole("button", { name: /Phone B: Photo/ }))).width).toBeGreaterThan(
    0,
  );

  await sendFromCamera(first, "Record a video", "Remove video");
  await second.getByRole("button", { name: /Phone A: Video/ }).click();
  await second.waitForFunction(() => document.querySelector("video")?.played.length);

  await holdMicrophone(second, 2);
  await second.mouse.up();
  await clickButton(first, /Phone B: Play voice note/);
  await waitUntil(async () => (await getSliderValue(first)) > 0);
  await second.getByLabel(/You: Play voice note.*Delivered/).waitFor();
});

describe("the composer", () => {
  it("keeps a draft that is left straight after typing", async () => {
    const { page, peerId } = await openChat();
    await getInput(page).fill("Half a thought");

    await leaveChat(page, peerId);
    await showSession(page, peerId, "chat");

    expect(await getInput(page).inputValue()).toBe("Half a thought");
  });

  it("keeps text above 4,000 characters and does not send it", async () => {
    const { page } = await openChat();

    await getInput(page).fill("a".repeat(4002));

    await page.getByText("2 characters too long").waitFor();
    expect(await page.getByRole("button", { name: "Send", exact: true }).isDisabled()).toBe(true);
  });

  it("sends a format that chat cannot show as a file", async () => {
    const { page } = await openChat();
    await pickFromLibrary(page, { name: "scan.tiff", mimeType: "image/tiff", buffer: Buffer.from("TIFF") });

    await clickButton(page, "Send as a file");

    const offer = await waitUntil(() =>
      page.evaluate(() => Object.values(preview.devices)[0].transfers.offers.get()[0]),
    );
    expect(offer.firstNames).toEqual(["scan.tiff"]);
  });
});

describe("voice notes", () => {
  it("discards a tap with a hint", async () => {
    const { page } = await openChat();

    await getRecordButton(page).click();

    await page.getByText("Hold the microphone to record").waitFor();
    expect(await getLastMessage(page)).toBeUndefined();
  });

  it("discards a recording that is slid to the left", async () => {
    const { page } = await openChat();
    const { x, y } = await holdMicrophone(page);

    await page.mouse.move(x - 150, y, { steps: 5 });
    await page.mouse.up();
    await sendText(page, "Typed instead");

    await page.getByLabel(/Typed instead.*Delivered/).waitFor();
    expect(await page.getByRole("slider").count()).toBe(0);
  });

  it("keeps recording after a slide upwards, until Send", async () => {
    const { page } = await openChat();
    const { x, y } = await holdMicrophone(page);

    await page.mouse.move(x, y - 120, { steps: 5 });
    await page.mouse.up();
    await clickButton(page, "Send voice note");

    await page.getByLabel(/You: Play voice note.*Delivered/).waitFor();
  });

  it("links to the system settings if the microphone is denied", async () => {
    const { page } = await openChat();
    await page.evaluate(() => (preview.platform.permissions.statuses.microphone = "denied"));

    await getRecordButton(page).click();
    await clickButton(page, "Open system settings");

    expect(await page.evaluate(() => preview.platform.permissions.settingsOpenCount)).toBe(1);
  });

  it("seeks to a tap on the waveform", async () => {
    const { page } = await openChat();
    await receiveSample(page, "voice");
    await page.getByRole("button", { name: /Play voice note/ }).waitFor();

    await page.getByRole("slider").click();

    expect(await waitUntil(() => getSliderValue(page))).toBeCloseTo(1000, -2);
  });
});

describe("messages", () => {
  it("deletes a message on a long press", async () => {
    const { page } = await openChat();
    await sendText(page, "A typo");

    await openMessageMenu(page.getByText("A typo"));
    await clickButton(page, /^Delete/);

    await page.getByText("No messages yet").waitFor();
  });

  it("shares the text of a message on a long press", async () => {
    const { page } = await openChat();
    await receiveTexts(page, ["The door code"]);

    await openMessageMenu(page.getByText("The door code"));
    await clickButton(page, "Share");

    expect(await page.evaluate(() => preview.platform.chatMedia.sharedTexts)).toEqual(["The door code"]);
  });

  it("opens a link on a tap", async () => {
    const { page } = await openChat();
    await receiveTexts(page, ["See https://example.com/map."]);
    await page.evaluate(() => (window.open = (url) => ((document.title = String(url)), null)));

    await page.getByRole("link").click();

    expect(await page.title()).toBe("https://example.com/map");
  });

  it("returns to the newest message when the user sends one", async () => {
    const page = await openScrolledChat();

    await sendText(page, "Back to the present");

    await waitUntil(() => isAboveComposer(page, "Back to the present"));
  });

  it("counts the messages that arrive while the user reads older ones, and returns to them", async () => {
    const page = await openScrolledChat();

    await receiveTexts(page, ["Newer", "Newest of all"]);
    await clickButton(page, "2 new messages");

    await waitUntil(() => isAboveComposer(page, "Newest of all"));
  });

  it("scrolls back through every page of the history", async () => {
    const { page, peerId } = await openChat();
    await leaveChat(page, peerId);
    await receiveTexts(
      page,
      Array.from({ length: 130 }, (_, index) => `Line ${index}`),
    );
    await page.waitForFunction((id) => preview.phone.chat.unreadCounts.get().get(id) === 130, peerId);
    await showSession(page, peerId, "chat");
    await page.getByText("Line 129").hover();

    await waitUntil(async () => {
      await page.mouse.wheel(0, -600);
      return page.getByText("Line 0", { exact: true }).isVisible();
    });
  });
});
