import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { MenuSheet, type MenuItem } from "../../ui/MenuSheet";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import type { DeviceGroup } from "../libraryService";
import { GroupNameSheet } from "./GroupNameSheet";

/** The menu of `group`, closed while it is null, and the sheets that its items open. */
export function GroupMenu({ group, onClose }: { group: DeviceGroup | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { library } = useServices();
  const runAction = useAction();
  const groups = useStore(library.groups);
  const [renamedGroup, setRenamedGroup] = useState<DeviceGroup>();
  const [deletedGroup, setDeletedGroup] = useState<DeviceGroup>();

  function listItems(selectedGroup: DeviceGroup): MenuItem[] {
    const index = groups.findIndex(({ id }) => id === selectedGroup.id);
    const moveTo = (targetIndex: number): void =>
      void runAction(() => library.moveGroup(selectedGroup.id, targetIndex));
    return [
      {
        label: t("library.group.rename"),
        icon: PencilSimpleIcon,
        onPress: () => setRenamedGroup(selectedGroup),
      },
      index > 0 && { label: t("library.group.moveUp"), icon: ArrowUpIcon, onPress: () => moveTo(index - 1) },
      index < groups.length - 1 && {
        label: t("library.group.moveDown"),
        icon: ArrowDownIcon,
        onPress: () => moveTo(index + 1),
      },
      {
        label: t("library.group.delete"),
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => setDeletedGroup(selectedGroup),
      },
    ].filter((item) => item !== false);
  }

  return (
    <>
      <MenuSheet
        isOpen={group !== null}
        title={group?.name}
        items={group ? listItems(group) : []}
        onClose={onClose}
      />
      <GroupNameSheet
        isOpen={renamedGroup !== undefined}
        group={renamedGroup}
        onClose={() => setRenamedGroup(undefined)}
      />
      <ConfirmSheet
        isOpen={deletedGroup !== undefined}
        title={t("library.group.deleteTitle", { name: deletedGroup?.name ?? "" })}
        message={t("library.group.deleteMessage")}
        confirmLabel={t("common.delete")}
        isDestructive
        onConfirm={() => deletedGroup && void runAction(() => library.deleteGroup(deletedGroup.id))}
        onClose={() => setDeletedGroup(undefined)}
      />
    </>
  );
}
