import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Peer } from "../peers/peer";
import { PetSheet } from "../pets/ui/PetSheet";
import { Avatar } from "../ui/Avatar";
import { IconButton } from "../ui/IconButton";
import { PageHeader } from "../ui/PageHeader";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { FONT_STYLES, MIN_TOUCH_TARGET, SPACING } from "../ui/theme";
import { useIsConnected } from "../ui/usePeer";
import { useTheme } from "../ui/useTheme";
import { SessionMenu } from "./SessionMenu";

export function SessionHeader({ peer }: { peer: Peer }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isConnected = useIsConnected(peer.id);
  const [openSheet, setOpenSheet] = useState<"menu" | "pets" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <PageHeader>
      <ScalePressable
        aria-label={t("connections.session.openPets", { name: peer.displayName })}
        onPress={() => setOpenSheet("pets")}
        style={styles.avatarButton}
      >
        <Avatar fingerprint={peer.fingerprint} size={38} status={isConnected ? "connected" : "offline"} />
      </ScalePressable>
      <View style={styles.text}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {peer.displayName}
        </Text>
        <View style={styles.status}>
          {isConnected && <ShieldCheckIcon size={14} weight="fill" color={tones.success.text} />}
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {t(isConnected ? "connections.encrypted" : "connections.notConnected")}
          </Text>
        </View>
      </View>
      <IconButton
        icon={DotsThreeIcon}
        label={t("connections.session.more")}
        onPress={() => setOpenSheet("menu")}
      />
      <SessionMenu peer={peer} isOpen={openSheet === "menu"} onClose={closeSheet} />
      <PetSheet peerId={peer.id} isOpen={openSheet === "pets"} onClose={closeSheet} />
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  avatarButton: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: "center" },
  text: { flex: 1 },
  name: FONT_STYLES.bold,
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
