import { describe, expect, it, vi } from "vitest";

import { createFakeBackgroundTask } from "../../dev/fakeBackgroundExecution";
import { createMemoryDiscoveryNetwork } from "../../dev/memoryDiscovery";
import {
  DELIVERED_CHUNK_COUNT,
  startStalledTransfer,
  VIDEO_CHUNK_COUNT,
} from "../../test/support/backgroundActivity";
import { connectCall } from "../../test/support/callDevice";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { createConnectedDevices, waitForRequest } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

async function createConnectedIphone() {
  const network = createFakeNetwork();
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  const task = createFakeBackgroundTask();
  const createAdapters = (address: string) => ({
    sockets: network.createSockets(address),
    serviceDiscovery: discoveryNetwork.createAdapter(() => address),
  });
  const [phone, other] = await createConnectedDevices(
    { override: (_platform, address) => ({ ...createAdapters(address), backgroundExecution: task }) },
    { override: (_platform, address) => createAdapters(address) },
  );

  async function suspendPhone() {
    phone.appState.set("background");
    task.expire();
    await waitUntil(() => !task.isRunning && !other.sessions.getSession(phone.id));
  }

  return { network, task, phone, other, suspendPhone };
}

describe("leaving the app", () => {
  it("keeps the session for 25 s, then closes it and the listener and ends the task", async () => {
    installFakeClock();
    const { task, phone, other } = await createConnectedIphone();
    const onClosed = vi.fn();
    phone.sessions.onSessionClosed(onClosed);

    phone.appState.set("background");
    await vi.advanceTimersByTimeAsync(24_999);
    expect(task.isRunning).toBe(true);
    expect(onClosed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    await waitUntil(() => !task.isRunning && !other.sessions.getSession(phone.id));
    expect(onClosed.mock.calls).toMatchObject([[{ reason: "suspended" }]]);
    expect(phone.sessions.listeningPort.get()).toBeNull();
  });

  it("closes at once when the system ends the background time early", async () => {
    const { task, phone } = await createConnectedIphone();
    phone.appState.set("background");

    task.expire();

    expect(phone.sessions.active.get().size).toBe(0);
  });

  it("closes nothing if the user returns in time", async () => {
    installFakeClock();
    const { task, phone, other } = await createConnectedIphone();
    phone.appState.set("background");
    await vi.advanceTimersByTimeAsync(24_000);

    phone.appState.set("foreground");
    await vi.advanceTimersByTimeAsync(30_000);

    expect(task.isRunning).toBe(false);
    expect(phone.sessions.getSession(other.id)).toBeDefined();
  });

  it("keeps the session during a call, and closes it 25 s after the call", async () => {
    installFakeClock();
    const { phone, other } = await createConnectedIphone();
    await connectCall(phone, other);
    phone.appState.set("background");
    await vi.advanceTimersByTimeAsync(60_000);
    expect(phone.calls.current.get()?.state).toBe("active");

    phone.calls.hangUp();
    await vi.advanceTimersByTimeAsync(24_999);
    expect(phone.sessions.getSession(other.id)).toBeDefined();
    await vi.advanceTimersByTimeAsync(1);
    expect(phone.sessions.getSession(other.id)).toBeUndefined();
  });

  it("keeps a call when the background time expires", async () => {
    const { task, phone, other } = await createConnectedIphone();
    await connectCall(phone, other);
    phone.appState.set("background");

    task.expire();

    expect(phone.calls.current.get()?.state).toBe("active");
  });
});

describe("returning", () => {
  it("restores the listener and the discovery record", async () => {
    const { phone, other, suspendPhone } = await createConnectedIphone();
    await waitUntil(() => other.discovery.devices.get().length === 1);
    await suspendPhone();
    await waitUntil(() => other.discovery.devices.get().length === 0);

    phone.appState.set("foreground");

    const { target } = await waitUntil(() => other.discovery.devices.get()[0]);
    void other.sessions.connect(target);
    expect(await waitForRequest(other, phone)).toMatchObject({ trust: { status: "trusted" } });
  });

  it("restores the listener when the user returns while it is closing", async () => {
    const { task, phone, other } = await createConnectedIphone();
    phone.appState.set("background");
    task.expire();

    phone.appState.set("foreground");

    await waitUntil(() => !other.sessions.getSession(phone.id));
    expect(await waitUntil(() => phone.sessions.listeningPort.get())).toBe(47474);
  });

  it("offers to reconnect, and dials nothing until the user taps", async () => {
    const { phone, other, suspendPhone } = await createConnectedIphone();
    await suspendPhone();

    phone.appState.set("foreground");

    expect(phone.background.interruptedPeerIds.get()).toEqual([other.id]);
    expect(phone.sessions.attempts.get()).toEqual([]);
  });

  it("reconnects with one tap and sends only the missing chunks", async () => {
    const { network, phone, other, suspendPhone } = await createConnectedIphone();
    const batch = await startStalledTransfer(network, phone, other);
    await suspendPhone();
    phone.appState.set("foreground");

    void phone.background.reconnectAndResume([other.id]);
    other.sessions.answerRequest((await waitForRequest(phone, other)).id, "accept");

    await waitUntil(() => batch.get()?.state === "done");
    const chunkFrames = network.getSocket(phone, other).sentFrames.filter(({ type }) => type === "chunk");
    expect(chunkFrames).toHaveLength(VIDEO_CHUNK_COUNT - DELIVERED_CHUNK_COUNT);
    expect(phone.background.interruptedPeerIds.get()).toEqual([]);
  });

  it("resumes an incoming transfer with the same tap", async () => {
    const { network, phone, other, suspendPhone } = await createConnectedIphone();
    const batch = await startStalledTransfer(network, other, phone);
    await suspendPhone();
    phone.appState.set("foreground");

    void phone.background.reconnectAndResume([other.id]);
    other.sessions.answerRequest((await waitForRequest(phone, other)).id, "accept");

    await waitUntil(() => batch.get()?.state === "done");
    expect(await phone.transfers.findReceivedFiles()).toMatchObject([{ name: "Holiday.mp4" }]);
  });
});
