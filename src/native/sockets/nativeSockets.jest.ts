import {
  PHONE_SYSTEMS,
  quickBase64Module,
  simulatePhone,
} from "../../../test/contracts/doubles/nativeModules";

import { beforeEach, describe, expect, it, jest } from "@jest/globals";
import { Paths } from "expo-file-system";
import { DeviceEventEmitter } from "react-native";

import { tcpSocketModule } from "../../../test/contracts/doubles/tcpSocketModule";
import { connectHosts, credentials, dialServer, startServer } from "../../../test/contracts/socketHarness";
import { createLoopbackAddress } from "../../../test/support/loopbackAddress";
import { waitUntil } from "../../../test/support/waitUntil";
import { nativeSockets } from "./nativeSockets";

const host = { address: createLoopbackAddress(), sockets: nativeSockets };

describe.each(PHONE_SYSTEMS)("nativeSockets on %s", (system) => {
  beforeEach(() => {
    simulatePhone(system);
    tcpSocketModule.listenAddress = host.address;
  });

  it("leaves no keystore file after a successful and a failed listen", async () => {
    const { port } = await startServer(host);
    await startServer(host, { port }).catch(() => {});

    expect(Paths.cache.list()).toEqual([]);
  });

  it("decodes each data event once, natively", async () => {
    const { client, server } = await connectHosts(host, host);
    quickBase64Module.base64ToArrayBuffer.mockClear();

    await server.socket.write([Buffer.from("abc")]);
    await client.waitForBytes(3);

    expect(quickBase64Module.base64ToArrayBuffer.mock.calls).toEqual([["YWJj", false]]);
  });

  it("delivers plain byte arrays, not the Buffer polyfill", async () => {
    const { client, server } = await connectHosts(host, host);

    await server.socket.write([Buffer.from("abc")]);
    await client.waitForBytes(3);

    expect(client.parts[0].constructor).toBe(Uint8Array);
  });

  it("removes its event listeners after a refused connection", async () => {
    const listener = await startServer(host);
    await listener.close();
    const initialCount = DeviceEventEmitter.listenerCount("data");

    await dialServer(host, host.address, listener.port);

    expect(DeviceEventEmitter.listenerCount("data")).toBe(initialCount);
  });

  it("reports a server failure, and closes the native server only once", async () => {
    const onError = jest.fn();
    const listener = await startServer(host, { onError });
    const closeServer = jest.spyOn(tcpSocketModule, "close");

    tcpSocketModule.failServers();
    await waitUntil(() => onError.mock.calls.length > 0);
    await listener.close();

    expect(closeServer).toHaveBeenCalledTimes(1);
  });

  it("releases a closed socket whose writes never complete", async () => {
    const { client, server } = await connectHosts(host, host);
    jest.spyOn(tcpSocketModule, "write").mockImplementationOnce(() => {});

    const write = client.socket.write([Buffer.from("stalled")]);
    client.socket.close();

    await write;
    expect(await waitUntil(() => server.closeCount)).toBe(1);
  });

  it.each([
    ["no certificate", null],
    ["no pubkey", {}],
    [
      "a longer key that ends with a P-256 point",
      { pubkey: Buffer.concat([Buffer.alloc(26), credentials.publicKey]).toString("base64") },
    ],
  ])("fails with tlsFailed when the library returns %s", async (_description, certificate) => {
    const { port } = await startServer(host);
    jest.spyOn(tcpSocketModule, "getPeerCertificate").mockResolvedValueOnce(certificate);

    expect(await dialServer(host, host.address, port)).toEqual({ failure: "tlsFailed" });
  });

  it.each(["No route to host", "isConnected failed: EHOSTUNREACH", "Attempt to connect to host timed out"])(
    "classifies the error %p as timeout",
    async (error) => {
      jest
        .spyOn(tcpSocketModule, "connect")
        .mockImplementationOnce((id) =>
          queueMicrotask(() => DeviceEventEmitter.emit("error", { id, error })),
        );

      expect(await dialServer(host, host.address, 1)).toEqual({ failure: "timeout" });
    },
  );
});
