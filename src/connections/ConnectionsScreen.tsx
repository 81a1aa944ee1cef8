import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { MAX_ACTIVE_SESSIONS } from "../common/limits";
import type { Peer } from "../peers/peer";
import { NoNetworkBanner } from "../sessions/ui/NoNetworkBanner";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { FindDevicesButton } from "../ui/FindDevicesButton";
import { PetGroupIllustration } from "../ui/petArt/PetGroupIllustration";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { TabHeader } from "../ui/TabHeader";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";
import { useTabBarLayout } from "../ui/useTabBarLayout";
import { ConnectionRow } from "./ConnectionRow";

/** A string is a section label. */
type ListItem = Peer | string;

function createSection(label: string, peers: Peer[]): ListItem[] {
  return peers.length === 0 ? [] : [label, ...peers];
}

export function ConnectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { peers, sessions } = useServices();
  const { reservedHeight } = useTabBarLayout();
  const activeSessions = useStore(sessions.active);
  const knownPeers = [...useStore(peers.all).values()].sort((a, b) => b.lastSeenAt - a.lastSeenAt);
  const items = [
    ...createSection(
      t("connections.active", { sessionCount: activeSessions.size, max: MAX_ACTIVE_SESSIONS }),
      knownPeers.filter(({ id }) => activeSessions.has(id)),
    ),
    ...createSection(
      t("connections.recent"),
      knownPeers.filter(({ id }) => !activeSessions.has(id)),
    ),
  ];

  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.connections")}
        action={
          <Button
            label={t("connections.receivedFiles")}
            accessibilityLabel={t("connections.receivedFilesLabel")}
            icon={TrayArrowDownIcon}
            size="medium"
            onPress={() => router.navigate("/received")}
          />
        }
      />
      <NoNetworkBanner />
      {items.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: reservedHeight }]}>
          <EmptyState
            illustration={<PetGroupIllustration width={200} />}
            title={t("connections.empty.title")}
            message={t("connections.empty.message")}
          >
            <FindDevicesButton />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === "string" ? (
              <SectionLabel label={item} />
            ) : (
              <ConnectionRow key={item.id} peer={item} />
            )
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: reservedHeight }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
