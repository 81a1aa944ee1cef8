import { describe, expect, it, vi } from "vitest";

import { createVideoFile } from "../../test/support/backgroundActivity";
import { installFakeClock } from "../../test/support/fakeClock";
import { createConnectedDevices } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function createPhones(receiverState: "foreground" | "background") {
  const [sender, receiver] = await createConnectedDevices();
  receiver.appState.set(receiverState);

  async function sendMessage() {
    const getUnreadCount = () => receiver.chat.unreadCounts.get().get(sender.id) ?? 0;
    const previousCount = getUnreadCount();
    sender.chat.sendText(receiver.id, "The door code is 4711");
    await waitUntil(() => getUnreadCount() > previousCount);
  }

  async function offerFile() {
    const previousCount = receiver.transfers.offers.get().length;
    const [batchId = ""] = sender.transfers.send([receiver.id], [createVideoFile()]);
    await waitUntil(() => receiver.transfers.offers.get().length > previousCount);
    return batchId;
  }

  return { sender, receiver, notifications: receiver.notifications, sendMessage, offerFile };
}

describe("messages", () => {
  it("notify in the background without their content", async () => {
    const { sender, notifications, sendMessage } = await createPhones("background");

    await sendMessage();

    expect(notifications.visible.get()).toEqual([
      { kind: "message", peerId: sender.id, title: "Phone A", body: "New message" },
    ]);
  });

  it("do not notify in the foreground", async () => {
    const { notifications, sendMessage } = await createPhones("foreground");

    await sendMessage();

    expect(notifications.alertCount).toBe(0);
  });

  it("alert at most once in 10 s for each peer", async () => {
    installFakeClock();
    const { notifications, sendMessage } = await createPhones("background");

    for (let index = 0; index < 20; index += 1) await sendMessage();
    expect(notifications.alertCount).toBe(1);
    await vi.advanceTimersByTimeAsync(10_000);
    await sendMessage();
    expect(notifications.alertCount).toBe(2);
  });

  it("lose their notification once they are read", async () => {
    const { sender, receiver, notifications, sendMessage } = await createPhones("background");
    await sendMessage();

    receiver.appState.set("foreground");
    receiver.chat.openConversation(sender.id).close();

    expect(notifications.visible.get()).toEqual([]);
  });
});

describe("file offers", () => {
  it("notify in the background without a file name", async () => {
    const { sender, notifications, offerFile } = await createPhones("background");

    await offerFile();

    expect(notifications.visible.get()).toEqual([
      {
        kind: "fileOffer",
        peerId: sender.id,
        title: "Phone A",
        body: "Wants to send you files. Tap to answer.",
      },
    ]);
  });

  it("do not notify in the foreground", async () => {
    const { notifications, offerFile } = await createPhones("foreground");

    await offerFile();

    expect(notifications.alertCount).toBe(0);
  });

  it("alert once while an earlier notification is unanswered", async () => {
    const { notifications, offerFile } = await createPhones("background");

    await offerFile();
    await offerFile();

    expect(notifications.alertCount).toBe(1);
  });

  it("lose their notification when the sender cancels", async () => {
    const { sender, receiver, notifications, offerFile } = await createPhones("background");
    const batchId = await offerFile();

    sender.transfers.cancelBatch(batchId);

    await waitUntil(() => receiver.transfers.offers.get().length === 0);
    expect(notifications.visible.get()).toEqual([]);
  });
});
