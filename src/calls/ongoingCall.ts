import { createId } from "../common/createId";
import type { ServicePlatform } from "../platform/platform";
import { callSignalFrame, type CallSignal, type SignalledEndReason } from "../protocol/callFrames";
import type { Session } from "../sessions/sessionTypes";
import { applyCallEvent, createCall, getCallTimeout, type CallEvent } from "./callStateMachine";
import type { Call, EndReason } from "./callTypes";
import { MediaNegotiation } from "./mediaNegotiation";

const LEVEL_POLL_INTERVAL_MS = 250;
const MIN_SPEAKING_LEVEL = 0.02;

const REMOTE_END_REASONS: Record<SignalledEndReason, EndReason> = {
  hangUp: "peerHangUp",
  unanswered: "unanswered",
  busy: "busy",
  microphoneUnavailable: "peerMicrophoneUnavailable",
  mediaFailed: "mediaFailed",
};

export interface OngoingCallOptions {
  platform: Pick<ServicePlatform, "callMedia" | "logger" | "appState">;
  session: Session;
  direction: Call["direction"];
  /** The id in the call's frames. The local id is separate, so that a peer never chooses a row id. */
  signalId: string;
  onChange(call: Call, previousCall: Call): void;
  onSpeakingChange(isPeerSpeaking: boolean): void;
}

/** Runs the state machine of one call, with its signals, timers and media. */
export class OngoingCall {
  readonly session: Session;
  signalId: string;
  call: Call;

  private readonly options: OngoingCallOptions;
  private isOfferer: boolean;
  private media: MediaNegotiation | undefined;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private levelTimer: ReturnType<typeof setInterval> | undefined;

  constructor(options: OngoingCallOptions) {
    const { session, direction, signalId } = options;
    this.options = options;
    this.session = session;
    this.signalId = signalId;
    this.isOfferer = direction === "outgoing";
    this.call = createCall({ id: createId(), peerId: session.peerId, direction, startedAt: Date.now() });
    this.restartTimeout();
    if (this.isOfferer) this.sendSignal({ kind: "invite" });
  }

  accept(): void {
    if (this.call.state !== "ringing" || this.isOfferer) return;
    this.sendSignal({ kind: "accept" });
    this.dispatch({ type: "accept" });
  }

  /** Both people called at once. The call with the lower id survives, and the other side accepts it. */
  resolveGlare(remoteSignalId: string): void {
    if (remoteSignalId > this.signalId) return;
    this.sendSignal({ kind: "end", reason: "hangUp" });
    this.signalId = remoteSignalId;
    this.isOfferer = false;
    this.accept();
  }

  end(reason: SignalledEndReason): void {
    if (this.call.endReason !== null) return;
    this.sendSignal({ kind: "end", reason });
    this.dispatch({ type: "end", reason });
  }

  receiveSignal(signal: Exclude<CallSignal, { kind: "invite" }>): void {
    switch (signal.kind) {
      case "accept":
        if (this.isOfferer) this.dispatch({ type: "accept" });
        return;
      case "mute":
        return this.dispatch({ type: "control", control: "isPeerMuted", value: signal.isMuted });
      case "end":
        return this.dispatch({ type: "end", reason: REMOTE_END_REASONS[signal.reason] });
      default:
        this.media?.receiveSignal(signal);
    }
  }

  dispatch(event: CallEvent): void {
    const previousCall = this.call;
    this.call = applyCallEvent(previousCall, event, Date.now());
    if (this.call === previousCall) return;

    if (getCallTimeout(this.call) !== getCallTimeout(previousCall)) this.restartTimeout();
    if (this.call.endReason === null) this.updateMedia(previousCall);
    else this.closeMedia();
    this.options.onChange(this.call, previousCall);
  }

  private sendSignal(signal: CallSignal): void {
    this.session.send(callSignalFrame, this.signalId, signal);
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutTimer);
    const timeout = getCallTimeout(this.call);
    if (timeout) this.timeoutTimer = setTimeout(() => this.end(timeout.reason), timeout.delayMs);
  }

  private updateMedia(previousCall: Call): void {
    const { state, isMuted, isHeld } = this.call;
    if (state === "ringing") return;
    this.media ??= this.openMedia();
    if (state === "active") {
      this.levelTimer ??= setInterval(() => void this.pollAudioLevel(), LEVEL_POLL_INTERVAL_MS);
    }

    const isSilent = isMuted || isHeld;
    const wasSilent = previousCall.state !== "ringing" && (previousCall.isMuted || previousCall.isHeld);
    this.media.setAudio({ isMicrophoneEnabled: !isSilent, isPlaybackEnabled: !isHeld });
    if (isSilent !== wasSilent) this.sendSignal({ kind: "mute", isMuted: isSilent });
  }

  private openMedia(): MediaNegotiation {
    const { callMedia, logger } = this.options.platform;
    return new MediaNegotiation({
      callMedia,
      logger,
      localAddress: this.session.localAddress,
      remoteAddress: this.session.remoteAddress,
      isOfferer: this.isOfferer,
      sendSignal: (signal) => this.sendSignal(signal),
      onStateChange: (state) =>
        state === "failed" ? this.end("mediaFailed") : this.dispatch({ type: "media", state }),
      onMicrophoneFailure: () => this.end("microphoneUnavailable"),
    });
  }

  private closeMedia(): void {
    clearInterval(this.levelTimer);
    this.media?.close();
    this.options.onSpeakingChange(false);
  }

  private async pollAudioLevel(): Promise<void> {
    if (!this.media || this.options.platform.appState.get() === "background") return;
    const level = await this.media.getRemoteAudioLevel();
    const { state, isPeerMuted, isInterrupted } = this.call;
    if (state !== "active") return;
    this.options.onSpeakingChange(level >= MIN_SPEAKING_LEVEL && !isPeerMuted && !isInterrupted);
  }
}
