import type { Message } from "../../../src/chat/chatTypes";
import type { DemoDevice } from "../demoDevice";
import { createSamplePhoto, createSampleVideo, createSampleVoiceNote } from "./sampleMedia";

const REPLY_DELAY_MS = 1200;
const TEXT_REPLIES = [
  "Got it. Send me a photo, a video or a voice note and I’ll send one back.",
  "That came straight over the Wi-Fi.",
  "Files keeps the originals, if you want full quality.",
];

type MessageKind = Message["content"]["kind"];

/** Sends generated content of the given kind. `device` must know `peerId`. */
export async function sendSampleMessage(
  device: DemoDevice,
  peerId: string,
  kind: MessageKind,
): Promise<void> {
  const { chat, platform } = device;
  if (kind === "voice") {
    await chat.sendVoiceNote(peerId, await createSampleVoiceNote(platform.fileSystem));
  } else if (kind === "photo" || kind === "video") {
    const createSample = kind === "photo" ? createSamplePhoto : createSampleVideo;
    await chat.stageMedia(peerId, [await createSample(platform.fileSystem)]);
    chat.sendDraft(peerId);
  } else {
    const replyIndex = Math.floor(Math.random() * TEXT_REPLIES.length);
    chat.sendText(peerId, TEXT_REPLIES[replyIndex] ?? "");
  }
}

/** Answers the last of each burst of messages with one of the same kind. */
export function replyToMessages(device: DemoDevice): void {
  const timersByPeerId = new Map<string, ReturnType<typeof setTimeout>>();
  device.chat.onMessageReceived(({ peerId, content }) => {
    clearTimeout(timersByPeerId.get(peerId));
    timersByPeerId.set(
      peerId,
      setTimeout(() => void sendSampleMessage(device, peerId, content.kind), REPLY_DELAY_MS),
    );
  });
}

/** Exposed as `preview.chatDemo`. */
export const chatDemo = { sendSampleMessage, createSamplePhoto, createSampleVideo };
