import { expect, it, vi } from "vitest";

import { deliverText, listMessages, waitForStatus } from "../../test/support/chatHelpers";
import { createConnectedDevices } from "../../test/support/testDevice";

async function deliverWhileDiskIsFull() {
  const [sender, receiver] = await createConnectedDevices();
  sender.chat.sendText(receiver.id, "First");
  const run = vi.spyOn(sender.storage.database, "run").mockImplementation(() => {
    throw new Error("database or disk is full");
  });
  await waitForStatus(sender, receiver, "delivered");
  run.mockRestore();
  return { sender, receiver };
}

it("shows a status that the disk refused in a conversation opened later", async () => {
  const { sender, receiver } = await deliverWhileDiskIsFull();
  expect(sender.chat.openConversation(receiver.id).messages.get()).toMatchObject([{ status: "delivered" }]);
});

it("stores a status that the disk refused together with the next one", async () => {
  const { sender, receiver } = await deliverWhileDiskIsFull();
  await deliverText(sender, receiver, "Second");
  expect(listMessages(sender, receiver)).toMatchObject([{ status: "delivered" }, { status: "delivered" }]);
});
