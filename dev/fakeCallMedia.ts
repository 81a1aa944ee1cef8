import type { CallMedia, MediaConnection, MediaOptions, MediaState } from "../src/platform/callMedia";

interface FakeMediaConnection extends MediaConnection {
  isClosed: boolean;
  isMicrophoneEnabled: boolean;
  isPlaybackEnabled: boolean;
  remoteAudioLevel: number;
  remoteDescriptions: string[];
  remoteCandidates: string[];
  reportState(state: MediaState): void;
}

export interface FakeCallMedia extends CallMedia {
  /** Every connection so far, oldest first. */
  connections: FakeMediaConnection[];
  /** False models a network that passes TCP and blocks UDP. */
  canConnect: boolean;
  canOpenMicrophone: boolean;
  /** Gathered in addition to the host candidate on the session's address. */
  extraCandidates: string[];
}

export function formatHostCandidate(address: string): string {
  return `candidate:1 1 udp 2122260223 ${address} 50000 typ host generation 0`;
}

export function formatAudioSdp(candidates: readonly string[] = []): string {
  const lines = ["v=0", "o=- 1 2 IN IP4 127.0.0.1", "s=-", "t=0 0", "m=audio 9 UDP/TLS/RTP/SAVPF 111"];
  return [...lines, "c=IN IP4 0.0.0.0", ...candidates.map((candidate) => `a=${candidate}`), ""].join("\r\n");
}

function createConnection(media: FakeCallMedia, options: MediaOptions): FakeMediaConnection {
  function gatherCandidates(): string {
    const candidates = [...media.extraCandidates, formatHostCandidate(options.localAddress)];
    for (const candidate of candidates) options.onCandidate(candidate);
    return formatAudioSdp(media.extraCandidates);
  }

  const connection: FakeMediaConnection = {
    isClosed: false,
    isMicrophoneEnabled: true,
    isPlaybackEnabled: true,
    remoteAudioLevel: 0,
    remoteDescriptions: [],
    remoteCandidates: [],
    reportState: options.onStateChange,
    createOffer: async () => gatherCandidates(),
    async createAnswer(offer) {
      connection.remoteDescriptions.push(offer);
      return gatherCandidates();
    },
    applyAnswer: async (answer) => void connection.remoteDescriptions.push(answer),
    async addCandidate(candidate) {
      if (connection.remoteDescriptions.length === 0) throw new Error("The remote description is not set");
      connection.remoteCandidates.push(candidate);
      if (media.canConnect) options.onStateChange("connected");
    },
    setMicrophoneEnabled: (isEnabled) => (connection.isMicrophoneEnabled = isEnabled),
    setPlaybackEnabled: (isEnabled) => (connection.isPlaybackEnabled = isEnabled),
    getRemoteAudioLevel: async () => connection.remoteAudioLevel,
    close: () => (connection.isClosed = true),
  };
  return connection;
}

/** Negotiates like WebRTC and connects at the first remote candidate. It opens no socket and carries no audio. */
export function createFakeCallMedia(): FakeCallMedia {
  const media: FakeCallMedia = {
    connections: [],
    canConnect: true,
    canOpenMicrophone: true,
    extraCandidates: [],
    async open(options) {
      if (!media.canOpenMicrophone) throw new Error("canOpenMicrophone is false");
      const connection = createConnection(media, options);
      media.connections.push(connection);
      return connection;
    },
  };
  return media;
}
