import { mediaDevices, RTCPeerConnection, type MediaStream } from "react-native-webrtc";

import { MEDIA_STATES, readRemoteAudioLevel } from "../../calls/webRtcStatus";
import type { CallMedia, MediaConnection, MediaOptions } from "../../platform/callMedia";

function createConnection(microphone: MediaStream, options: MediaOptions): MediaConnection {
  // Both native modules read tcpCandidatePolicy, although the library's type omits it.
  const configuration = { iceServers: [], tcpCandidatePolicy: "disabled" };
  const peerConnection = new RTCPeerConnection(configuration);
  for (const track of microphone.getAudioTracks()) peerConnection.addTrack(track, microphone);
  let isPlaybackEnabled = true;

  peerConnection.addEventListener("icecandidate", ({ candidate }) => {
    if (candidate) options.onCandidate(candidate.candidate);
  });
  peerConnection.addEventListener("connectionstatechange", () => {
    const state = MEDIA_STATES[peerConnection.connectionState];
    if (state) options.onStateChange(state);
  });
  peerConnection.addEventListener("track", updatePlayback);

  function updatePlayback(): void {
    for (const { track } of peerConnection.getReceivers()) {
      if (track) track.enabled = isPlaybackEnabled;
    }
  }

  async function applyLocalDescription(description: { type: string; sdp: string }): Promise<string> {
    await peerConnection.setLocalDescription(description);
    return description.sdp;
  }

  return {
    createOffer: async () => applyLocalDescription(await peerConnection.createOffer()),
    async createAnswer(offer) {
      await peerConnection.setRemoteDescription({ type: "offer", sdp: offer });
      return applyLocalDescription(await peerConnection.createAnswer());
    },
    applyAnswer: (answer) => peerConnection.setRemoteDescription({ type: "answer", sdp: answer }),
    addCandidate: (candidate) => peerConnection.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
    setMicrophoneEnabled(isEnabled) {
      for (const track of microphone.getAudioTracks()) track.enabled = isEnabled;
    },
    setPlaybackEnabled(isEnabled) {
      isPlaybackEnabled = isEnabled;
      updatePlayback();
    },
    getRemoteAudioLevel: async () => readRemoteAudioLevel((await peerConnection.getStats()).values()),
    close() {
      peerConnection.close();
      // `MediaStreamTrack.stop` only disables a track; `release` frees the native audio source.
      microphone.release();
    },
  };
}

export function createNativeCallMedia(): CallMedia {
  return {
    async open(options) {
      const microphone = await mediaDevices.getUserMedia({ audio: true, video: false });
      try {
        return createConnection(microphone, options);
      } catch (error) {
        microphone.release();
        throw error;
      }
    },
  };
}
