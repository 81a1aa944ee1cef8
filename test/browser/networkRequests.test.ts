import { expect, inject, it } from "vitest";

import { receiveSample, sendText, waitForPhoto } from "./chatSteps";
import { completeFirstLaunch, createTextFile, pickFiles } from "./fileSteps";
import { addConnectedDevice, clickButton, launchBrowser, openTab, showSession } from "./previewBrowser";

it("requests nothing but the preview's own files while every feature is used", async () => {
  const browser = await launchBrowser();
  const urls: string[] = [];
  browser.on("request", (request) => urls.push(request.url()));
  browser.on("page", (page) => page.on("websocket", (socket) => urls.push(socket.url())));

  const sender = await openTab(browser);
  await completeFirstLaunch(sender, "Phone A");
  const receiver = await openTab(browser);
  await completeFirstLaunch(receiver, "Phone B");
  for (const name of ["Connections", "Library", "Settings", "Nearby"]) {
    await sender.getByRole("tab", { name }).click();
  }

  await clickButton(sender, /^Phone B/);
  await clickButton(receiver, "Accept");
  await pickFiles(sender, "Send files", createTextFile("notes.txt"));
  await clickButton(receiver, "Accept");
  await receiver.getByText("Verified", { exact: true }).waitFor();

  for (const page of [sender, receiver]) await page.getByText("Chat", { exact: true }).click();
  await sendText(sender, "See https://example.invalid/page");
  await receiver.getByText("https://example.invalid/page").last().waitFor();

  await sender.getByText("Call", { exact: true }).click();
  await clickButton(sender, "Call Phone B");
  await clickButton(receiver, "Answer");
  await sender.getByRole("timer").waitFor();

  await showSession(receiver, await addConnectedDevice(receiver, "Kitchen tablet"), "chat");
  await receiveSample(receiver, "photo");
  await waitForPhoto(receiver.getByRole("button", { name: /: Photo/ }));

  const networkUrls = urls.filter((url) => !/^(blob|data):/.test(url));
  const hosts = new Set(networkUrls.map((url) => new URL(url).host));
  expect([...hosts]).toEqual([new URL(inject("previewUrl")).host]);
});
