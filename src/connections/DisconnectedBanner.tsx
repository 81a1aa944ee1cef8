import { PlugsIcon } from "phosphor-react-native/src/icons/Plugs";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ReconnectButton } from "../background/ui/ReconnectButton";
import type { Peer } from "../peers/peer";
import { NoNetworkBanner } from "../sessions/ui/NoNetworkBanner";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { SPACING } from "../ui/theme";
import { useAction } from "../ui/useAction";
import { useHasLan } from "../ui/useHasLan";
import { useIsConnected } from "../ui/usePeer";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";

export function DisconnectedBanner({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const { peers } = useServices();
  const runAction = useAction();
  const isConnected = useIsConnected(peer.id);
  const hasLan = useHasLan();
  const isBlocked = useStoreSelector(peers.blockedDevices, () => peers.isBlocked(peer.fingerprint));

  if (isConnected) return null;
  if (isBlocked) {
    const unblock = (): void => void runAction(() => peers.unblockDevice(peer.fingerprint));
    return (
      <Banner
        style={styles.banner}
        tone="danger"
        icon={ProhibitIcon}
        title={t("connections.session.blocked")}
        actions={
          <Button label={t("settings.blocked.unblock")} variant="neutral" size="small" onPress={unblock} />
        }
      />
    );
  }
  if (!hasLan) return <NoNetworkBanner />;
  return (
    <Banner
      style={styles.banner}
      tone="neutral"
      icon={PlugsIcon}
      title={t("connections.notConnected")}
      actions={<ReconnectButton peerIds={[peer.id]} />}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
