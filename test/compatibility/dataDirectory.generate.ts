import { cpSync, existsSync } from "node:fs";

import { expect, it, vi } from "vitest";

import { connectCall, ringDevice, waitForCallState } from "../support/callDevice";
import {
  createPickedPhoto,
  deliverText,
  sendPhoto,
  waitForStatus,
  writeCacheFile,
} from "../support/chatHelpers";
import { createFakeNetwork } from "../support/fakeNetwork";
import { recordReceivedTokens } from "../support/savedDevicePair";
import { connectDevices, disconnectDevices, type TestDevice } from "../support/testDevice";
import { CHUNK, completeTransfer, getBatch, startTransfer } from "../support/transferHelpers";
import { waitUntil } from "../support/waitUntil";
import { createFixtureDevice, createFixtureSource, setFixtureTime } from "./fixtureDevices";
import { DEVICE_FIXTURE_DIRECTORY } from "./fixturePaths";

function advanceSeconds(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

async function exchangeMessages(phone: TestDevice, tablet: TestDevice) {
  await deliverText(phone, tablet, "Hello 👋");
  await sendPhoto(phone, tablet, "photo bytes");
  await waitForStatus(phone, tablet, "delivered");

  const video = { kind: "video", mimeType: "video/mp4", durationMs: 2500 } as const;
  await tablet.chat.stageMedia(phone.id, [{ ...createPickedPhoto(tablet, "video bytes"), ...video }]);
  tablet.chat.sendDraft(phone.id);
  await waitForStatus(tablet, phone, "delivered");
  const uri = writeCacheFile(tablet, "voice bytes");
  await tablet.chat.sendVoiceNote(phone.id, { uri, durationMs: 1500, waveform: Array(40).fill(50) });
  await waitForStatus(tablet, phone, "delivered");
  await deliverText(tablet, phone, "こんにちは");
}

async function exchangeCalls(phone: TestDevice, tablet: TestDevice) {
  await connectCall(phone, tablet);
  advanceSeconds(42);
  phone.calls.hangUp();
  await waitForCallState(tablet, "ended");
  await ringDevice(tablet, phone);
  tablet.calls.hangUp();
  await waitForCallState(phone, "missed");
}

it("writes the version 1 data directory", async () => {
  expect(existsSync(DEVICE_FIXTURE_DIRECTORY), "an existing fixture is never replaced").toBe(false);
  setFixtureTime();
  const network = createFakeNetwork();
  const phone = await createFixtureDevice(network, "Fixture phone", 1);
  const tablet = await createFixtureDevice(network, "Kitchen tablet", 2);
  const laptop = await createFixtureDevice(network, "Studio laptop", 3);

  const tokens = recordReceivedTokens(phone);
  await connectDevices(phone, laptop);
  await connectDevices(phone, tablet, "acceptAndSave");
  const group = phone.library.createGroup("Home");
  phone.library.createGroup("Work");
  phone.library.editDevice(tablet.id, { nickname: "Tablet", groupId: group.id });
  phone.peers.blockDevice({ name: "Blocked phone", fingerprint: "cd".repeat(32) });
  await waitUntil(() => tokens.length > 0);

  await phone.settings.appearance.set("dark");
  await phone.settings.isOnboardingComplete.set(true);
  await phone.discovery.isEnabled.set(false);
  await phone.discovery.sortOrder.set("name");
  await phone.transfers.shouldSaveToGallery.set(true);
  await phone.invitations.setEnabled(true);

  phone.pets.setSpecies("rabbit");
  phone.pets.giveFood("carrot");
  tablet.pets.setSpecies("cat");
  tablet.pets.giveFood("fish");
  await exchangeMessages(phone, tablet);
  await exchangeCalls(phone, tablet);

  await completeTransfer(phone, tablet, [createFixtureSource(phone, "sent.txt", "sent bytes")]);
  advanceSeconds(1);
  const notes = { ...createFixtureSource(tablet, "notes.txt", "received bytes"), directoryPath: ["Trip"] };
  await completeTransfer(tablet, phone, [notes]);
  advanceSeconds(1);
  network
    .getSocket(tablet, phone)
    .interceptFrames((frame) => (frame.type === "chunk" && frame.payload.length < CHUNK ? null : frame));
  await startTransfer(tablet, phone, [createFixtureSource(tablet, "partial.bin", "x".repeat(CHUNK + 100))]);
  await waitUntil(() => getBatch(phone, tablet)?.transferredBytes === CHUNK);

  await disconnectDevices(tablet, phone);
  phone.chat.sendText(tablet.id, "Waits for a session");
  phone.chat.saveDraftText(tablet.id, "Unsent draft");
  await phone.chat.stageMedia(tablet.id, [createPickedPhoto(phone, "draft photo bytes")]);
  await phone.dispose();

  cpSync(phone.directory, DEVICE_FIXTURE_DIRECTORY, { recursive: true });
});
