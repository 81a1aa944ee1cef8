import { randomUUID } from "node:crypto";

import { describe, expect, it, vi } from "vitest";

import {
  createFaultyPair,
  deliverText,
  listMessages,
  listTexts,
  waitForStatus,
} from "../../test/support/chatHelpers";
import { installFakeClock } from "../../test/support/fakeClock";
import { connectDevices, createConnectedDevices, disconnectDevices } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { messageAckFrame, messageFrame } from "../protocol/chatFrames";
import type { Frame } from "../protocol/frameTypes";

const dropFrames = (type: Frame["type"]) => (frame: Frame) => (frame.type === type ? null : frame);

describe("sending text", () => {
  it("stores the trimmed text on the peer", async () => {
    const [sender, receiver] = await createConnectedDevices();

    await deliverText(sender, receiver, "  Hello\n世界 👋 \n");

    expect(listTexts(receiver, sender)).toEqual(["Hello\n世界 👋"]);
  });

  it("is sent, and not delivered, until the peer acknowledges it", async () => {
    const { sender, receiver, receiverSocket } = await createFaultyPair();
    receiverSocket.interceptFrames(dropFrames("ack"));

    sender.chat.sendText(receiver.id, "Hello");
    await waitForStatus(receiver, sender, "delivered");

    expect(listMessages(sender, receiver)).toMatchObject([{ status: "sent" }]);
  });

  it("delivers 4,000 emoji sequences as 4,000 characters", async () => {
    const [sender, receiver] = await createConnectedDevices();
    const text = "👩‍👩‍👧".repeat(4000);

    await deliverText(sender, receiver, text);

    expect(listTexts(receiver, sender)).toEqual([text]);
  });

  it.each([
    ["blank text", " \n"],
    ["4,001 characters", "a".repeat(4001)],
  ])("refuses %s", async (_description, text) => {
    const [sender, receiver] = await createConnectedDevices();

    expect(() => sender.chat.sendText(receiver.id, text)).toThrow(RangeError);
  });

  it("sends what was written while disconnected on the next session, in order, after a restart", async () => {
    const [firstRun, receiver] = await createConnectedDevices();
    await disconnectDevices(firstRun, receiver);
    const texts = Array.from({ length: 100 }, (_, index) => `Message ${index}`);
    for (const text of texts) firstRun.chat.sendText(receiver.id, text);
    const sender = await firstRun.restart();

    await connectDevices(receiver, sender);
    await waitForStatus(sender, receiver, "delivered");

    expect(listTexts(receiver, sender)).toEqual(texts);
  });

  it("orders messages as they were stored when the clock is set back", async () => {
    installFakeClock();
    const [first, second] = await createConnectedDevices();
    await deliverText(first, second, "Question");

    vi.setSystemTime(Date.now() - 86_400_000);
    await deliverText(second, first, "Answer");

    expect(listTexts(first, second)).toEqual(["Question", "Answer"]);
  });
});

