import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BackgroundInvitationsSettings } from "../background/ui/BackgroundInvitationsSettings";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/TabHeader";
import { Text } from "../ui/Text";
import { SPACING } from "../ui/theme";
import { useServices } from "../ui/useServices";
import { useTabBarLayout } from "../ui/useTabBarLayout";
import { AppearanceSettings } from "./AppearanceSettings";
import { DeviceSettings } from "./DeviceSettings";
import { PermissionSettings } from "./PermissionSettings";
import { PrivacySettings } from "./PrivacySettings";
import { ProfileCard } from "./ProfileCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform.systemInfo;
  const { reservedHeight } = useTabBarLayout();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.settings")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: reservedHeight }]}>
        <ProfileCard />
        <DeviceSettings />
        <BackgroundInvitationsSettings />
        <AppearanceSettings />
        <PrivacySettings />
        <PermissionSettings />
        <View>
          <Text variant="label" color="muted" isCentered>
            {t("settings.version", { version: appVersion })}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {t("settings.tagline")}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg } });
