import {
  MAX_HANDSHAKES_PER_SECOND,
  MAX_PENDING_CONNECTIONS,
  MAX_PENDING_CONNECTIONS_PER_ADDRESS,
} from "../common/limits";
import type { FrameConnection } from "./frameConnection";

interface PendingConnection {
  connection: FrameConnection;
  isAuthenticated: boolean;
  /** Set while the connection waits for a handshake turn. */
  startHandshake: (() => void) | null;
}

/** Bounds the incoming connections that are not sessions yet, and the rate at which they are signed. */
export class ConnectionLimiter {
  /** In order of arrival. */
  private readonly pendingConnections = new Map<FrameConnection, PendingConnection>();
  /** One timer for each turn granted in the last second. */
  private readonly turnTimers = new Set<ReturnType<typeof setTimeout>>();

  /** At a limit, closes the oldest unauthenticated connection, or returns false if there is none. */
  admit(connection: FrameConnection): boolean {
    const sameAddress = this.listPending().filter(
      (pending) => pending.connection.socket.remoteAddress === connection.socket.remoteAddress,
    );
    if (!this.evictAtLimit(sameAddress, MAX_PENDING_CONNECTIONS_PER_ADDRESS)) return false;
    if (!this.evictAtLimit(this.listPending(), MAX_PENDING_CONNECTIONS)) return false;

    this.pendingConnections.set(connection, { connection, isAuthenticated: false, startHandshake: null });
    connection.onClose(() => this.release(connection));
    return true;
  }

  /** Also resolves if the connection closes while it waits. */
  waitForTurn(connection: FrameConnection): Promise<void> {
    return new Promise((resolve) => {
      const pending = this.pendingConnections.get(connection);
      if (!pending) return resolve();
      pending.startHandshake = resolve;
      this.grantTurns();
    });
  }

  markAuthenticated(connection: FrameConnection): void {
    const pending = this.pendingConnections.get(connection);
    if (pending) pending.isAuthenticated = true;
  }

  release(connection: FrameConnection): void {
    this.pendingConnections.get(connection)?.startHandshake?.();
    this.pendingConnections.delete(connection);
  }

  listConnections(): FrameConnection[] {
    return [...this.pendingConnections.keys()];
  }

  closeAll(): void {
    for (const connection of this.listConnections()) connection.close();
    for (const timer of this.turnTimers) clearTimeout(timer);
    this.turnTimers.clear();
  }

  private listPending(): PendingConnection[] {
    return [...this.pendingConnections.values()];
  }

  private evictAtLimit(candidates: PendingConnection[], limit: number): boolean {
    if (candidates.length < limit) return true;
    const oldest = candidates.find((pending) => !pending.isAuthenticated);
    oldest?.connection.close();
    return oldest !== undefined;
  }

  private grantTurns(): void {
    for (const pending of this.listPending()) {
      if (this.turnTimers.size >= MAX_HANDSHAKES_PER_SECOND) return;
      if (!pending.startHandshake) continue;
      pending.startHandshake();
      pending.startHandshake = null;
      const timer = setTimeout(() => {
        this.turnTimers.delete(timer);
        this.grantTurns();
      }, 1000);
      this.turnTimers.add(timer);
    }
  }
}
