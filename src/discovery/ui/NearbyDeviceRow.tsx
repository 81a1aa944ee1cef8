import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OutgoingAttempt } from "../../sessions/sessionTypes";
import { TrustChip } from "../../sessions/ui/TrustChip";
import { useConnect } from "../../sessions/ui/useConnect";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useIsConnected } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import type { NearbyDevice } from "../nearbyDevices";

function isDialing({ target, state }: OutgoingAttempt, device: NearbyDevice): boolean {
  if (state.status === "failed") return false;
  if (target.kind === "peer") return target.peerId === device.peerId;
  return target.kind === "fingerprint" && target.fingerprint === device.fingerprint;
}

export function NearbyDeviceRow({ device }: { device: NearbyDevice }): ReactNode {
  const { t } = useTranslation();
  const connect = useConnect();
  const isConnected = useIsConnected(device.peerId ?? "");
  const isConnecting = useStoreSelector(useServices().sessions.attempts, (attempts) =>
    attempts.some((attempt) => isDialing(attempt, device)),
  );
  const { trust, displayName, announcedName } = device;

  function describeState(): string {
    if (isConnected) return t("discovery.row.connected");
    if (isConnecting) return t("discovery.row.connecting");
    // A long name is announced truncated, which is not a new name.
    if (trust.status === "trusted" && !trust.peer.name.startsWith(announcedName))
      return t("discovery.row.renamed", { name: announcedName });
    return t(device.isSaved ? "discovery.row.saved" : "discovery.row.available");
  }

  const state = describeState();
  const chip = <TrustChip status={trust.status} />;
  // The "Fingerprint changed" chip is too wide to share a line with the name.
  const isChipBelowName = trust.status === "changed";
  return (
    <ListRow
      leading={<Avatar fingerprint={device.fingerprint} status={isConnected ? "connected" : "nearby"} />}
      title={displayName}
      subtitle={
        isChipBelowName ? (
          <View style={styles.chipLine}>{chip}</View>
        ) : (
          <Text variant="secondary" color={isConnected ? "success" : "muted"} numberOfLines={1}>
            {state}
          </Text>
        )
      }
      trailing={!isChipBelowName && chip}
      accessibilityLabel={t("discovery.row.label", {
        name: displayName,
        trust: t(`sessions.trust.${trust.status}`),
        state,
      })}
      onPress={() => void connect(device.target)}
    />
  );
}

const styles = StyleSheet.create({ chipLine: { alignItems: "flex-start" } });
