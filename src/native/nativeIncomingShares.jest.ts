import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from "expo-sharing";
import { Platform } from "react-native";

import { entries } from "../../test/support/expoFileSystemDouble";
import { nativeIncomingShares } from "./nativeIncomingShares";

jest.mock("expo-file-system", () => jest.requireActual("../../test/support/expoFileSystemDouble"));
jest.mock("expo-sharing", () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const COPY_URI = "file:///expo-sharing/1/a.csv";
let payloads: SharePayload[];

beforeEach(() => {
  jest.resetAllMocks();
  entries.clear();
  entries.set(COPY_URI, Buffer.from("content"));
  jest.mocked(getSharedPayloads).mockImplementation(() => payloads);
  jest.mocked(clearSharedPayloads).mockImplementation(() => {
    payloads = [];
    entries.delete(COPY_URI);
  });
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockImplementation(async () =>
      payloads.map((payload) => ({ ...payload, contentUri: COPY_URI }) as ResolvedSharePayload),
    );
});

afterEach(() => void jest.restoreAllMocks());

describe.each([
  ["ios", { shareType: "file", value: COPY_URI }],
  ["android", { shareType: "text", value: "content://documents/7" }],
] as const)("on %s", (system, filePayload) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", system);
    payloads = [filePayload];
  });

  it("returns a copy that outlives the library's own", async () => {
    const { files } = await nativeIncomingShares.takeShare();
    expect(files.map(({ name, uri }) => [name, entries.get(uri)?.toString()])).toEqual([
      ["a.csv", "content"],
    ]);
  });

  it("removes the share from the system", async () => {
    await nativeIncomingShares.takeShare();
    expect(nativeIncomingShares.hasShare()).toBe(false);
  });

  it("counts a file that the library could not copy", async () => {
    entries.delete(COPY_URI);
    expect(await nativeIncomingShares.takeShare()).toEqual({ files: [], texts: [], unreadableCount: 1 });
  });

  it("returns a link as text without resolving it", async () => {
    payloads = [{ shareType: "url", value: "https://example.com/" }];
    expect(await nativeIncomingShares.takeShare()).toMatchObject({ texts: ["https://example.com/"] });
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  it("keeps a share that arrives while the previous one is copied", async () => {
    const firstShare = nativeIncomingShares.takeShare();
    payloads = [{ shareType: "text", value: "second" }];
    await firstShare;
    expect(await nativeIncomingShares.takeShare()).toMatchObject({ texts: ["second"] });
  });
});

describe("Android's resolver", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  it("refuses a file:// URI from another app", async () => {
    payloads = [{ shareType: "file", value: "file:///data/lanyard/private.db" }];
    expect(await nativeIncomingShares.takeShare()).toMatchObject({ files: [], unreadableCount: 1 });
  });

  it("removes a share that fails to resolve", async () => {
    payloads = [{ shareType: "file", value: "content://documents/7" }];
    jest.mocked(getResolvedSharedPayloadsAsync).mockRejectedValue(new Error("Permission denial"));
    await expect(nativeIncomingShares.takeShare()).rejects.toThrow("Permission denial");
    expect(nativeIncomingShares.hasShare()).toBe(false);
  });
});
