import { expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import { FakeSocket } from "../../test/support/fakeNetwork";
import { ConnectionLimiter } from "./connectionLimiter";
import { FrameConnection } from "./frameConnection";

function admitConnection(limiter: ConnectionLimiter, remoteAddress: string) {
  const connection = new FrameConnection(new FakeSocket("127.0.0.1", remoteAddress), console);
  if (!limiter.admit(connection)) connection.close();
  return connection;
}

function admitConnections(limiter: ConnectionLimiter, count: number) {
  return Array.from({ length: count }, (_, index) => admitConnection(limiter, `127.0.1.${index}`));
}

const listClosedIndexes = (connections: FrameConnection[]) =>
  connections.flatMap(({ isClosed }, index) => (isClosed ? [index] : []));

test("a 17th pending connection evicts the oldest", () => {
  expect(listClosedIndexes(admitConnections(new ConnectionLimiter(), 17))).toEqual([0]);
});

test("a fourth connection from one address evicts that address's oldest", () => {
  const limiter = new ConnectionLimiter();
  const addresses = ["127.0.0.2", "127.0.0.3", "127.0.0.3", "127.0.0.3", "127.0.0.3"];

  expect(listClosedIndexes(addresses.map((address) => admitConnection(limiter, address)))).toEqual([1]);
});

test("an authenticated connection is never evicted", () => {
  const limiter = new ConnectionLimiter();
  const connection = admitConnection(limiter, "127.0.0.2");
  limiter.markAuthenticated(connection);

  admitConnections(limiter, 200);

  expect(connection.isClosed).toBe(false);
});

test("a new connection is refused while 16 authenticated ones are pending", () => {
  const limiter = new ConnectionLimiter();
  for (const connection of admitConnections(limiter, 16)) limiter.markAuthenticated(connection);

  expect(admitConnection(limiter, "127.0.0.2").isClosed).toBe(true);
});

test("5 handshakes start each second", async () => {
  installFakeClock();
  const limiter = new ConnectionLimiter();
  let startedCount = 0;
  for (const connection of admitConnections(limiter, 12))
    void limiter.waitForTurn(connection).then(() => startedCount++);

  const startedCounts = [];
  for (const elapsedMs of [999, 1, 1000]) {
    await vi.advanceTimersByTimeAsync(elapsedMs);
    startedCounts.push(startedCount);
  }

  expect(startedCounts).toEqual([5, 10, 12]);
});
