import { FlashList } from "@shopify/flash-list";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Peer } from "../../peers/peer";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { useNow } from "../../ui/useNow";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { CallCard } from "./CallCard";
import { CallControls } from "./CallControls";
import { CallingAccountBanner } from "./CallingAccountBanner";
import { CallTile } from "./CallTile";
import { RecentCallRow } from "./RecentCallRow";

const DAY_LABEL_REFRESH_MS = 60_000;

export interface CallSegmentProps {
  peerId: string;
  /** Shows the chat, where a voice note is recorded. */
  onSendVoiceNote(): void;
}

export function CallSegment({ peerId, onSendVoiceNote }: CallSegmentProps): ReactNode {
  const { calls, platform } = useServices();
  const peer = usePeer(peerId);
  const call = useStore(calls.current);
  const bottomPadding = useSafeAreaInsets().bottom + SPACING.lg;

  useEffect(() => {
    platform.notifications.dismiss({ kind: "missedCall", peerId });
    return () => {
      if (calls.lastCall.get()?.peerId === peerId) calls.dismissLastCall();
    };
  }, [calls, platform, peerId]);

  if (!peer) return null;
  if (call?.peerId !== peerId) {
    return <RecentCallList peer={peer} bottomPadding={bottomPadding} onSendVoiceNote={onSendVoiceNote} />;
  }
  return (
    <View style={[styles.call, { paddingBottom: bottomPadding }]}>
      <CallTile call={call} peer={peer} />
      <CallControls call={call} />
    </View>
  );
}

interface RecentCallListProps extends Pick<CallSegmentProps, "onSendVoiceNote"> {
  peer: Peer;
  bottomPadding: number;
}

function RecentCallList({ peer, bottomPadding, onSendVoiceNote }: RecentCallListProps): ReactNode {
  const { t } = useTranslation();
  const recentCalls = useStore(useServices().calls.getRecentCalls(peer.id));
  const now = useNow(DAY_LABEL_REFRESH_MS);
  return (
    <FlashList
      data={recentCalls}
      keyExtractor={(call) => call.id}
      renderItem={({ item }) => <RecentCallRow call={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <CallCard peer={peer} onSendVoiceNote={onSendVoiceNote} />
            <CallingAccountBanner />
          </View>
          <SectionLabel label={t("calls.recent.title")} />
        </>
      }
      ListEmptyComponent={
        <Text variant="secondary" color="muted" style={styles.emptyText}>
          {t("calls.recent.empty")}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  call: { flex: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  emptyText: { paddingHorizontal: SPACING.lg },
});
