import { existsSync } from "node:fs";
import path from "node:path";

import { describe, expect, it } from "vitest";

import {
  createFaultyPair,
  deliverText,
  findFilesContaining,
  listTexts,
  readAttachment,
  sendPhoto,
  waitForStatus,
} from "../support/chatHelpers";
import type { FakeSocket } from "../support/fakeNetwork";
import { createConnectedDevices } from "../support/testDevice";

const TEXT = "The spare key is under the third pot";
const PHOTO = "Bytes of a private photo. ".repeat(100);

async function exchangeMessages() {
  const [sender, receiver] = await createConnectedDevices(
    { name: "Kitchen tablet" },
    { name: "Garage phone" },
  );
  await deliverText(sender, receiver, TEXT);
  await sendPhoto(sender, receiver, PHOTO);
  await waitForStatus(sender, receiver, "delivered");
  return { sender, receiver };
}

describe("acceptance check 8: encrypted history", () => {
  it("leaves no text, peer name or attachment bytes in the database, its WAL, the data directory or the log", async () => {
    const { sender, receiver } = await exchangeMessages();

    for (const [device, peerName] of [
      [sender, "Garage phone"],
      [receiver, "Kitchen tablet"],
    ] as const) {
      expect(existsSync(path.join(device.directory, "data", "lanyard.db-wal"))).toBe(true);
      for (const secret of ["spare key", "private photo", peerName]) {
        expect(findFilesContaining(device, secret)).toEqual([]);
        expect(device.logLines.join("\n")).not.toContain(secret);
      }
    }
  });

  it("displays everything after a restart, without a connection", async () => {
    const devices = await exchangeMessages();

    const receiver = await devices.receiver.restart();

    const [textMessage, photoMessage] = receiver.chat.openConversation(devices.sender.id).messages.get();
    expect(textMessage?.content).toEqual({ kind: "text", text: TEXT });
    expect(String(await readAttachment(receiver, photoMessage))).toBe(PHOTO);
  });

  it("stores two equal messages with different nonces and ciphertexts", async () => {
    const [sender, receiver] = await createConnectedDevices();
    await deliverText(sender, receiver, TEXT);
    await deliverText(sender, receiver, TEXT);

    const counts = sender.storage.database.query(
      "SELECT COUNT(DISTINCT nonce) AS nonces, COUNT(DISTINCT substr(body, 1, 12)) AS bodies FROM messages",
    );

    expect(counts).toEqual([{ nonces: 2, bodies: 2 }]);
  });

  it("seals the text inside the TLS channel", async () => {
    const { sender, receiver, senderSocket } = await createFaultyPair();

    await deliverText(sender, receiver, TEXT);

    const [frame] = senderSocket.sentFrames.filter(({ type }) => type === "msg");
    expect(Buffer.from(frame.payload).includes("spare key")).toBe(false);
  });
});

describe("acceptance check 12: malformed frame", () => {
  const UNAUTHENTIC_FRAME = `{"v":1,"type":"msg","id":"forged","len":40}\n${"x".repeat(40)}`;

  it.each<[string, (socket: FakeSocket) => void]>([
    ["garbage bytes", (socket) => socket.sendGarbage(Buffer.from([0, 255, 10, 123, 34, 200, 13]))],
    [
      "garbage split across reads",
      (socket) => ["noise{", '"v', '":1,"ty', "\xff\n", '{"'].forEach((part) => socket.sendGarbage(part)),
    ],
    ["a frame that fails GCM authentication", (socket) => socket.sendGarbage(UNAUTHENTIC_FRAME)],
    ["a len above 1 MB with its payload", (socket) => socket.sendOversizedFrame({ hasPayload: true })],
    ["a len above 1 MB without its payload", (socket) => socket.sendOversizedFrame({ hasPayload: false })],
  ])("drops and logs %s, and the next message arrives", async (_description, sendFault) => {
    const { sender, receiver, senderSocket } = await createFaultyPair();
    const session = receiver.sessions.getSession(sender.id);
    await deliverText(sender, receiver, "Before");
    const logLineCount = receiver.logLines.length;

    sendFault(senderSocket);
    await deliverText(sender, receiver, "After");

    expect(listTexts(receiver, sender)).toEqual(["Before", "After"]);
    expect(senderSocket.sentFrames.filter(({ type }) => type === "msg")).toHaveLength(2);
    expect(receiver.logLines.length).toBeGreaterThan(logLineCount);
    expect(receiver.sessions.getSession(sender.id)).toBe(session);
  });
});
