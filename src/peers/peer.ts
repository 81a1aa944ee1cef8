import * as z from "zod";

import { fingerprintSchema } from "../protocol/fingerprint";

export const peerRecordSchema = z.object({
  name: z.string(),
  fingerprint: fingerprintSchema,
  lastHost: z.string(),
  lastPort: z.number(),
  lastSeenAt: z.number(),
});

export const savedDeviceSchema = z.object({
  nickname: z.string().nullable(),
  groupId: z.string().nullable(),
  createdAt: z.number(),
});

export const blockedDeviceSchema = z.object({
  name: z.string(),
  fingerprint: fingerprintSchema,
  blockedAt: z.number(),
});

export type PeerRecord = z.infer<typeof peerRecordSchema>;
export type SavedDevice = z.infer<typeof savedDeviceSchema>;

export interface BlockedDevice extends z.infer<typeof blockedDeviceSchema> {
  id: string;
}

/** A device with which a connection has been accepted. */
export interface Peer extends PeerRecord {
  /** The device id that it gave when it was first accepted. */
  id: string;
  /** The nickname if there is one, otherwise `name`. Screens show this. */
  displayName: string;
  /** Null unless the device is in the Library. */
  savedDevice: SavedDevice | null;
}

/** What another device says that it is. Only a handshake proves `fingerprint`. */
export interface DeviceClaim {
  deviceId: string;
  name: string;
  fingerprint: string;
}
