import { equalBytes } from "@noble/ciphers/utils.js";
import { toByteArray } from "react-native-quick-base64";
import type TcpSocket from "react-native-tcp-socket";
import * as z from "zod";

import { encodeSpki } from "../../protocol/fingerprint";

const POINT_BYTES = 65;
const UNCOMPRESSED_POINT_PREFIX = 0x04;

const certificateSchema = z.object({ pubkey: z.string() });

/** Resolves to the uncompressed P-256 point of the server's certificate, and rejects for any other key. */
export async function readServerPublicKey(socket: TcpSocket.TLSSocket): Promise<Uint8Array> {
  const key = toByteArray(certificateSchema.parse(await socket.getPeerCertificate()).pubkey);
  // Android returns SPKI DER; iOS returns the point.
  const point = key.slice(-POINT_BYTES);
  const isP256Key = key.length === POINT_BYTES || equalBytes(key, encodeSpki(point));
  if (!isP256Key || point[0] !== UNCOMPRESSED_POINT_PREFIX) {
    throw new Error(`pubkey of ${key.length} bytes is not an uncompressed P-256 key`);
  }
  return point;
}
