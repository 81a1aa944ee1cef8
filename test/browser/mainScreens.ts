import type { Page } from "playwright-core";

import { offerFiles, offerPhotos, waitForReceivedCount } from "./fileSteps";
import {
  addKnownDevice,
  addNearbyDevices,
  requestFromDevice,
  waitForNoSheet,
  waitForNoToast,
} from "./nearbyDevices";
import { openPetSheet } from "./petSheet";
import { addConnectedDevice, clickButton, openPhone, showSession } from "./previewBrowser";

export const MAIN_SCREEN_NAMES = [
  "nearby",
  "connections",
  "library",
  "settings",
  "request",
  "chat",
  "offer",
  "files",
  "pets",
  "call",
] as const;

export type MainScreenName = (typeof MAIN_SCREEN_NAMES)[number];

async function addDevices(page: Page, peerName: string) {
  const peerId = await addConnectedDevice(page, peerName);
  const savedPeerIds = [
    peerId,
    await addConnectedDevice(page, "Studio phone"),
    await addKnownDevice(page, "Work phone"),
  ];
  await addNearbyDevices(page, ["Travel phone", "Office laptop"]);
  await page.evaluate((peerIds) => {
    const { library, pets } = preview.phone;
    const [homeId, workId] = ["Home", "Work"].map((name) => library.createGroup(name).id);
    [homeId, homeId, workId].forEach((groupId, index) =>
      library.editDevice(peerIds[index], { nickname: "", groupId }),
    );
    const species = ["dog", "bird", "rabbit", "cat"] as const;
    Object.values(preview.devices).forEach((device, index) =>
      device.pets.setSpecies(species[index % species.length]),
    );
    pets.setSpecies("cat");
    pets.giveFood("fish");
  }, savedPeerIds);
  return peerId;
}

async function exchangeMessages(page: Page, peerName: string) {
  const lines = [
    ["in", "Did you get one from the top?"],
    ["out", "photo"],
    ["out", "Just before the rain came in"],
    ["in", "That one goes on the wall"],
    ["out", "Send me yours at full size?"],
    ["in", "voice"],
    ["in", "On their way. No signal needed!"],
  ] as const;
  for (const [direction, content] of lines) {
    await page.evaluate(
      async (line) => {
        const { phone, devices, chatDemo } = preview;
        const peer = devices[line.peerName];
        const [sender, receiver] = line.direction === "out" ? [phone, peer] : [peer, phone];
        const receiverId = receiver.identity.deviceId;
        const { promise: receipt, resolve } = Promise.withResolvers();
        const unsubscribe = receiver.chat.onMessageReceived(resolve);
        if (line.content === "photo" || line.content === "voice")
          await chatDemo.sendSampleMessage(sender, receiverId, line.content);
        else sender.chat.sendText(receiverId, line.content);
        await receipt;
        unsubscribe();
      },
      { peerName, direction, content },
    );
  }
}

/** Fills a phone with realistic content, and calls `visit` on each screen in the order of `MAIN_SCREEN_NAMES`. */
export async function visitMainScreens(
  peerName: string,
  visit: (page: Page, screenName: MainScreenName) => Promise<void>,
) {
  const page = await openPhone();
  const peerId = await addDevices(page, peerName);
  await exchangeMessages(page, peerName);
  await waitForNoToast(page);
  for (const tab of ["nearby", "connections", "library", "settings"] as const) {
    await page.getByRole("tab", { name: tab }).click();
    await visit(page, tab);
  }

  await requestFromDevice(page, "Travel phone");
  await page.getByText("First time").waitFor();
  await visit(page, "request");
  await page.evaluate(() => preview.devices["Travel phone"].sessions.stop());
  await waitForNoSheet(page);
  await waitForNoToast(page);

  await showSession(page, peerId, "chat");
  await page.getByText("That one goes on the wall").last().waitFor();
  await visit(page, "chat");

  await showSession(page, peerId, "files");
  await offerFiles(page, peerName, { "Ridge walk map.pdf": 2_400_000 });
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, 1);
  await offerPhotos(page, peerName, 5);
  await page.getByText("wants to send 5 files").waitFor();
  await visit(page, "offer");
  await clickButton(page, "Accept");
  await waitForReceivedCount(page, 6);
  await waitForNoSheet(page);
  await waitForNoToast(page);
  await visit(page, "files");

  await openPetSheet(page, peerId);
  await visit(page, "pets");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Dismiss" })
    .click({ position: { x: 195, y: 4 } });
  await waitForNoSheet(page);

  await showSession(page, peerId, "call");
  await clickButton(page, `Call ${peerName}`);
  await page.waitForFunction((name) => preview.devices[name].calls.current.get(), peerName);
  await page.evaluate((name) => preview.devices[name].calls.answerCall(), peerName);
  await page.getByRole("timer").waitFor();
  await visit(page, "call");
}
