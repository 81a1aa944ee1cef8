import { profileFrame } from "../../src/protocol/sessionFrames";
import {
  connectDevices,
  createTestDevice,
  disconnectDevices,
  type TestDevice,
  type TestDeviceOptions,
} from "./testDevice";
import { waitUntil } from "./waitUntil";

/** Returns a live list of the invitation tokens that `device` receives. A null is a revocation. */
export function recordReceivedTokens(device: TestDevice) {
  const tokens: (string | null)[] = [];
  device.sessions.subscribeToFrames(profileFrame, (_session, _id, { invitationToken }) => {
    if (invitationToken !== undefined) tokens.push(invitationToken);
  });
  return tokens;
}

/** Makes the devices save each other and disconnects them. Returns the token that `recipient` issued. */
export async function saveEachOther(sender: TestDevice, recipient: TestDevice) {
  const senderTokens = recordReceivedTokens(sender);
  await connectDevices(sender, recipient, "acceptAndSave");
  sender.peers.saveDevice(recipient.id);
  const token = await waitUntil(() => senderTokens[0]);
  await waitUntil(() => recipient.invitations.isEnabled.get());
  await disconnectDevices(sender, recipient);
  return token;
}

/** Two disconnected devices that have saved each other. `recipient` is in the background. */
export async function createSavedDevicePair(
  senderOptions?: TestDeviceOptions,
  recipientOptions = senderOptions,
) {
  const sender = await createTestDevice({ name: "Phone A", ...senderOptions });
  const recipient = await createTestDevice({ name: "Phone B", ...recipientOptions });
  const token = await saveEachOther(sender, recipient);
  recipient.appState.set("background");
  return { sender, recipient, token };
}

/** Sends `token` over the LAN without a connection request, and resolves once `recipient` has handled it. */
export async function deliverInvitation(sender: TestDevice, recipient: TestDevice, token: string) {
  let hasArrived = false;
  const unsubscribe = recipient.sessions.onInvitation(() => {
    hasArrived = true;
  });
  await sender.sessions.sendInvitation(recipient.id, token);
  await waitUntil(() => hasArrived);
  unsubscribe();
}
