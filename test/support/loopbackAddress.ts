import { randomInt } from "node:crypto";

/** Returns a random address in 127.0.0.0/8, so that concurrent tests share no port or per-address limit. */
export function createLoopbackAddress() {
  return `127.${randomInt(1, 255)}.${randomInt(1, 255)}.${randomInt(1, 255)}`;
}
