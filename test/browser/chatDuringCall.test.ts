import type { Page } from "playwright-core";
import { expect, it } from "vitest";

import { getRecordButton, holdMicrophone, openChat, receiveSample } from "./chatSteps";
import { clickButton } from "./previewBrowser";

async function placeCall(page: Page, peerId: string) {
  await page.evaluate((id) => preview.phone.calls.placeCall(id), peerId);
  await page.waitForFunction(() => preview.phone.calls.current.get());
}

it("refuses to record a voice note during a call", async () => {
  const { page, peerId } = await openChat();
  await placeCall(page, peerId);

  await getRecordButton(page).click();

  await page.getByText("Voice notes are available after the call.").waitFor();
});

it("refuses to play a voice note during a call", async () => {
  const { page, peerId } = await openChat();
  await receiveSample(page, "voice");
  await placeCall(page, peerId);

  await clickButton(page, /Play voice note/);

  await page.getByText("Voice notes are available after the call.").waitFor();
});

it("plays a video without sound during a call", async () => {
  const { page, peerId } = await openChat();
  await receiveSample(page, "video");
  await placeCall(page, peerId);

  await clickButton(page, /tablet: Video/);

  await page.waitForFunction(() => document.querySelector("video")?.played.length);
  expect(await page.evaluate(() => document.querySelector("video")?.muted)).toBe(true);
});

it("stops a recording when a call starts, and keeps it for sending", async () => {
  const { page, peerId } = await openChat();
  await holdMicrophone(page);

  await placeCall(page, peerId);
  await page.getByRole("timer", { name: "Recording stopped" }).waitFor();
  await page.mouse.up();
  await clickButton(page, "Send voice note");

  await page.getByLabel(/You: Play voice note.*Delivered/).waitFor();
});
