import { describe, expect, test, vi } from "vitest";

import { installFakeClock } from "../../test/support/fakeClock";
import {
  connectDevices,
  createTestDevice,
  requestConnection,
  waitForRequest,
} from "../../test/support/testDevice";
import {
  createSource,
  getBatch,
  listTemporarySources,
  waitForOffer,
} from "../../test/support/transferHelpers";
import { waitUntil } from "../../test/support/waitUntil";

describe("selections", () => {
  test.each([
    ["empty", () => []],
    ["tooManyFiles", () => Array(100_001).fill({ uri: "/a", name: "a", sizeBytes: 1 })],
    ["pathTooDeep", () => [createSource("a", 1, { directoryPath: Array(33).fill("d") })]],
    ["unreadable", () => [{ uri: "/missing/file", name: "a" }]],
  ])("refuses a selection as %s", async (failure, createSelection) => {
    const device = await createTestDevice();

    expect(() => device.transfers.send(["peer"], createSelection())).toThrow(
      expect.objectContaining({ failure }),
    );
  });

  test("sends a selection that was picked while the connection awaited approval", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    const { result, request } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [createSource("a.txt", 5)]);

    receiver.sessions.answerRequest(request.id, "accept");

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["a.txt"] });
    expect(sender.transfers.waitingSelections.get()).toEqual([]);
  });

  test("sends a waiting selection when the device connects back after the request timed out", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    installFakeClock();
    const { result } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [createSource("a.txt", 5)]);
    await vi.advanceTimersByTimeAsync(30_000);
    await result;

    await connectDevices(receiver, sender);

    expect(await waitForOffer(receiver)).toMatchObject({ firstNames: ["a.txt"] });
  });

  test("discards a waiting selection whose connection is declined", async () => {
    const [sender, receiver] = await Promise.all([createTestDevice(), createTestDevice()]);
    const source = createSource("a.txt", 5, { isTemporary: true });
    const { result, request } = await requestConnection(sender, receiver);
    sender.transfers.sendWhenConnected({ connection: result }, [source]);

    receiver.sessions.answerRequest(request.id, "decline");
    await result;

    expect(sender.transfers.waitingSelections.get()).toEqual([]);
    expect(listTemporarySources(sender)).toEqual([]);
  });

  test("keeps a selection for one fingerprint from another device", async () => {
    const [sender, otherDevice] = await Promise.all([createTestDevice(), createTestDevice()]);
    sender.transfers.sendWhenConnected({ fingerprint: "0".repeat(64) }, [createSource("a.txt", 5)]);

    await connectDevices(otherDevice, sender);

    expect(sender.transfers.waitingSelections.get()).toHaveLength(1);
    expect(getBatch(sender, otherDevice)).toBeUndefined();
  });
});

test.each([0, 1])(
  "a waiting selection of device %i is sent when both devices dial at once",
  async (index) => {
    const devices = await Promise.all([createTestDevice(), createTestDevice()]);
    devices.sort((first, second) => (first.identity.fingerprint < second.identity.fingerprint ? -1 : 1));
    const [lower, higher] = devices;
    const connections = [
      lower.sessions.connect({ kind: "address", endpoint: higher.endpoint }),
      higher.sessions.connect({ kind: "address", endpoint: lower.endpoint }),
    ];
    devices[index].transfers.sendWhenConnected({ connection: connections[index] }, [
      createSource("a.txt", 5),
    ]);
    await waitUntil(() => higher.sessions.attempts.get()[0]?.device);

    higher.sessions.answerRequest((await waitForRequest(lower, higher)).id, "accept");

    expect(await waitForOffer(devices[1 - index])).toMatchObject({ firstNames: ["a.txt"] });
  },
);
