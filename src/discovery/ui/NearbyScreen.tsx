import { FlashList } from "@shopify/flash-list";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { NoNetworkBanner } from "../../sessions/ui/NoNetworkBanner";
import { useConnect } from "../../sessions/ui/useConnect";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { TabHeader } from "../../ui/TabHeader";
import { SPACING } from "../../ui/theme";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { useTabBarLayout } from "../../ui/useTabBarLayout";
import { ConnectByIpSheet } from "./ConnectByIpSheet";
import { ConnectCodeSheet } from "./ConnectCodeSheet";
import { DiscoveryHelpSheet } from "./DiscoveryHelpSheet";
import { NearbyDeviceRow } from "./NearbyDeviceRow";
import { NearbyEmptyState } from "./NearbyEmptyState";
import { OwnDeviceCard } from "./OwnDeviceCard";
import { SortMenu } from "./SortMenu";
import { useOnRequestArrival } from "./useOnRequestArrival";

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useServices();
  const connect = useConnect();
  const devices = useStore(discovery.devices);
  const contentInset = { paddingBottom: useTabBarLayout().reservedHeight };
  const [openSheet, setOpenSheet] = useState<"address" | "code" | "help" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useOnRequestArrival(openSheet !== null, closeSheet);

  const summary = (
    <>
      <NoNetworkBanner />
      <OwnDeviceCard onShowCode={() => setOpenSheet("code")} />
    </>
  );
  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.nearby")}
        action={
          <Button
            label={t("discovery.connectByIp")}
            icon={PlusIcon}
            size="medium"
            onPress={() => setOpenSheet("address")}
          />
        }
      />
      {devices.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, contentInset]}>
          {summary}
          <NearbyEmptyState onShowHelp={() => setOpenSheet("help")} />
        </ScrollView>
      ) : (
        <FlashList
          data={devices}
          keyExtractor={(device) => device.fingerprint}
          renderItem={({ item }) => <NearbyDeviceRow device={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentInset}
          refreshing={false}
          onRefresh={() => void discovery.refresh()}
          ListHeaderComponent={
            <>
              {summary}
              <SectionLabel
                label={t("discovery.deviceCount", { count: devices.length })}
                trailing={<SortMenu />}
              />
            </>
          }
          ListFooterComponent={
            <Button
              label={t("discovery.help.title")}
              variant="ghost"
              size="medium"
              onPress={() => setOpenSheet("help")}
              style={styles.helpButton}
            />
          }
        />
      )}
      <ConnectByIpSheet isOpen={openSheet === "address"} onClose={closeSheet} onConnect={connect} />
      <ConnectCodeSheet isOpen={openSheet === "code"} onClose={closeSheet} />
      <DiscoveryHelpSheet
        isOpen={openSheet === "help"}
        onClose={closeSheet}
        onShowCode={() => setOpenSheet("code")}
        onConnectByIp={() => setOpenSheet("address")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  helpButton: { alignSelf: "center", marginTop: SPACING.md },
});
