import type { LanInterface } from "./lanMonitor";

export interface Endpoint {
  /** A dotted-decimal IPv4 address. */
  host: string;
  port: number;
}

export interface TlsCredentials {
  certificateDer: Uint8Array;
  /** PKCS#8. */
  privateKeyDer: Uint8Array;
  /** The 65-byte uncompressed P-256 point. */
  publicKey: Uint8Array;
}

export interface SocketHandlers {
  /** The receiver may retain `bytes`; the adapter never reuses the buffer. */
  onData(bytes: Uint8Array): void;
  /** Called once, after the remote end closes or the connection fails. Not called after `close`. */
  onClose(): void;
}

export interface TlsSocket {
  readonly localAddress: string;
  readonly remoteAddress: string;
  /** Must be called in the task that received the socket, before any data can arrive. */
  setHandlers(handlers: SocketHandlers): void;
  /** Writes `parts` in order. Resolves once the OS has taken them or the socket has closed; never rejects. */
  write(parts: readonly Uint8Array[]): Promise<void>;
  /** Flushes pending writes for a bounded time, then releases the socket. Idempotent. */
  close(): void;
}

export interface TlsClientSocket extends TlsSocket {
  /** The server certificate's key, as the 65-byte uncompressed P-256 point. */
  readonly serverPublicKey: Uint8Array;
}

export interface TlsServer {
  readonly port: number;
  /** Stops accepting. Established sockets stay open. */
  close(): Promise<void>;
}

export interface ListenOptions {
  /** 0 lets the OS choose. */
  port: number;
  credentials: TlsCredentials;
  /** On Android this precedes the TLS handshake. */
  onSocket(socket: TlsSocket): void;
  /** Called if the server fails after it has started. */
  onError(error: Error): void;
}

export interface ConnectOptions extends Endpoint {
  lanInterface: LanInterface;
  /** Covers both the TCP and the TLS handshake. */
  timeoutMs: number;
}

export type ConnectFailure = "refused" | "timeout" | "tlsFailed";

export type ConnectOutcome = { socket: TlsClientSocket } | { failure: ConnectFailure };

export interface Sockets {
  /** Rejects if `port` is in use. */
  listen(options: ListenOptions): Promise<TlsServer>;
  connect(options: ConnectOptions): Promise<ConnectOutcome>;
}
