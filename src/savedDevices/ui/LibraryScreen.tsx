import { FlashList } from "@shopify/flash-list";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Peer } from "../../peers/peer";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { FindDevicesButton } from "../../ui/FindDevicesButton";
import { PetGroupIllustration } from "../../ui/petArt/PetGroupIllustration";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { useTabBarLayout } from "../../ui/useTabBarLayout";
import { listLibrarySections, type LibrarySection } from "../librarySections";
import type { DeviceGroup } from "../libraryService";
import { DeleteDeviceSheet } from "./DeleteDeviceSheet";
import { EditDeviceSheet } from "./EditDeviceSheet";
import { GroupHeader } from "./GroupHeader";
import { GroupMenu } from "./GroupMenu";
import { GroupNameSheet } from "./GroupNameSheet";
import { SavedDeviceRow } from "./SavedDeviceRow";

type LibraryItem =
  { type: "header"; key: string; section: LibrarySection } | { type: "device"; key: string; peer: Peer };

function listItems(section: LibrarySection): LibraryItem[] {
  return [
    { type: "header", key: `group/${section.group?.id ?? ""}`, section },
    ...section.devices.map((peer) => ({ type: "device", key: peer.id, peer }) as const),
  ];
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { library, peers } = useServices();
  const sections = listLibrarySections(useStore(library.groups), useStore(peers.all));
  const contentInset = { paddingBottom: useTabBarLayout().reservedHeight };
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const [menuGroup, setMenuGroup] = useState<DeviceGroup | null>(null);
  const [editedPeerId, setEditedPeerId] = useState<string | null>(null);
  const [deletedPeer, setDeletedPeer] = useState<Peer | null>(null);
  const [swipedPeerId, setSwipedPeerId] = useState<string | null>(null);
  const isSheetOpen = isCreatingGroup || menuGroup !== null || editedPeerId !== null || deletedPeer !== null;
  if (isSheetOpen && swipedPeerId !== null) setSwipedPeerId(null);

  const emptyState = (
    <EmptyState
      illustration={<PetGroupIllustration width={200} />}
      title={t("library.empty.title")}
      message={t("library.empty.message")}
    >
      <FindDevicesButton />
    </EmptyState>
  );
  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.library")}
        action={
          <Button
            label={t("library.newGroup")}
            icon={PlusIcon}
            size="medium"
            onPress={() => setIsCreatingGroup(true)}
          />
        }
      />
      {sections.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, contentInset]}>{emptyState}</ScrollView>
      ) : (
        <FlashList
          data={sections.flatMap(listItems)}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={({ item }) =>
            item.type === "header" ? (
              <GroupHeader section={item.section} onShowMenu={setMenuGroup} />
            ) : (
              <SavedDeviceRow
                peer={item.peer}
                isSwiped={item.peer.id === swipedPeerId}
                onSwipeStart={() => setSwipedPeerId(item.peer.id)}
                onSwipeClose={() => setSwipedPeerId((peerId) => (peerId === item.peer.id ? null : peerId))}
                onEdit={() => setEditedPeerId(item.peer.id)}
                onDelete={() => setDeletedPeer(item.peer)}
              />
            )
          }
          onScrollBeginDrag={() => setSwipedPeerId(null)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentInset}
          ListFooterComponent={sections.every(({ devices }) => devices.length === 0) ? emptyState : null}
        />
      )}
      <GroupNameSheet isOpen={isCreatingGroup} onClose={() => setIsCreatingGroup(false)} />
      <GroupMenu group={menuGroup} onClose={() => setMenuGroup(null)} />
      <EditDeviceSheet peerId={editedPeerId} onClose={() => setEditedPeerId(null)} />
      <DeleteDeviceSheet peer={deletedPeer} onClose={() => setDeletedPeer(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
