import type {
  AudioPlayer,
  AudioRecorder,
  ChatMedia,
  PickedMedia,
  PlaybackStatus,
} from "../../../src/platform/chatMedia";
import { chooseBrowserFiles } from "./browserPickers";
import type { MemoryFileSystem } from "./memoryFileSystem";

const CAMERA_CLIP_MS = 2000;

export interface BrowserChatMedia extends ChatMedia {
  /** What the share sheet would have received. */
  sharedTexts: string[];
}

/** Returns the function that ends the recording and releases the devices. */
function recordStream(stream: MediaStream, mimeType: string): () => Promise<Blob> {
  const recorder = new MediaRecorder(stream, { mimeType });
  const recordedData = new Promise<Blob>(
    (resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)),
  );
  recorder.start();
  return async () => {
    recorder.stop();
    const blob = new Blob([await recordedData], { type: mimeType });
    for (const track of stream.getTracks()) track.stop();
    return blob;
  };
}

export async function recordClip(stream: MediaStream, mimeType: string, durationMs: number): Promise<Blob> {
  const stopRecording = recordStream(stream, mimeType);
  await new Promise((resolve) => setTimeout(resolve, durationMs));
  return stopRecording();
}

async function measureVideo(blob: Blob): Promise<Pick<PickedMedia, "width" | "height" | "durationMs">> {
  const video = Object.assign(document.createElement("video"), { src: URL.createObjectURL(blob) });
  await new Promise((resolve) => (video.onloadeddata = video.onerror = resolve));
  URL.revokeObjectURL(video.src);
  const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0;
  return { width: video.videoWidth, height: video.videoHeight, durationMs };
}

export async function importMedia(fileSystem: MemoryFileSystem, blob: Blob): Promise<PickedMedia> {
  const name = blob instanceof File ? blob.name : "capture";
  const file = { uri: fileSystem.importBlob(name, blob), name, mimeType: blob.type };
  if (blob.type.startsWith("video/")) return { ...file, kind: "video", ...(await measureVideo(blob)) };
  const { width, height } = await createImageBitmap(blob).catch(() => ({ width: 0, height: 0 }));
  return { ...file, kind: "photo", width, height, durationMs: 0 };
}

/** Takes one frame or a short clip from the computer's camera, with no viewfinder. */
async function captureCamera(kind: PickedMedia["kind"]): Promise<Blob> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  if (kind === "video") return recordClip(stream, "video/mp4", CAMERA_CLIP_MS);
  const video = Object.assign(document.createElement("video"), { srcObject: stream, muted: true });
  await video.play();
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  for (const track of stream.getTracks()) track.stop();
  return canvas.convertToBlob({ type: "image/jpeg" });
}

function createBrowserRecorder(fileSystem: MemoryFileSystem): AudioRecorder {
  return {
    async startRecording() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const samples = new Float32Array(analyser.fftSize);
      const stopRecording = recordStream(stream, "audio/mp4");
      return {
        getLevelDb() {
          analyser.getFloatTimeDomainData(samples);
          return Math.max(-160, 20 * Math.log10(Math.max(...samples)));
        },
        async stop() {
          void audioContext.close();
          return fileSystem.importBlob("recording.m4a", await stopRecording());
        },
      };
    },
  };
}

const browserPlayer: AudioPlayer = {
  loadFile(uri, onStatus) {
    const audio = new Audio(uri);
    const listeners = new AbortController();

    function getState(): PlaybackStatus["state"] {
      if (audio.error) return "failed";
      if (audio.ended) return "ended";
      return audio.paused ? "paused" : "playing";
    }

    for (const eventName of ["playing", "pause", "timeupdate", "ended", "error"]) {
      const reportStatus = (): void => onStatus({ state: getState(), positionMs: audio.currentTime * 1000 });
      audio.addEventListener(eventName, reportStatus, { signal: listeners.signal });
    }
    return {
      // The error event reports a failure, and an interruption by pause() is not one.
      play: () => audio.play().catch(() => {}),
      pause: () => audio.pause(),
      seek: async (positionMs) => void (audio.currentTime = positionMs / 1000),
      release() {
        listeners.abort();
        audio.pause();
      },
    };
  },
};

export function createBrowserChatMedia(fileSystem: MemoryFileSystem): BrowserChatMedia {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    picker: {
      async pickFromLibrary(maxCount) {
        const files = await chooseBrowserFiles({ accept: "image/*,video/*", multiple: true });
        return Promise.all(files.slice(0, maxCount).map((file) => importMedia(fileSystem, file)));
      },
      captureWithCamera: async (kind) => [await importMedia(fileSystem, await captureCamera(kind))],
    },
    recorder: createBrowserRecorder(fileSystem),
    player: browserPlayer,
    shareText: async (text) => void sharedTexts.push(text),
  };
}
