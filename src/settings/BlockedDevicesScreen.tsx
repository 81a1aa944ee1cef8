import { FlashList } from "@shopify/flash-list";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { BlockedDevice } from "../peers/peer";
import { splitFingerprint } from "../protocol/fingerprint";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ListRow } from "../ui/ListRow";
import { PageHeader } from "../ui/PageHeader";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { showToast } from "../ui/toastStore";
import { useAction } from "../ui/useAction";
import { useServices } from "../ui/useServices";
import { useStore } from "../ui/useStore";

export function BlockedDevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const blockedDevices = useStore(useServices().peers.blockedDevices);
  return (
    <Screen>
      <PageHeader title={t("settings.blocked.title")} />
      {blockedDevices.length === 0 ? (
        <EmptyState
          icon={ProhibitIcon}
          title={t("settings.blocked.emptyTitle")}
          message={t("settings.blocked.emptyMessage")}
        />
      ) : (
        <FlashList
          data={blockedDevices}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BlockedDeviceRow device={item} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </Screen>
  );
}

function BlockedDeviceRow({ device: { name, fingerprint } }: { device: BlockedDevice }): ReactNode {
  const { t } = useTranslation();
  const { peers } = useServices();
  const runAction = useAction();

  function unblockDevice(): void {
    peers.unblockDevice(fingerprint);
    showToast({ message: t("settings.blocked.unblocked", { name }), tone: "success" });
  }

  return (
    <ListRow
      leading={<Avatar fingerprint={fingerprint} />}
      title={name}
      subtitle={
        <Text variant="monoSmall" color="muted" numberOfLines={1}>
          {splitFingerprint(fingerprint).slice(0, 4).join(" ")}
        </Text>
      }
      action={
        <Button
          label={t("settings.blocked.unblock")}
          accessibilityLabel={t("settings.blocked.unblockDevice", { name })}
          variant="neutral"
          size="small"
          onPress={() => void runAction(unblockDevice)}
        />
      }
    />
  );
}
