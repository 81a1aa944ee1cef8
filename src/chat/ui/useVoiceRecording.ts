import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { VoiceRecorder } from "../voiceRecorder";
import { useChatContext } from "./useChatContext";

export interface VoiceRecording {
  recorder: VoiceRecorder;
  /** "held" ends when the finger lifts; "handsFree" ends with the Send or Discard button. */
  mode: "idle" | "held" | "handsFree";
  start(mode: "held" | "handsFree"): void;
  switchToHandsFree(): void;
  /** Sends a held recording. Does nothing in another mode. */
  release(): void;
  send(): void;
  discard(): void;
}

export function useVoiceRecording(onMicrophoneDenied: () => void): VoiceRecording {
  const { t } = useTranslation();
  const { chat, platform } = useServices();
  const { peer, playback, isCallActive } = useChatContext();
  const runAction = useAction();
  const [recorder] = useState(() => new VoiceRecorder(platform.chatMedia.recorder, platform.fileSystem));
  const [isHandsFree, setIsHandsFree] = useState(false);
  const hasRecording = useStoreSelector(recorder.state, (state) => state !== null);
  const isStopped = useStoreSelector(recorder.state, (state) => state?.isStopped === true);
  // A touch can end while the permission is still being read.
  const isTouchActive = useRef(false);

  useEffect(() => {
    if (isCallActive) recorder.stop();
  }, [isCallActive, recorder]);
  useEffect(() => platform.appState.subscribe(() => recorder.stop()), [platform, recorder]);
  useEffect(() => () => void runAction(() => recorder.discard()), [recorder, runAction]);

  const showHint = (): void => showToast({ message: t("chat.voice.tooShort") });

  async function startRecording(isHeld: boolean): Promise<void> {
    if ((await platform.permissions.getStatus("microphone")) !== "granted") {
      if ((await platform.permissions.request("microphone")) !== "granted") return onMicrophoneDenied();
      // The system prompt has interrupted the touch.
      isTouchActive.current = false;
    }
    if (isHeld && !isTouchActive.current) return showHint();
    playback.stop();
    platform.haptics.play("impact");
    await recorder.start();
  }

  async function sendRecording(): Promise<void> {
    if (!recorder.state.get()) return;
    const voiceNote = await recorder.finish();
    if (voiceNote) await chat.sendVoiceNote(peer.id, voiceNote);
    else showHint();
  }

  const send = (): void => void runAction(sendRecording, t("chat.voice.failed"));
  const activeMode = isHandsFree || isStopped ? "handsFree" : "held";
  return {
    recorder,
    mode: hasRecording ? activeMode : "idle",
    start(mode) {
      if (isCallActive) return showToast({ message: t("chat.voice.duringCall") });
      isTouchActive.current = mode === "held";
      setIsHandsFree(mode === "handsFree");
      void runAction(() => startRecording(mode === "held"), t("chat.voice.failed"));
    },
    switchToHandsFree() {
      isTouchActive.current = false;
      setIsHandsFree(true);
    },
    release() {
      if (isTouchActive.current && !isStopped) send();
      isTouchActive.current = false;
    },
    send,
    discard() {
      isTouchActive.current = false;
      void runAction(() => recorder.discard());
    },
  };
}
