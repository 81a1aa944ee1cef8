import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { FingerprintIcon } from "phosphor-react-native/src/icons/Fingerprint";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConnectCodeSheet } from "../discovery/ui/ConnectCodeSheet";
import { splitFingerprint } from "../protocol/fingerprint";
import { formatEndpoint } from "../sessions/formatEndpoint";
import { SettingsGroup } from "../ui/SettingsGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

export function DeviceSettings(): ReactNode {
  const { t } = useTranslation();
  const { discovery, identity } = useServices();
  const runAction = useAction();
  const isDiscoveryEnabled = useStore(discovery.isEnabled);
  const endpoint = useStore(discovery.ownEndpoint);
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const groups = splitFingerprint(identity.fingerprint);
  return (
    <>
      <SettingsGroup title={t("settings.thisPhone")}>
        <SettingsRow
          icon={BroadcastIcon}
          label={t("settings.discovery.label")}
          hint={t(isDiscoveryEnabled ? "settings.discovery.on" : "settings.discovery.off")}
          isOn={isDiscoveryEnabled}
          onPress={() => void runAction(() => discovery.isEnabled.set(!isDiscoveryEnabled))}
        />
        <SettingsRow
          icon={WifiHighIcon}
          label={t("settings.address.label")}
          hint={endpoint ? formatEndpoint(endpoint) : t("settings.address.none")}
          isHintMono={endpoint !== null}
        />
        <SettingsRow
          icon={FingerprintIcon}
          label={t("settings.fingerprint")}
          hint={`${groups.slice(0, 4).join(" ")}\n${groups.slice(4).join(" ")}`}
          isHintMono
        />
        {endpoint && (
          <SettingsRow icon={QrCodeIcon} label={t("settings.myCode")} onPress={() => setIsCodeOpen(true)} />
        )}
      </SettingsGroup>
      <ConnectCodeSheet isOpen={isCodeOpen} onClose={() => setIsCodeOpen(false)} />
    </>
  );
}
