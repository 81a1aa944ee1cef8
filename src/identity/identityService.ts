import * as z from "zod";

import { MAX_DISPLAY_NAME_LENGTH } from "../common/limits";
import { normalizeName, validateName } from "../common/names";
import type { ReadableStore } from "../common/store";
import { computeFingerprint } from "../protocol/fingerprint";
import type { DeviceSecrets } from "../storage/deviceSecrets";
import type { Preferences } from "../storage/preferences";

export interface IdentityService {
  readonly deviceId: string;
  readonly fingerprint: string;
  readonly publicKey: Uint8Array;
  readonly privateKey: Uint8Array;
  /** Empty until first launch has asked for it. */
  readonly displayName: ReadableStore<string>;
  /** Rejects if `validateName` reports an error for `name`. */
  setDisplayName(name: string): Promise<void>;
}

export function createIdentityService(secrets: DeviceSecrets, preferences: Preferences): IdentityService {
  const displayName = preferences.define("displayName", z.string(), "");
  return {
    deviceId: secrets.deviceId,
    fingerprint: computeFingerprint(secrets.identityPublicKey),
    publicKey: secrets.identityPublicKey,
    privateKey: secrets.identityPrivateKey,
    displayName,
    async setDisplayName(name) {
      const nameError = validateName(name, MAX_DISPLAY_NAME_LENGTH);
      if (nameError)
        throw new RangeError(
          `displayName is ${nameError}; expected 1 to ${MAX_DISPLAY_NAME_LENGTH} characters`,
        );
      await displayName.set(normalizeName(name));
    },
  };
}
