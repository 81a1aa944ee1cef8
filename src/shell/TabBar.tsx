import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { BookmarksSimpleIcon } from "phosphor-react-native/src/icons/BookmarksSimple";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Avatar } from "../ui/Avatar";
import { CountBadge } from "../ui/CountBadge";
import { ScalePressable } from "../ui/ScalePressable";
import { DURATIONS_MS, RADII } from "../ui/theme";
import { useServices } from "../ui/useServices";
import { useStoreSelector } from "../ui/useStore";
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN, useTabBarLayout } from "../ui/useTabBarLayout";
import { createThemedStyles, useTheme } from "../ui/useTheme";

export const TABS = [
  { route: "index", name: "nearby", icon: BroadcastIcon },
  { route: "connections", name: "connections", icon: ChatsCircleIcon },
  { route: "library", name: "library", icon: BookmarksSimpleIcon },
  { route: "settings", name: "settings", icon: null },
] as const;

const MAX_BAR_WIDTH = 420;
const CAPSULE_INSET = 6;

export interface TabBarProps {
  selectedRoute: string | undefined;
  onSelect(route: string): void;
}

export function TabBar({ selectedRoute, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { chat, identity } = useServices();
  const { bottomOffset } = useTabBarLayout();
  const unreadCount = useStoreSelector(chat.unreadCounts, (counts) =>
    [...counts.values()].reduce((total, count) => total + count, 0),
  );

  const barWidth = Math.min(useWindowDimensions().width - 2 * TAB_BAR_MARGIN, MAX_BAR_WIDTH);
  const tabWidth = barWidth / TABS.length;
  const selectedIndex = TABS.findIndex(({ route }) => route === selectedRoute);
  const capsuleStyle = useAnimatedStyle(() => ({
    width: tabWidth - 2 * CAPSULE_INSET,
    transform: [{ translateX: withTiming(selectedIndex * tabWidth, { duration: DURATIONS_MS.tab }) }],
  }));

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { width: barWidth, bottom: bottomOffset }]}>
      <BarBackground />
      <Animated.View style={[styles.capsule, capsuleStyle]} />
      {TABS.map(({ route, name, icon: TabIcon }) => {
        const isSelected = route === selectedRoute;
        const count = name === "connections" ? unreadCount : 0;
        const tab = t(`common.tabs.${name}`);
        return (
          <ScalePressable
            key={route}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t("common.tabs.withUnread", { tab, count }) : tab}
            onPress={() => onSelect(route)}
            style={styles.tab}
          >
            <View>
              {TabIcon ? (
                <TabIcon
                  size={24}
                  weight={isSelected ? "fill" : "regular"}
                  color={isSelected ? tones.accent.text : colors.text}
                />
              ) : (
                <Avatar fingerprint={identity.fingerprint} size={28} />
              )}
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

function BarBackground(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  if (isLiquidGlassAvailable())
    return <GlassView colorScheme={scheme} style={[StyleSheet.absoluteFill, styles.rounded]} />;
  return (
    <BlurView tint={scheme} intensity={40} style={[StyleSheet.absoluteFill, styles.rounded]}>
      <View style={[StyleSheet.absoluteFill, styles.rounded, styles.tint]} />
    </BlurView>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  bar: { position: "absolute", alignSelf: "center", height: TAB_BAR_HEIGHT, flexDirection: "row" },
  rounded: { borderRadius: TAB_BAR_HEIGHT / 2, overflow: "hidden" },
  tint: { borderWidth: 1, borderColor: colors.border, backgroundColor: `${colors.surface}e0` },
  capsule: {
    position: "absolute",
    top: CAPSULE_INSET,
    bottom: CAPSULE_INSET,
    left: CAPSULE_INSET,
    borderRadius: RADII.pill,
    backgroundColor: scheme === "dark" ? "#ffffff1a" : "#00000012",
  },
  tab: { flex: 1, alignItems: "center" },
  badge: { position: "absolute", top: -9, left: 14 },
}));
