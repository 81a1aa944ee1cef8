import type { Icon } from "phosphor-react-native";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { formatDay } from "../../i18n/format";
import type { Peer } from "../../peers/peer";
import { useConnect } from "../../sessions/ui/useConnect";
import { Avatar } from "../../ui/Avatar";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { SPACING, type Tone } from "../../ui/theme";
import { useNow } from "../../ui/useNow";
import { useIsConnected } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { createThemedStyles, useTheme } from "../../ui/useTheme";

const CLOCK_INTERVAL_MS = 60_000;

export interface SavedDeviceRowProps {
  peer: Peer;
  /** True from the start of a swipe until the actions close. Setting it to false closes them. */
  isSwiped: boolean;
  onSwipeStart(): void;
  onSwipeClose(): void;
  onEdit(): void;
  onDelete(): void;
}

function usePresence(peerId: string): "connected" | "nearby" | "offline" {
  const isConnected = useIsConnected(peerId);
  const isNearby = useStoreSelector(useServices().discovery.devices, (devices) =>
    devices.some((device) => device.peerId === peerId),
  );
  if (isConnected) return "connected";
  return isNearby ? "nearby" : "offline";
}

export function SavedDeviceRow({
  peer,
  isSwiped,
  onSwipeStart,
  onSwipeClose,
  onEdit,
  onDelete,
}: SavedDeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const connect = useConnect();
  const presence = usePresence(peer.id);
  const now = useNow(CLOCK_INTERVAL_MS);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const name = peer.displayName;
  const state =
    presence === "offline"
      ? t("library.device.lastConnected", { day: formatDay(peer.lastSeenAt, now) })
      : t(`library.device.${presence}`);

  // FlashList reuses a row for another device, which must not inherit its open actions.
  useEffect(() => swipeableRef.current?.reset(), [peer.id]);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (isSwiped) return () => swipeable?.close();
  }, [isSwiped]);

  /** The release that ends a swipe, and the tap that closes the actions, are not presses of the row. */
  function runRowAction(action: () => void): void {
    if (!isSwiped) action();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onSwipeClose}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        // A screen reader uses the row's accessibility actions instead.
        <View aria-hidden style={styles.actions}>
          <SwipeAction icon={PencilSimpleIcon} label={t("library.edit")} tone="accent" onPress={onEdit} />
          <SwipeAction icon={TrashIcon} label={t("common.delete")} tone="danger" onPress={onDelete} />
        </View>
      )}
    >
      <ListRow
        leading={<Avatar fingerprint={peer.fingerprint} status={presence} />}
        title={name}
        subtitle={
          <Text variant="secondary" color={presence === "connected" ? "success" : "muted"} numberOfLines={2}>
            {state}
          </Text>
        }
        action={
          <IconButton
            icon={PencilSimpleIcon}
            label={t("library.device.edit", { name })}
            variant="ghost"
            weight="regular"
            onPress={() => runRowAction(onEdit)}
          />
        }
        accessibilityLabel={t("library.device.label", { name, state })}
        accessibilityActions={[
          { name: "edit", label: t("library.edit") },
          { name: "delete", label: t("common.delete") },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === "edit") onEdit();
          if (actionName === "delete") onDelete();
        }}
        onPress={() => runRowAction(() => void connect({ kind: "peer", peerId: peer.id }))}
      />
    </Swipeable>
  );
}

interface SwipeActionProps {
  icon: Icon;
  label: string;
  tone: Tone;
  onPress(): void;
}

function SwipeAction({ icon: ActionIcon, label, tone, onPress }: SwipeActionProps): ReactNode {
  const styles = useStyles();
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <ScalePressable
      aria-label={label}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.action, { backgroundColor: solid }]}
    >
      <ActionIcon size={20} weight="bold" color={onSolid} />
      <Text variant="chip" maxFontSizeMultiplier={1.5} style={{ color: onSolid }}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  actions: { flexDirection: "row" },
  action: { minWidth: 76, alignItems: "center", paddingHorizontal: SPACING.sm },
}));
