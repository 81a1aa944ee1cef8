import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pulse } from "../../sessions/ui/Pulse";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconDisc } from "../../ui/IconDisc";
import { PetPortrait } from "../../ui/petArt/PetPortrait";
import { SPACING } from "../../ui/theme";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

/** Says why the list is empty, and offers the next step. */
export function NearbyEmptyState({ onShowHelp }: { onShowHelp(): void }): ReactNode {
  const { t } = useTranslation();
  const { discovery, identity, platform } = useServices();
  const runAction = useAction();
  const status = useStore(discovery.status);
  const isPermissionUndetermined = useStore(discovery.permissionStatus) === "undetermined";
  const helpButton = (
    <Button label={t("discovery.help.title")} variant="ghost" size="medium" onPress={onShowHelp} />
  );

  function renderAction(label: string, action: () => Promise<void>): ReactNode {
    return <Button label={label} variant="neutral" size="medium" onPress={() => void runAction(action)} />;
  }

  async function requestPermission(): Promise<void> {
    await platform.permissions.request("localNetwork");
    await discovery.refresh();
  }

  if (status === "noNetwork") {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        tone="neutral"
        title={t("discovery.noNetwork.title")}
        message={t("discovery.noNetwork.message")}
      >
        {helpButton}
      </EmptyState>
    );
  }
  if (status === "off") {
    return (
      <EmptyState
        icon={EyeSlashIcon}
        tone="neutral"
        title={t("discovery.off.title")}
        message={t("discovery.off.message")}
      >
        {renderAction(t("discovery.off.turnOn"), () => discovery.isEnabled.set(true))}
      </EmptyState>
    );
  }
  if (status === "permissionDenied" || isPermissionUndetermined) {
    return (
      <EmptyState
        icon={LockKeyIcon}
        tone="warning"
        title={t("discovery.permission.title")}
        message={t("discovery.permission.message")}
      >
        {isPermissionUndetermined
          ? renderAction(t("discovery.permission.allow"), requestPermission)
          : renderAction(t("common.openSystemSettings"), () => platform.permissions.openSystemSettings())}
      </EmptyState>
    );
  }
  if (status === "browsing") {
    return (
      <EmptyState
        illustration={
          <PetPortrait species="cat" mood="sleepy" lifeStage="adult" seed={identity.fingerprint} size={96} />
        }
        title={t("discovery.empty.title")}
        message={t("discovery.empty.message")}
      >
        <View style={styles.actions}>
          {renderAction(t("discovery.empty.searchAgain"), discovery.refresh)}
          {helpButton}
        </View>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={
        <Pulse diameter={176}>
          <IconDisc icon={BroadcastIcon} diameter={72} />
        </Pulse>
      }
      title={t("discovery.searching.title")}
      message={t("discovery.searching.message")}
    />
  );
}

const styles = StyleSheet.create({ actions: { alignItems: "center", gap: SPACING.xs } });
