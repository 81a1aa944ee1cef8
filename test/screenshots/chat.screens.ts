import type { Page } from "playwright-core";
import { it } from "vitest";

import {
  chooseAttachment,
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
} from "../browser/chatSteps";
import { clickButton, PHONE_VIEWPORT, showSession } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

function stageSamples(page: Page, peerId: string, kinds: ("portrait" | "landscape" | "video")[]) {
  return page.evaluate(
    async ([id, sampleKinds]) => {
      const { chatDemo, platform, phone } = preview;
      for (const kind of sampleKinds) {
        const options = kind === "portrait" ? { width: 900, height: 1200, hue: 285 } : { hue: 200 };
        const media = await (kind === "video"
          ? chatDemo.createSampleVideo(platform.fileSystem)
          : chatDemo.createSamplePhoto(platform.fileSystem, options));
        await phone.chat.stageMedia(id, [media]);
      }
    },
    [peerId, kinds] as const,
  );
}

async function exchangeTexts(page: Page, lines: ["in" | "out", string][]) {
  for (const [direction, text] of lines) {
    await (direction === "out" ? sendText(page, text) : receiveTexts(page, [text]));
    await page.getByText(text).waitFor();
  }
}

it("captures conversations", async () => {
  const { page } = await openChat();
  await captureScreen(page, "chat-empty");

  await exchangeTexts(page, [
    ["in", "Are we still walking the ridge tomorrow?"],
    ["in", "There’s no signal up there, so save the map first"],
    ["out", "Yes! 7:30 at the car park"],
    ["out", "Which route?"],
    ["in", "This one: https://example.com/ridge-walk"],
    ["out", "Perfect. I’ll bring the flask and the good biscuits"],
  ]);
  await captureScreen(page, "chat-text");

  await receiveSample(page, "photo");
  await exchangeTexts(page, [
    ["in", "The view last time"],
    ["out", "Worth the early start"],
  ]);
  await holdMicrophone(page, 3);
  await captureScreen(page, "chat-recording");
  await page.mouse.up();
  await page.getByLabel(/You: Play voice note.*Delivered/).waitFor();
  await receiveSample(page, "voice");
  await page.getByRole("button", { name: /tablet: Play voice note/ }).waitFor();
  await page.getByRole("slider").last().click();
  await captureScreen(page, "chat-long");

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "chat-small-phone");
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreen(page, "chat-tablet");
  await page.setViewportSize(PHONE_VIEWPORT);

  await page.getByText("Worth the early start").hover();
  await page.mouse.wheel(0, -2000);
  await page.getByRole("button", { name: "Newest" }).waitFor();
  await receiveTexts(page, ["See you there"]);
  await page.getByRole("button", { name: "1 new message" }).waitFor();
  await captureScreen(page, "chat-scrolled");

  await openMessageMenu(page.getByText("This one:"));
  await captureScreen(page, "chat-message-menu");
});

it("captures photos and videos", async () => {
  const { page, peerId } = await openChat();
  await receiveSample(page, "video");
  await stageSamples(page, peerId, ["landscape", "video", "portrait"]);
  await getInput(page).fill("From the top, just before the rain came in. Which one should go in the frame?");
  await captureScreen(page, "chat-staged");

  await clickButton(page, "Full screen");
  await captureScreen(page, "chat-lightbox-video");
  await clickButton(page, "Close");

  await clickButton(page, "Send");
  const photo = page.getByRole("button", { name: /You: Photo.*Delivered/ }).last();
  await waitForPhoto(photo);
  await captureScreen(page, "chat-media");
  await photo.click();
  await captureScreen(page, "chat-lightbox");
  await clickButton(page, "Close");

  await page.evaluate(
    async (id) => {
      const [device] = Object.values(preview.devices);
      const media = await preview.chatDemo.createSampleVideo(device.platform.fileSystem);
      const uri = device.platform.fileSystem.importBlob("long.mp4", new Blob([new Uint8Array(24e6)]));
      device.platform.sockets.bytesPerSecond = 1e6;
      await device.chat.stageMedia(id, [{ ...media, uri, durationMs: 48_000 }]);
      device.chat.sendDraft(id);
    },
    await page.evaluate(() => preview.phone.identity.deviceId),
  );
  await page.getByText(/[3-9](\.\d)?\sMB of 24\sMB/).waitFor();
  await captureScreen(page, "chat-receiving");

  await page.evaluate((id) => preview.phone.sessions.disconnect(id), peerId);
  await sendText(page, "I’ve left the house. Send the rest tonight?");
  await page.getByText("Waiting for a connection").waitFor();
  await captureScreen(page, "chat-disconnected");
});

it("captures failures", async () => {
  const { page, peerId } = await openChat("The tablet in the spare room 2");
  await exchangeTexts(page, [
    ["in", "Can you send the photo of the hills?"],
    ["in", "Damaged later"],
    ["out", "Here it comes"],
  ]);
  await page.evaluate(() => (Object.values(preview.devices)[0].platform.fileSystem.freeBytes = 1e6));
  await stageSamples(page, peerId, ["landscape"]);
  await clickButton(page, "Send");
  await page.getByRole("button", { name: "Retry" }).waitFor();

  await leaveChat(page, peerId);
  await page.evaluate(() =>
    preview.phone.storage.database.run("UPDATE messages SET body = x'00' WHERE sort_order = 2"),
  );
  await showSession(page, peerId, "chat");
  await page.getByText("This message can’t be read").waitFor();
  await captureScreen(page, "chat-failed");

  await pickFromLibrary(page, {
    name: "broken.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("Not a JPEG"),
  });
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
  await clickButton(page, "Send");
  await page.getByText("Can’t be opened").waitFor();
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "chat-broken-photo");
});

it("captures the composer", async () => {
  const { page } = await openChat();
  await exchangeTexts(page, [["in", "Tell me everything"]]);

  await getInput(page).fill("It was a long day, and it started early. ".repeat(96));
  await captureScreen(page, "chat-counter");
  await getInput(page).fill("It was a long day, and it started early. ".repeat(98));
  await captureScreen(page, "chat-too-long");
  await getInput(page).fill("");

  const { x, y } = await holdMicrophone(page, 3);
  await page.mouse.move(x, y - 120, { steps: 5 });
  await page.mouse.up();
  await captureScreen(page, "chat-recording-hands-free");
  await clickButton(page, "Discard voice note");

  await page.evaluate(() => (preview.platform.permissions.statuses.microphone = "denied"));
  await getRecordButton(page).click();
  await captureScreen(page, "chat-microphone-denied");
  await clickButton(page, "Cancel");

  await page.evaluate(() => {
    const { chatMedia, fileSystem } = preview.platform;
    const uri = fileSystem.importBlob("long.mp4", new Blob(Array(260).fill(new Blob([new Uint8Array(1e6)]))));
    const dimensions = { width: 1920, height: 1080, durationMs: 180_000 };
    chatMedia.picker.captureWithCamera = async () => [
      { kind: "video", uri, name: "long.mp4", mimeType: "video/mp4", ...dimensions },
    ];
  });
  await chooseAttachment(page, "Take a photo");
  await page.getByText("Too large for chat").waitFor();
  await captureScreen(page, "chat-too-large");
  await clickButton(page, "Cancel");

  await clickButton(page, "Attach");
  await captureScreen(page, "chat-attach-menu");
});
