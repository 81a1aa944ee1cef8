import { createHook } from "node:async_hooks";
import { lookup } from "node:dns/promises";
import { globSync, readFileSync } from "node:fs";
import { Socket } from "node:net";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { runFullScenario } from "./runFullScenario";

/** Node's async resource types for a DNS lookup, a DNS query, a UDP socket and an HTTP request. */
const NON_TCP_RESOURCE_TYPE = /^(GETADDRINFOREQ|GETNAMEINFOREQ|QUERY|UDP)WRAP$|^HTTP/;

/** Records below every library: each TCP connection of this process passes through `Socket.connect`. */
function observeNetwork() {
  const otherRequests: string[] = [];
  const hook = createHook({
    init(_id, type) {
      if (NON_TCP_RESOURCE_TYPE.test(type)) otherRequests.push(type);
    },
  }).enable();
  const connect = vi.spyOn(Socket.prototype, "connect");
  onTestFinished(() => {
    hook.disable();
    connect.mockRestore();
  });
  return {
    otherRequests,
    listTcpHosts: () => connect.mock.calls.flat(2).flatMap((value) => value?.host ?? []),
  };
}

describe("the services", () => {
  it("open TCP connections only to each other", async () => {
    const { listTcpHosts } = observeNetwork();
    const { sender, receiver } = await runFullScenario();
    expect(new Set(listTcpHosts())).toEqual(new Set([sender.address, receiver.address]));
  });

  it("make no DNS lookup, UDP socket or HTTP request", async () => {
    const { otherRequests } = observeNetwork();
    await runFullScenario();
    expect(otherRequests).toEqual([]);
  });
});

it("observeNetwork detects a DNS lookup", async () => {
  const { otherRequests } = observeNetwork();
  await lookup("localhost");
  expect(otherRequests).toEqual(["GETADDRINFOREQWRAP"]);
});

describe("the app's source", () => {
  const sourcePaths = globSync(["index.ts", "{app,src,modules}/**/*.{ts,tsx,kt,swift}"], {
    exclude: ["**/*.{test,jest}.{ts,tsx}"],
  });

  function findLines(pattern: RegExp) {
    return sourcePaths.flatMap((filePath) =>
      readFileSync(filePath, "utf8")
        .split("\n")
        .filter((line) => pattern.test(line))
        .map((line) => `${filePath}: ${line.trim()}`),
    );
  }

  it.each([
    ["web request API", /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon)|expo\/fetch/],
    [
      "file download or upload",
      /\b(downloadFileAsync|downloadAsync|uploadAsync|create(Download|Upload)\w+)\b/,
    ],
    ["native HTTP client", /\b(URLSession|HttpURLConnection|OkHttp\w*)\b/],
    ["STUN or TURN server", /["'`](stun|turn)s?:/],
    ["push token function", /PushToken/],
  ])("uses no %s", (_name, pattern) => {
    expect(findLines(pattern)).toEqual([]);
  });

  it("gives WebRTC an empty list of ICE servers", () => {
    expect(findLines(/iceServers/)).toEqual([expect.stringContaining("iceServers: []")]);
  });
});
