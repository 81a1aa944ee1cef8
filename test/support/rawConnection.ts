import { once } from "node:events";
import tls from "node:tls";

import { onTestFinished } from "vitest";

import type { Endpoint } from "../../src/platform/sockets";
import { createLoopbackAddress } from "./loopbackAddress";

/** Opens TLS to a test device without the services, to send it arbitrary bytes. */
export async function openRawConnection(endpoint: Endpoint, localAddress = createLoopbackAddress()) {
  const options = { ...endpoint, localAddress, rejectUnauthorized: false };
  const socket = tls.connect(options);
  onTestFinished(() => void socket.destroy());
  const reads: Buffer[] = [];
  socket.on("data", (bytes: Buffer) => reads.push(bytes)).on("error", () => {});
  await once(socket, "secureConnect");
  return { socket, getReceivedText: () => Buffer.concat(reads).toString() };
}
