import { connectCall, waitForCallState } from "../support/callDevice";
import { deliverText, readAttachment, sendPhoto, waitForStatus } from "../support/chatHelpers";
import { createDiscoveryNetwork, waitForNearbyDevice } from "../support/discoveryNetwork";
import { deliverInvitation, saveEachOther } from "../support/savedDevicePair";
import { connectDevices, disconnectDevices } from "../support/testDevice";
import { completeTransfer, createSource } from "../support/transferHelpers";
import { waitUntil } from "../support/waitUntil";

/** Every name and text that the scenario's users enter contains this word. */
export const PRIVATE_WORD = "Confidential";

/** Uses each feature once, between two devices on real TLS. They are connected at the end. */
export async function runFullScenario() {
  const network = createDiscoveryNetwork();
  const sender = await network.addDevice(`${PRIVATE_WORD} phone`);
  const receiver = await network.addDevice(`${PRIVATE_WORD} tablet`);
  await waitForNearbyDevice(sender, `${PRIVATE_WORD} tablet`);

  const token = await saveEachOther(sender, receiver);
  await deliverInvitation(sender, receiver, token);
  const group = sender.library.createGroup(`${PRIVATE_WORD} group`);
  sender.library.editDevice(receiver.id, { nickname: `${PRIVATE_WORD} nickname`, groupId: group.id });
  await connectDevices(sender, receiver);

  const directoryPath = [`${PRIVATE_WORD} directory`];
  await completeTransfer(sender, receiver, [createSource(`${PRIVATE_WORD}.pdf`, 300_000, { directoryPath })]);
  await deliverText(sender, receiver, `${PRIVATE_WORD} text with a link: https://example.invalid/page`);
  await sendPhoto(sender, receiver, `${PRIVATE_WORD} photo`);
  await waitForStatus(sender, receiver, "delivered");
  await readAttachment(receiver, await waitForStatus(receiver, sender, "delivered"));

  await connectCall(sender, receiver);
  sender.calls.hangUp();
  await waitForCallState(receiver, "ended");

  sender.pets.giveFood("fish");
  await waitUntil(() => receiver.pets.peerPets.get().get(sender.id)?.food === "fish");
  await disconnectDevices(sender, receiver);
  await connectDevices(receiver, sender);
  return { sender, receiver };
}
