import { utf8ToBytes } from "@noble/hashes/utils.js";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod";

import { createId } from "../common/createId";
import { sanitizePeerName } from "../common/names";
import type { DeviceClaim } from "../peers/peer";
import type { LanInterface } from "../platform/lanMonitor";
import type { ResolvedService, ServiceRecord } from "../platform/serviceDiscovery";
import type { Endpoint } from "../platform/sockets";
import { fingerprintSchema } from "../protocol/fingerprint";
import { PROTOCOL_VERSION } from "../protocol/frameTypes";
import { helloSchema } from "../protocol/sessionFrames";
import { findLanInterface } from "../sessions/lanAddresses";
import { portSchema } from "./endpointInput";

/** A TXT entry holds at most 255 bytes, its key included. */
const MAX_TXT_NAME_BYTES = 240;
const MAX_INSTANCE_NAME_LENGTH = 255;

const resolvedServiceSchema = z.object({
  instanceName: z.string().min(1).max(MAX_INSTANCE_NAME_LENGTH),
  host: z.string().nullable(),
  port: portSchema,
  txt: z.object({
    // Another version is listed too, so that connecting can say which device must update.
    v: z.string().regex(/^\d{1,4}$/),
    id: helloSchema.shape.deviceId,
    fp: fingerprintSchema,
    name: z.string(),
    ip: z.string().optional(),
  }),
});

/** A validated record. It is an unauthenticated hint: anyone can announce any claim. */
export interface Announcement {
  instanceName: string;
  claim: DeviceClaim;
  endpoint: Endpoint;
}

function truncateTxtName(name: string): string {
  const characters = [...splitGraphemes(name)];
  while (utf8ToBytes(characters.join("")).length > MAX_TXT_NAME_BYTES) characters.pop();
  return characters.join("");
}

/** Each record has a new instance name, so that no resolver serves the cached TXT of an earlier one. */
export function createServiceRecord(claim: DeviceClaim, { host, port }: Endpoint): ServiceRecord {
  return {
    instanceName: createId(),
    port,
    txt: {
      v: String(PROTOCOL_VERSION),
      id: claim.deviceId,
      fp: claim.fingerprint,
      name: truncateTxtName(claim.name),
      ip: host,
    },
  };
}

/** Returns null if `service` is malformed or has no address that one of `lanInterfaces` may reach. */
export function parseAnnouncement(
  service: ResolvedService,
  lanInterfaces: readonly LanInterface[],
): Announcement | null {
  const record = resolvedServiceSchema.safeParse(service).data;
  if (!record) return null;
  const { instanceName, port, txt } = record;
  const host = [record.host, txt.ip].find((address) => address && findLanInterface(lanInterfaces, address));
  if (!host) return null;
  return {
    instanceName,
    claim: { deviceId: txt.id, fingerprint: txt.fp, name: sanitizePeerName(txt.name) },
    endpoint: { host, port },
  };
}
