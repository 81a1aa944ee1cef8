import { describe, expect, it, vi } from "vitest";

import type { PlaybackStatus } from "../platform/chatMedia";
import { PlaybackController } from "./playbackController";

function createFakePlayback(uri: string, reportStatus: (status: PlaybackStatus) => void) {
  return { uri, reportStatus, play: vi.fn(), pause: vi.fn(), seek: vi.fn(), release: vi.fn() };
}

function createController() {
  const playbacks: ReturnType<typeof createFakePlayback>[] = [];
  const controller = new PlaybackController({
    loadFile(uri, onStatus) {
      const playback = createFakePlayback(uri, onStatus);
      playbacks.push(playback);
      return playback;
    },
  });
  const playNote = (key: string) => controller.play(key, Promise.resolve(`${key}.m4a`));
  return { controller, playbacks, playNote };
}

describe("PlaybackController", () => {
  it("releases one note when another starts", async () => {
    const { playbacks, playNote } = createController();
    await playNote("first");

    await playNote("second");

    expect(playbacks.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
  });

  it("loads only the last of two notes that are still being decrypted", async () => {
    const { playbacks, playNote } = createController();

    await Promise.all([playNote("first"), playNote("second")]);

    expect(playbacks.map(({ uri }) => uri)).toEqual(["second.m4a"]);
  });

  it("stops a note when a video claims the playback", async () => {
    const { controller, playbacks, playNote } = createController();
    await playNote("note");

    controller.claim("video");

    expect(playbacks[0]?.release).toHaveBeenCalledOnce();
  });

  it("starts from a position that was chosen before playing", async () => {
    const { controller, playbacks, playNote } = createController();
    await controller.seek("note", 1500);

    await playNote("note");

    expect(playbacks[0]?.seek).toHaveBeenCalledWith(1500);
  });

  it("stays playing while the player loads", async () => {
    const { controller, playbacks, playNote } = createController();
    await playNote("note");

    playbacks[0]?.reportStatus({ state: "paused", positionMs: 0 });

    expect(controller.state.get()?.isPlaying).toBe(true);
  });

  it("follows a pause by the system", async () => {
    const { controller, playbacks, playNote } = createController();
    await playNote("note");
    playbacks[0]?.reportStatus({ state: "playing", positionMs: 700 });

    playbacks[0]?.reportStatus({ state: "paused", positionMs: 700 });

    expect(controller.state.get()).toMatchObject({ isPlaying: false, positionMs: 700 });
  });

  it("deselects a note at its end", async () => {
    const { controller, playbacks, playNote } = createController();
    await playNote("note");

    playbacks[0]?.reportStatus({ state: "ended", positionMs: 2000 });

    expect(controller.state.get()).toBeNull();
  });

  it("deselects a note that cannot be decrypted", async () => {
    const { controller } = createController();

    await expect(controller.play("note", Promise.reject(new Error("Damaged")))).rejects.toThrow("Damaged");

    expect(controller.state.get()).toBeNull();
  });
});