describe("faults", () => {
  it("writes a dropped msg again after 5 s", async () => {
    installFakeClock();
    const { sender, receiver, senderSocket } = await createFaultyPair();
    senderSocket.interceptFrames(dropFrames("msg"));
    sender.chat.sendText(receiver.id, "Hello");

    senderSocket.interceptFrames((frame) => frame);
    vi.advanceTimersByTime(5000);
    await waitForStatus(sender, receiver, "delivered");

    expect(listTexts(receiver, sender)).toEqual(["Hello"]);
  });

  it("fails with reason timeout after 15 s without an ack", async () => {
    installFakeClock();
    const { sender, receiver, senderSocket } = await createFaultyPair();
    senderSocket.interceptFrames(dropFrames("msg"));
    sender.chat.sendText(receiver.id, "Hello");

    vi.advanceTimersByTime(15_000);

    expect(listMessages(sender, receiver)).toMatchObject([{ status: "failed", failure: "timeout" }]);
  });

  it("fails a sent message when the connection drops", async () => {
    const { sender, receiver, senderSocket } = await createFaultyPair();
    sender.chat.sendText(receiver.id, "Hello");

    senderSocket.drop();

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "connectionLost" });
  });

  it("shows a message once when its ack was lost and the next session resends it", async () => {
    const { sender, receiver, receiverSocket } = await createFaultyPair();
    const onReceived = vi.fn();
    receiver.chat.onMessageReceived(onReceived);
    receiverSocket.interceptFrames(dropFrames("ack"));
    sender.chat.sendText(receiver.id, "Hello");
    await waitForStatus(receiver, sender, "delivered");
    receiverSocket.drop();

    await connectDevices(sender, receiver);
    await waitForStatus(sender, receiver, "delivered");

    expect(listTexts(receiver, sender)).toEqual(["Hello"]);
    expect(onReceived).toHaveBeenCalledOnce();
  });

  it("does not restore a deleted message when it is resent", async () => {
    const { sender, receiver, receiverSocket } = await createFaultyPair();
    receiverSocket.interceptFrames(dropFrames("ack"));
    sender.chat.sendText(receiver.id, "Hello");
    receiver.chat.deleteMessage((await waitForStatus(receiver, sender, "delivered")).key);
    receiverSocket.drop();

    await connectDevices(sender, receiver);
    await waitForStatus(sender, receiver, "delivered");

    expect(listTexts(receiver, sender)).toEqual([]);
  });

  it("fails with reason storageFull if the peer cannot store the message", async () => {
    const [sender, receiver] = await createConnectedDevices();
    receiver.storage.database.execute("PRAGMA query_only = ON");

    sender.chat.sendText(receiver.id, "Hello");

    expect(await waitForStatus(sender, receiver, "failed")).toMatchObject({ failure: "storageFull" });
  });

  it("delivers a failed message on Retry", async () => {
    const [sender, receiver] = await createConnectedDevices();
    receiver.storage.database.execute("PRAGMA query_only = ON");
    const { key } = sender.chat.sendText(receiver.id, "Hello");
    await waitForStatus(sender, receiver, "failed");
    receiver.storage.database.execute("PRAGMA query_only = OFF");

    sender.chat.retryMessage(key);
    await waitForStatus(sender, receiver, "delivered");

    expect(listTexts(receiver, sender)).toEqual(["Hello"]);
  });

  it("shows delivered when the sender's own disk is too full to store the status", async () => {
    const [sender, receiver] = await createConnectedDevices();
    sender.chat.sendText(receiver.id, "Hello");

    sender.storage.database.execute("PRAGMA query_only = ON");

    expect(await waitForStatus(sender, receiver, "delivered")).toMatchObject({ failure: null });
  });
});

describe("message ids from a peer", () => {
  it("keeps both messages when the peer reuses the id of an outgoing one", async () => {
    const [first, second] = await createConnectedDevices();
    const { id } = await deliverText(first, second, "Mine");

    second.sessions.getSession(first.id)?.send(messageFrame, id, { kind: "text", text: "Theirs" });
    await waitUntil(() => listMessages(first, second).length === 2);

    expect(listTexts(first, second)).toEqual(["Mine", "Theirs"]);
  });

  it("drops a msg whose id is not a UUID", async () => {
    const [sender, receiver] = await createConnectedDevices();

    sender.sessions.getSession(receiver.id)?.send(messageFrame, "a_out_b", { kind: "text", text: "Invalid" });
    await deliverText(sender, receiver, "Valid");

    expect(listTexts(receiver, sender)).toEqual(["Valid"]);
  });

  it("ignores an ack for an unknown id", async () => {
    const [sender, receiver] = await createConnectedDevices();

    sender.sessions.getSession(receiver.id)?.send(messageAckFrame, randomUUID(), {});
    await deliverText(sender, receiver, "Valid");

    expect(listTexts(receiver, sender)).toEqual(["Valid"]);
  });
});
