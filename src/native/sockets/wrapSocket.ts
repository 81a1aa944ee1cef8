import { concatBytes } from "@noble/hashes/utils.js";
import { fromByteArray } from "react-native-quick-base64";
import type TcpSocket from "react-native-tcp-socket";

import type { SocketHandlers, TlsSocket } from "../../platform/sockets";

const FLUSH_TIMEOUT_MS = 1000;

/**
 * Wraps a connected socket. No call reaches it after its first `end`, `error` or `close` event, because
 * Android throws natively for a released socket.
 */
export function wrapSocket(socket: TcpSocket.TLSSocket): TlsSocket {
  const pendingWrites = new Set<() => void>();
  // Events can arrive while the client is still reading the server's certificate.
  const queuedEvents: ((handlers: SocketHandlers) => void)[] = [];
  let handlers: SocketHandlers | null = null;
  let isReleased = false;
  let isClosedLocally = false;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function dispatchEvent(event: (handlers: SocketHandlers) => void): void {
    if (isClosedLocally) return;
    if (handlers) event(handlers);
    else queuedEvents.push(event);
  }

  function handleRelease(): void {
    if (isReleased) return;
    isReleased = true;
    clearTimeout(flushTimer);
    for (const resolve of pendingWrites) resolve();
    pendingWrites.clear();
    dispatchEvent(({ onClose }) => onClose());
  }

  function destroySocket(): void {
    if (!isReleased) socket.destroy();
    handleRelease();
  }

  socket.setNoDelay(true);
  socket.on("end", handleRelease).on("error", handleRelease).on("close", handleRelease);
  socket.on("data", (data) => {
    if (isReleased || typeof data === "string") return;
    // The library's Buffer polyfill overrides methods such as indexOf with per-byte JavaScript.
    const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    dispatchEvent(({ onData }) => onData(bytes));
  });

  return {
    localAddress: socket.localAddress ?? "",
    remoteAddress: socket.remoteAddress ?? "",
    setHandlers(socketHandlers) {
      // A microtask lets the caller finish its set-up before it receives the queued events.
      queueMicrotask(() => {
        handlers = socketHandlers;
        queuedEvents.splice(0).forEach(dispatchEvent);
      });
    },
    write: (parts) =>
      new Promise((resolve) => {
        const bytes = concatBytes(...parts);
        // iOS never reports an empty write as written.
        if (isReleased || isClosedLocally || bytes.length === 0) return resolve();
        pendingWrites.add(resolve);
        socket.write(fromByteArray(bytes), "base64", () => {
          pendingWrites.delete(resolve);
          resolve();
          if (isClosedLocally && pendingWrites.size === 0) destroySocket();
        });
      }),
    close() {
      if (isClosedLocally) return;
      isClosedLocally = true;
      // Android's `end` discards queued writes, so they are awaited here.
      if (pendingWrites.size === 0) destroySocket();
      else flushTimer = setTimeout(destroySocket, FLUSH_TIMEOUT_MS);
    },
  };
}
