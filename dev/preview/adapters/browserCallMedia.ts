import { MEDIA_STATES, readRemoteAudioLevel } from "../../../src/calls/webRtcStatus";
import type { CallMedia, MediaConnection, MediaOptions } from "../../../src/platform/callMedia";

const LOOPBACK_ADDRESS = "127.0.0.1";
const CANDIDATE_ADDRESS_INDEX = 4;
const LOOPBACK_FLAGS = "--allow-loopback-in-peer-connection --disable-features=WebRtcHideLocalIpsWithMdns";

export interface BrowserCallMedia extends CallMedia {
  /** The open connection, for its statistics. */
  peerConnection: RTCPeerConnection | null;
  /** The latest microphone track, also after its call. */
  microphoneTrack: MediaStreamTrack | null;
  /** False drops every remote candidate, like a network that blocks UDP. */
  canConnect: boolean;
}

/** Returns null for a candidate on any address but `sourceAddress`. */
function translateCandidate(candidate: string, sourceAddress: string, targetAddress: string): string | null {
  const fields = candidate.split(" ");
  if (fields[CANDIDATE_ADDRESS_INDEX] !== sourceAddress) return null;
  return fields.with(CANDIDATE_ADDRESS_INDEX, targetAddress).join(" ");
}

function removeCandidates(sdp: string): string {
  return sdp.replace(/^a=candidate:.*\r\n/gm, "");
}

/** A voice-like tone that swells and fades, so that the speaking halo has something to follow. */
function createGeneratedStream(audioContext: AudioContext): MediaStream {
  const destination = audioContext.createMediaStreamDestination();
  const volume = new GainNode(audioContext, { gain: 0.04 });
  const carrier = new OscillatorNode(audioContext, { type: "triangle", frequency: 220 });
  const modulator = new OscillatorNode(audioContext, { frequency: 0.4 });
  modulator.connect(new GainNode(audioContext, { gain: 0.04 })).connect(volume.gain);
  carrier.connect(volume).connect(destination);
  carrier.start();
  modulator.start();
  return destination.stream;
}

/**
 * The browser's WebRTC, confined to loopback. The session's addresses are virtual, so candidates are
 * translated at this boundary, and the browser is never given an address other than 127.0.0.1.
 */
export function createBrowserCallMedia(isDemoDevice: boolean): BrowserCallMedia {
  async function openConnection(options: MediaOptions): Promise<MediaConnection> {
    const audioContext = isDemoDevice ? new AudioContext() : null;
    const stream = audioContext
      ? createGeneratedStream(audioContext)
      : await navigator.mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (!track) throw new Error("The microphone stream has no audio track");
    const speaker = Object.assign(new Audio(), { autoplay: true, muted: isDemoDevice });
    const peerConnection = new RTCPeerConnection({ iceServers: [] });
    Object.assign(media, { peerConnection, microphoneTrack: track });

    peerConnection.addTrack(track, stream);
    peerConnection.ontrack = (event) => (speaker.srcObject = new MediaStream([event.track]));
    peerConnection.onicecandidate = (event) => {
      const gathered = event.candidate?.candidate ?? "";
      const candidate = translateCandidate(gathered, LOOPBACK_ADDRESS, options.localAddress);
      if (candidate) options.onCandidate(candidate);
      const isGatheringComplete = event.candidate === null;
      if (isGatheringComplete && !peerConnection.localDescription?.sdp.includes(` ${LOOPBACK_ADDRESS} `)) {
        console.warn(`The browser gathered no loopback candidate. Start Chromium with ${LOOPBACK_FLAGS}`);
      }
    };
    peerConnection.onconnectionstatechange = () => {
      const state = MEDIA_STATES[peerConnection.connectionState];
      if (state) options.onStateChange(state);
    };

    async function createLocalDescription(): Promise<string> {
      await peerConnection.setLocalDescription();
      return removeCandidates(peerConnection.localDescription?.sdp ?? "");
    }

    return {
      createOffer: createLocalDescription,
      async createAnswer(offer) {
        await peerConnection.setRemoteDescription({ type: "offer", sdp: removeCandidates(offer) });
        return createLocalDescription();
      },
      applyAnswer: (answer) =>
        peerConnection.setRemoteDescription({ type: "answer", sdp: removeCandidates(answer) }),
      async addCandidate(remoteCandidate) {
        const candidate = translateCandidate(remoteCandidate, options.remoteAddress, LOOPBACK_ADDRESS);
        if (candidate && media.canConnect)
          await peerConnection.addIceCandidate({ candidate, sdpMLineIndex: 0 });
      },
      setMicrophoneEnabled: (isEnabled) => (track.enabled = isEnabled),
      setPlaybackEnabled: (isEnabled) => (speaker.muted = isDemoDevice || !isEnabled),
      getRemoteAudioLevel: async () => readRemoteAudioLevel((await peerConnection.getStats()).values()),
      close() {
        track.stop();
        peerConnection.close();
        speaker.srcObject = null;
        void audioContext?.close();
        if (media.peerConnection === peerConnection) media.peerConnection = null;
      },
    };
  }

  const media: BrowserCallMedia = {
    peerConnection: null,
    microphoneTrack: null,
    canConnect: true,
    open: openConnection,
  };
  return media;
}
