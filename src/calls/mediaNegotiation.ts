import { getErrorCode, type Logger } from "../common/logger";
import type { CallMedia, MediaConnection, MediaState } from "../platform/callMedia";
import type { MediaSignal } from "../protocol/callFrames";
import { filterSdp, isAllowedCandidate } from "./candidateFilter";

const MAX_REMOTE_CANDIDATES = 16;

export interface MediaNegotiationOptions {
  callMedia: CallMedia;
  logger: Logger;
  localAddress: string;
  remoteAddress: string;
  isOfferer: boolean;
  sendSignal(signal: MediaSignal): void;
  onStateChange(state: MediaState): void;
  onMicrophoneFailure(): void;
}

/** The media of one accepted call. Candidates are filtered in both directions, inside SDP too. */
export class MediaNegotiation {
  private readonly options: MediaNegotiationOptions;
  private readonly remoteCandidates = new Set<string>();
  private connection: MediaConnection | null = null;
  /** Operations on the connection run one at a time, in order. */
  private lastOperation: Promise<void>;
  private hasRemoteDescription = false;
  private isClosed = false;
  private audio = { isMicrophoneEnabled: true, isPlaybackEnabled: true };

  constructor(options: MediaNegotiationOptions) {
    this.options = options;
    this.lastOperation = this.openConnection();
    if (options.isOfferer) {
      this.enqueueOperation(async (connection) =>
        this.sendDescription("offer", await connection.createOffer()),
      );
    }
  }

  receiveSignal(signal: MediaSignal): void {
    if (signal.kind === "candidate") this.receiveCandidate(signal.candidate);
    else if (signal.kind === (this.options.isOfferer ? "answer" : "offer"))
      this.receiveDescription(signal.sdp);
  }

  setAudio(audio: MediaNegotiation["audio"]): void {
    this.audio = audio;
    this.connection?.setMicrophoneEnabled(audio.isMicrophoneEnabled);
    this.connection?.setPlaybackEnabled(audio.isPlaybackEnabled);
  }

  /** Resolves to 0 if the level cannot be read. */
  async getRemoteAudioLevel(): Promise<number> {
    return (await this.connection?.getRemoteAudioLevel().catch(() => 0)) ?? 0;
  }

  close(): void {
    this.isClosed = true;
    this.connection?.close();
    this.connection = null;
  }

  private async openConnection(): Promise<void> {
    const { callMedia, logger, localAddress, remoteAddress, onStateChange } = this.options;
    try {
      this.connection = await callMedia.open({
        localAddress,
        remoteAddress,
        onCandidate: (candidate) => {
          if (isAllowedCandidate(candidate, localAddress)) this.sendSignal({ kind: "candidate", candidate });
        },
        onStateChange,
      });
    } catch (error) {
      logger.warn(`Opening the microphone failed: ${getErrorCode(error)}`);
      this.options.onMicrophoneFailure();
      return;
    }
    // The call may have ended or been muted while the microphone was opening.
    if (this.isClosed) this.close();
    else this.setAudio(this.audio);
  }

  private receiveDescription(sdp: string): void {
    if (this.hasRemoteDescription) return;
    this.hasRemoteDescription = true;
    this.enqueueOperation(async (connection) => {
      const description = filterSdp(sdp, this.options.remoteAddress);
      if (this.options.isOfferer) await connection.applyAnswer(description);
      else this.sendDescription("answer", await connection.createAnswer(description));
    });
    for (const candidate of this.remoteCandidates) this.addCandidate(candidate);
  }

  private receiveCandidate(candidate: string): void {
    const isAccepted =
      isAllowedCandidate(candidate, this.options.remoteAddress) &&
      !this.remoteCandidates.has(candidate) &&
      this.remoteCandidates.size < MAX_REMOTE_CANDIDATES;
    if (!isAccepted) return;
    this.remoteCandidates.add(candidate);
    if (this.hasRemoteDescription) this.addCandidate(candidate);
  }

  private addCandidate(candidate: string): void {
    this.enqueueOperation((connection) =>
      connection.addCandidate(candidate).catch(() => this.options.logger.warn("WebRTC refused a candidate")),
    );
  }

  private sendDescription(kind: "offer" | "answer", sdp: string): void {
    this.sendSignal({ kind, sdp: filterSdp(sdp, this.options.localAddress) });
  }

  private sendSignal(signal: MediaSignal): void {
    if (!this.isClosed) this.options.sendSignal(signal);
  }

  private enqueueOperation(operation: (connection: MediaConnection) => Promise<void>): void {
    this.lastOperation = this.lastOperation.then(async () => {
      try {
        if (this.connection) await operation(this.connection);
      } catch {
        if (this.isClosed) return;
        // WebRTC's errors quote the SDP, which holds the ICE password, so they are not logged.
        this.options.logger.warn("Negotiating call media failed: a session description was refused");
        this.options.onStateChange("failed");
      }
    });
  }
}
