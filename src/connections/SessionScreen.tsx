import { router, useLocalSearchParams } from "expo-router";
import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { CallBar } from "../calls/ui/CallBar";
import { CallSegment } from "../calls/ui/CallSegment";
import { ChatSegment } from "../chat/ui/ChatSegment";
import { SaveDeviceBanner } from "../savedDevices/ui/SaveDeviceBanner";
import { FilesSegment } from "../transfers/ui/FilesSegment";
import { EmptyState } from "../ui/EmptyState";
import { FindDevicesButton } from "../ui/FindDevicesButton";
import type { SessionSegment } from "../ui/navigation";
import { PageHeader } from "../ui/PageHeader";
import { Screen } from "../ui/Screen";
import { SPACING } from "../ui/theme";
import { useIsConnected, usePeer } from "../ui/usePeer";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";
import { DisconnectedBanner } from "./DisconnectedBanner";
import { SegmentBar, SESSION_SEGMENTS } from "./SegmentBar";
import { SessionHeader } from "./SessionHeader";

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ peerId?: string; segment?: string }>();
  const peer = usePeer(params.peerId ?? "");
  const isCallActive = useStoreSelector(useServices().calls.current, (call) => call !== null);
  const isConnected = useIsConnected(params.peerId ?? "");
  // On a small phone, a banner would push the composer under the keyboard.
  const hasRoomForBanner = useKeyboardState(({ isVisible }) => !isVisible);
  const segment = SESSION_SEGMENTS.find((name) => name === params.segment) ?? "files";
  const selectSegment = (name: SessionSegment): void => router.setParams({ segment: name });

  if (!peer) {
    return (
      <Screen>
        <PageHeader />
        <EmptyState
          icon={QuestionIcon}
          title={t("connections.session.unknownTitle")}
          message={t("connections.session.unknownMessage")}
        >
          <FindDevicesButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen key={peer.id}>
      <SessionHeader peer={peer} />
      <View style={styles.controls}>
        <SegmentBar peerId={peer.id} selectedSegment={segment} onSelect={selectSegment} />
        <CallBar />
      </View>
      {hasRoomForBanner && <DisconnectedBanner peer={peer} />}
      {hasRoomForBanner && isConnected && segment !== "call" && <SaveDeviceBanner peerId={peer.id} />}
      <View style={styles.segment}>
        {segment === "chat" && <ChatSegment peerId={peer.id} isCallActive={isCallActive} />}
        {segment === "files" && <FilesSegment peerId={peer.id} />}
        {segment === "call" && <CallSegment peerId={peer.id} onSendVoiceNote={() => selectSegment("chat")} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  segment: { flex: 1 },
});
