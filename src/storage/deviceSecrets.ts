import { bytesToHex, hexToBytes, randomBytes } from "@noble/hashes/utils.js";
import * as z from "zod";

import { createId } from "../common/createId";
import { p256 } from "../common/p256";
import type { SecureStore } from "../platform/keyValueStores";
import { StartupError } from "./startupError";

/** One entry, so that the secrets are written together or not at all. */
export const DEVICE_SECRETS_KEY = "lanyard.secrets";

export interface DeviceSecrets {
  deviceId: string;
  identityPrivateKey: Uint8Array;
  identityPublicKey: Uint8Array;
  recordKey: Uint8Array;
}

const hexBytesSchema = z.string().transform((hex) => hexToBytes(hex));
const storedSecretsSchema = z.object({
  deviceId: z.uuid(),
  identityPrivateKey: hexBytesSchema,
  identityPublicKey: hexBytesSchema,
  recordKey: hexBytesSchema,
});

export async function readDeviceSecrets(secureStore: SecureStore): Promise<DeviceSecrets | null> {
  try {
    const json = await secureStore.read(DEVICE_SECRETS_KEY);
    return json === null ? null : storedSecretsSchema.parse(JSON.parse(json));
  } catch {
    // A parser error can quote key material, so it is not kept as the cause.
    throw new StartupError("keyStoreUnreadable");
  }
}

export async function createDeviceSecrets(secureStore: SecureStore): Promise<DeviceSecrets> {
  const identityPrivateKey = p256.utils.randomSecretKey();
  const storedSecrets = {
    deviceId: createId(),
    identityPrivateKey: bytesToHex(identityPrivateKey),
    identityPublicKey: bytesToHex(p256.getPublicKey(identityPrivateKey, false)),
    recordKey: bytesToHex(randomBytes(32)),
  };
  try {
    await secureStore.write(DEVICE_SECRETS_KEY, JSON.stringify(storedSecrets));
  } catch (error) {
    throw new StartupError("keyStoreUnreadable", error);
  }
  return storedSecretsSchema.parse(storedSecrets);
}
