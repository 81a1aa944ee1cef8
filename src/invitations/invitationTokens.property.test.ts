import * as fc from "fast-check";
import { expect, it } from "vitest";

import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createSavedDevicePair, deliverInvitation } from "../../test/support/savedDevicePair";
import type { TestDevice } from "../../test/support/testDevice";

const OPERATIONS = {
  rename: ({ peers }: TestDevice, sender: TestDevice) =>
    peers.saveDevice(sender.id, { nickname: "Work phone" }),
  moveAddress: ({ peers }: TestDevice, sender: TestDevice) => peers.updatePeer(sender.id, { lastPort: 1 }),
  blockAnother: ({ peers }: TestDevice) => peers.blockDevice({ name: "Other", fingerprint: "e".repeat(64) }),
  deleteAndSave({ peers }: TestDevice, sender: TestDevice) {
    peers.deleteSavedDevice(sender.id);
    peers.saveDevice(sender.id);
  },
  blockAndUnblock({ peers }: TestDevice, { identity: { fingerprint } }: TestDevice) {
    peers.blockDevice({ name: "Phone A", fingerprint });
    peers.unblockDevice(fingerprint);
  },
  replaceAndRestoreKey({ peers }: TestDevice, sender: TestDevice) {
    peers.updatePeer(sender.id, { fingerprint: "f".repeat(64) });
    peers.updatePeer(sender.id, { fingerprint: sender.identity.fingerprint });
  },
};
const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];
const REVOKING_OPERATIONS = ["deleteAndSave", "blockAndUnblock", "replaceAndRestoreKey"];

it("accepts a token after a restart exactly when no operation has revoked it", async () => {
  const operationLists = fc.array(fc.constantFrom(...OPERATION_NAMES), { maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(operationLists, async (names) => {
      const { sender, recipient, token } = await createSavedDevicePair(createFakeNetwork().deviceOptions);
      for (const name of names) OPERATIONS[name](recipient, sender);
      const restartedRecipient = await recipient.restart();
      restartedRecipient.appState.set("background");

      await deliverInvitation(sender, restartedRecipient, token);

      const isRevoked = names.some((name) => REVOKING_OPERATIONS.includes(name));
      expect(restartedRecipient.notifications.alertCount).toBe(isRevoked ? 0 : 1);
    }),
    { seed: 7, numRuns: 20 },
  );
});
