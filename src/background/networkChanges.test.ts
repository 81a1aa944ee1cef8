import { describe, expect, it } from "vitest";

import { createMemoryDiscoveryNetwork } from "../../dev/memoryDiscovery";
import { startStalledTransfer } from "../../test/support/backgroundActivity";
import { connectCall } from "../../test/support/callDevice";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { connectDevices, createTestDevice, waitForRequest } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import type { LanInterface } from "../platform/lanMonitor";
import type { Sockets } from "../platform/sockets";

// Every address here exists only on the fake network.
const WIFI: LanInterface = { kind: "wifi", address: "192.168.1.10", prefixLength: 24 };
const RENEWED_WIFI: LanInterface = { ...WIFI, address: "192.168.1.77" };
const HOTSPOT: LanInterface = { kind: "hotspot", address: "192.168.43.1", prefixLength: 24 };
const CELLULAR_ADDRESS = "10.64.0.5";
const VPN_ADDRESS = "10.8.0.2";
const PORT = 47474;

async function createPhones(otherAddress = "192.168.1.20") {
  const network = createFakeNetwork();
  const discoveryNetwork = createMemoryDiscoveryNetwork();
  const allSockets = [WIFI.address, RENEWED_WIFI.address, HOTSPOT.address, CELLULAR_ADDRESS, VPN_ADDRESS].map(
    network.createSockets,
  );
  const dialledHosts: string[] = [];
  // A phone's listener binds every interface, cellular and VPN included.
  const sockets: Sockets = {
    async listen(options) {
      const servers = await Promise.all(allSockets.map(({ listen }) => listen(options)));
      return {
        port: options.port,
        close: async () => void (await Promise.all(servers.map(({ close }) => close()))),
      };
    },
    connect(options) {
      dialledHosts.push(options.host);
      return network.createSockets(options.lanInterface.address).connect(options);
    },
  };
  const phone = await createTestDevice({
    address: WIFI.address,
    override: () => ({ sockets, serviceDiscovery: discoveryNetwork.createAdapter(() => null) }),
  });
  const other = await createTestDevice({
    address: otherAddress,
    override: () => ({
      sockets: network.createSockets(otherAddress),
      serviceDiscovery: discoveryNetwork.createAdapter(() => otherAddress),
    }),
  });

  /** Resolves when the listener has followed the change. */
  async function setInterfaces(lanInterfaces: LanInterface[]) {
    phone.lanInterfaces.set(lanInterfaces);
    await phone.sessions.start();
  }

  async function connectToPhone(host: string) {
    const result = other.sessions.connect({ kind: "address", endpoint: { host, port: PORT } });
    phone.sessions.answerRequest((await waitForRequest(other, phone)).id, "accept");
    return result;
  }

  await setInterfaces([WIFI]);
  return { network, phone, other, dialledHosts, setInterfaces, connectToPhone };
}

async function createConnectedPhones() {
  const phones = await createPhones();
  await connectDevices(phones.phone, phones.other);
  return phones;
}

describe("leaving Wi-Fi", () => {
  it("closes every session and the listener, and stops discovery", async () => {
    const { network, phone, setInterfaces } = await createConnectedPhones();
    await connectDevices(
      phone,
      await createTestDevice({ ...network.deviceOptions, address: "192.168.1.30" }),
    );

    await setInterfaces([]);

    expect(phone.sessions.active.get().size).toBe(0);
    expect(phone.sessions.listeningPort.get()).toBeNull();
    expect(phone.discovery.status.get()).toBe("noNetwork");
    expect(phone.discovery.devices.get()).toEqual([]);
  });

  it("fails a transfer in flight", async () => {
    const { network, phone, other, setInterfaces } = await createConnectedPhones();
    const batch = await startStalledTransfer(network, phone, other);

    await setInterfaces([]);

    await waitUntil(() => batch.get()?.state === "failed");
    expect(batch.get()).toMatchObject({ stopReason: "connectionLost", canRetry: true });
  });

  it("fails a message in flight", async () => {
    const { network, phone, other, setInterfaces } = await createConnectedPhones();
    network.getSocket(phone, other).silence();
    phone.chat.sendText(other.id, "On my way");

    await setInterfaces([]);

    expect(phone.chat.lastMessages.get().get(other.id)).toMatchObject({
      status: "failed",
      failure: "connectionLost",
    });
  });

  it("ends a call", async () => {
    const { phone, other, setInterfaces } = await createConnectedPhones();
    await connectCall(phone, other);

    await setInterfaces([]);

    expect(phone.calls.current.get()).toBeNull();
    expect(phone.calls.lastCall.get()?.endReason).toBe("sessionLost");
  });

  it("fails a request that waits for approval", async () => {
    const { phone, other, setInterfaces } = await createPhones();
    const result = phone.sessions.connect({ kind: "address", endpoint: other.endpoint });
    await waitForRequest(phone, other);

    await setInterfaces([]);

    expect(await result).toEqual({ status: "failed", failure: "noNetwork" });
  });
});

