import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { FileUri } from "../../platform/fileSystem";

interface InlineVideoProps {
  uri: FileUri;
  isPlaying: boolean;
  isMuted: boolean;
  onEnd?(): void;
  onError?(): void;
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function rewindPlayer(player: VideoPlayer): void {
  player.pause();
  player.currentTime = 0;
}

export function useFilePlayer(uri: FileUri, isMuted: boolean): VideoPlayer {
  const player = useVideoPlayer(uri);
  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  return player;
}

/** Fills its parent, and shows the first frame until it plays. Touches pass through it. */
export function InlineVideo({ uri, isPlaying, isMuted, onEnd, onError }: InlineVideoProps): ReactNode {
  const player = useFilePlayer(uri, isMuted);
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError?.());
  useEventListener(player, "playToEnd", () => {
    rewindPlayer(player);
    onEnd?.();
  });
  return (
    <View style={styles.frame}>
      {/* On Android only a texture view is clipped to rounded corners. */}
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
});
