import { router } from "expo-router";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatBytes, formatNumber } from "../i18n/format";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { SettingsGroup } from "../ui/SettingsGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { showToast } from "../ui/toastStore";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const { chat, peers, transfers } = useServices();
  const runAction = useAction();
  const blockedCount = useStore(peers.blockedDevices).length;
  const { totalBytes } = useStore(transfers.storageUsage);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearHistory(): Promise<void> {
    if (await runAction(chat.clearAllHistory))
      showToast({ message: t("settings.clearHistory.done"), tone: "success" });
  }

  return (
    <>
      <SettingsGroup title={t("settings.privacy")}>
        <SettingsRow
          icon={TrayArrowDownIcon}
          label={t("settings.receivedFiles")}
          value={totalBytes > 0 ? formatBytes(totalBytes) : undefined}
          onPress={() => router.navigate("/received")}
        />
        <SettingsRow
          icon={ProhibitIcon}
          label={t("settings.blocked.title")}
          value={blockedCount > 0 ? formatNumber(blockedCount) : undefined}
          onPress={() => router.navigate("/blocked")}
        />
        <SettingsRow
          icon={TrashIcon}
          label={t("settings.clearHistory.label")}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("settings.clearHistory.title")}
        message={t("settings.clearHistory.message")}
        confirmLabel={t("settings.clearHistory.confirm")}
        isDestructive
        onConfirm={() => void clearHistory()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