describe("rejoining", () => {
  it("restores the listener and discovery in both directions", async () => {
    const { phone, other, setInterfaces, connectToPhone } = await createPhones();
    await setInterfaces([]);
    await waitUntil(() => other.discovery.devices.get().length === 0);

    await setInterfaces([WIFI]);

    await waitUntil(() => [phone, other].every(({ discovery }) => discovery.devices.get().length === 1));
    expect(await connectToPhone(WIFI.address)).toMatchObject({ status: "connected" });
  });

  it("closes the sessions of a changed address", async () => {
    const { phone, setInterfaces } = await createConnectedPhones();

    await setInterfaces([RENEWED_WIFI]);

    expect(phone.sessions.active.get().size).toBe(0);
  });

  it("announces a changed address, at which a known peer reconnects", async () => {
    const { phone, other, setInterfaces } = await createConnectedPhones();
    await setInterfaces([RENEWED_WIFI]);
    await waitUntil(() => !other.sessions.getSession(phone.id));

    const result = other.sessions.connect({ kind: "peer", peerId: phone.id });
    phone.sessions.answerRequest((await waitForRequest(other, phone)).id, "accept");

    expect(await result).toMatchObject({ session: { remoteAddress: RENEWED_WIFI.address } });
  });
});

describe("hosting a hotspot", () => {
  it("counts as a network, on which a guest finds and reaches the host", async () => {
    const { phone, other, setInterfaces, connectToPhone } = await createPhones("192.168.43.20");

    await setInterfaces([HOTSPOT]);

    await waitUntil(() => [phone, other].every(({ discovery }) => discovery.devices.get().length === 1));
    expect(await connectToPhone(HOTSPOT.address)).toMatchObject({ status: "connected" });
  });

  it("dials a guest from the hotspot's address", async () => {
    const { phone, other, setInterfaces } = await createPhones("192.168.43.20");
    await setInterfaces([WIFI, HOTSPOT]);

    expect(await connectDevices(phone, other)).toMatchObject({ session: { localAddress: HOTSPOT.address } });
  });

  it("keeps a Wi-Fi session when the hotspot starts and stops", async () => {
    const { phone, other, setInterfaces } = await createConnectedPhones();
    const session = phone.sessions.getSession(other.id);

    await setInterfaces([WIFI, HOTSPOT]);
    await setInterfaces([WIFI]);

    expect(phone.sessions.getSession(other.id)).toBe(session);
  });
});

describe("interfaces that are not a LAN", () => {
  it.each([
    ["cellular", CELLULAR_ADDRESS],
    ["VPN", VPN_ADDRESS],
  ])("closes a connection to the %s address without sending a frame", async (_kind, host) => {
    const { network, phone, other } = await createPhones();

    const result = await other.sessions.connect({ kind: "address", endpoint: { host, port: PORT } });

    expect(result).toEqual({ status: "failed", failure: "handshakeFailed" });
    expect(network.getSocket({ address: host }, other).sentFrames).toEqual([]);
    expect(phone.sessions.requests.get()).toEqual([]);
  });

  it.each([
    ["with only cellular", [], "192.168.1.20", "noNetwork"],
    ["to a public address", [WIFI], "203.0.113.7", "nonLocalAddress"],
    ["beyond its own hotspot, which routes over cellular", [HOTSPOT], "10.64.0.9", "nonLocalAddress"],
  ])("opens no socket %s", async (_case, lanInterfaces, host, failure) => {
    const { phone, dialledHosts, setInterfaces } = await createPhones();
    await setInterfaces(lanInterfaces);

    const result = await phone.sessions.connect({ kind: "address", endpoint: { host, port: PORT } });

    expect(result).toEqual({ status: "failed", failure });
    expect(dialledHosts).not.toContain(host);
  });

  it("sends no invitation with only cellular", async () => {
    const { phone, other, dialledHosts, setInterfaces } = await createConnectedPhones();
    await setInterfaces([]);
    dialledHosts.length = 0;

    expect(await phone.sessions.sendInvitation(other.id, "0".repeat(64))).toBe(false);
    expect(dialledHosts).toEqual([]);
  });
});
