import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TrustChip } from "../../sessions/ui/TrustChip";
import { Avatar } from "../../ui/Avatar";
import { IconDisc } from "../../ui/IconDisc";
import { ListRow } from "../../ui/ListRow";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import type { ShareTarget } from "../shareTargets";

export function ShareTargetRow({ target }: { target: ShareTarget }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { fingerprint, displayName, section, trustStatus } = target;
  const isRecipient = useStoreSelector(sharing.recipientFingerprint, (chosen) => chosen === fingerprint);
  const isTrusted = trustStatus === "trusted";
  return (
    <ListRow
      leading={<Avatar fingerprint={fingerprint} status={section === "saved" ? "offline" : section} />}
      title={displayName}
      subtitle={
        isTrusted || isRecipient ? (
          t(`sharing.hints.${isRecipient ? "waiting" : section}`)
        ) : (
          <View style={styles.chipLine}>
            <TrustChip status={trustStatus} />
          </View>
        )
      }
      trailing={<IconDisc icon={PaperPlaneTiltIcon} diameter={36} />}
      accessibilityLabel={t("sharing.sendTo", {
        name: displayName,
        trust: t(`sessions.trust.${trustStatus}`),
      })}
      onPress={() => void sharing.sendTo(target)}
    />
  );
}

const styles = StyleSheet.create({ chipLine: { alignItems: "flex-start" } });
