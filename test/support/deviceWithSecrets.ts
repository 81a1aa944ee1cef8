import { createJsonFileStore } from "../../dev/peer/adapters/jsonFileStore";
import { createDeviceSecrets, DEVICE_SECRETS_KEY } from "../../src/storage/deviceSecrets";
import { createTemporaryDirectory } from "./temporaryDirectory";
import { createTestDevice, type TestDeviceOptions } from "./testDevice";

/** Starts a device with new keys, except for the stored secrets that `secretChanges` replaces. */
export async function createDeviceWithSecrets(
  secretChanges: { deviceId?: string; identityPublicKey?: string; identityPrivateKey?: string },
  options: TestDeviceOptions = {},
) {
  const secureStore = createJsonFileStore(`${createTemporaryDirectory()}/secrets.json`);
  await createDeviceSecrets(secureStore);
  const secrets = JSON.parse((await secureStore.read(DEVICE_SECRETS_KEY)) ?? "");
  await secureStore.write(DEVICE_SECRETS_KEY, JSON.stringify({ ...secrets, ...secretChanges }));
  return createTestDevice({
    ...options,
    override: (platform, address) => ({ ...options.override?.(platform, address), secureStore }),
  });
}
