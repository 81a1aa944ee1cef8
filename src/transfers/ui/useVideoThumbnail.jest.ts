import { EventEmitter } from "node:events";

import { afterEach, expect, it, jest } from "@jest/globals";
import { createVideoPlayer } from "expo-video";
import { Platform } from "react-native";

import { generateVideoThumbnail } from "./useVideoThumbnail";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

const THUMBNAIL = { width: 384, height: 216 };

/** Follows VideoModule.swift, whose item is set on the main queue after `replaceAsync` has resolved. */
class IosPlayer extends EventEmitter {
  hasItem = false;
  release = jest.fn();

  async replaceAsync(uri: string) {
    setTimeout(() => {
      this.hasItem = true;
      this.emit("sourceChange", { source: { uri } });
    });
  }

  async generateThumbnailsAsync() {
    return this.hasItem ? [THUMBNAIL] : [];
  }
}

/** Follows toMetadataRetriever in VideoPlayer.kt. `location` is the only readable path or content URI. */
function createAndroidPlayer(location: string) {
  let source = "";
  return {
    release: jest.fn(),
    replaceAsync: async (uri: string) => void (source = uri),
    async generateThumbnailsAsync() {
      if (source.replace("file://", "") !== location) throw new Error("setDataSource failed");
      return [THUMBNAIL];
    },
  };
}

function installPlayer<Player>(system: "ios" | "android", player: Player) {
  jest.replaceProperty(Platform, "OS", system);
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  return player;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("waits for the player's item on iOS", async () => {
  installPlayer("ios", new IosPlayer());
  expect(await generateVideoThumbnail("file:///a.mov")).toBe(THUMBNAIL);
});

it("resolves to null if iOS never sets the item", async () => {
  jest.useFakeTimers();
  installPlayer("ios", new IosPlayer()).replaceAsync = async () => {};
  const thumbnail = generateVideoThumbnail("file:///a.mov");
  await jest.runAllTimersAsync();
  expect(await thumbnail).toBeNull();
});

it.each([
  ["file:///received/Beach%20day%20100%25%20%231.mp4", "/received/Beach day 100% #1.mp4"],
  ["content://documents/primary%3Aa.mp4", "content://documents/primary%3Aa.mp4"],
])("reads %s on Android", async (uri, location) => {
  installPlayer("android", createAndroidPlayer(location));
  expect(await generateVideoThumbnail(uri)).toBe(THUMBNAIL);
});

it("releases the player when the video cannot be decoded", async () => {
  const player = installPlayer("android", createAndroidPlayer("/other.mp4"));
  await generateVideoThumbnail("file:///a.mp4");
  expect(player.release).toHaveBeenCalledTimes(1);
});
