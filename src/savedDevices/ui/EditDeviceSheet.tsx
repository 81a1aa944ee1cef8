import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_DISPLAY_NAME_LENGTH } from "../../common/limits";
import type { Peer } from "../../peers/peer";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { SettingsGroup } from "../../ui/SettingsGroup";
import { SettingsRow } from "../../ui/SettingsRow";
import { TextField } from "../../ui/TextField";
import { useAction } from "../../ui/useAction";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { isNicknameTooLong } from "../libraryService";
import { DeleteDeviceSheet } from "./DeleteDeviceSheet";
import { FormSheet } from "./FormSheet";
import { GroupNameSheet } from "./GroupNameSheet";

/** Edits a saved device's nickname and group, or saves an unsaved peer. Closed while `peerId` is null. */
export function EditDeviceSheet({ peerId, onClose }: { peerId: string | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const peer = usePeer(peerId ?? "");
  const [deletedPeer, setDeletedPeer] = useState<Peer | null>(null);

  function askToDelete(): void {
    onClose();
    setDeletedPeer(peer ?? null);
  }

  return (
    <>
      <FormSheet
        isOpen={peer !== undefined}
        title={t(peer?.savedDevice ? "library.device.editTitle" : "library.device.saveTitle")}
        onClose={onClose}
        renderForm={(onEdit) =>
          peer && (
            <DeviceForm key={peer.id} peer={peer} onEdit={onEdit} onDelete={askToDelete} onClose={onClose} />
          )
        }
      />
      <DeleteDeviceSheet peer={deletedPeer} onClose={() => setDeletedPeer(null)} />
    </>
  );
}

interface DeviceFormProps {
  peer: Peer;
  onEdit(): void;
  onDelete(): void;
  onClose(): void;
}

function DeviceForm({ peer, onEdit, onDelete, onClose }: DeviceFormProps): ReactNode {
  const { t } = useTranslation();
  const { library } = useServices();
  const runAction = useAction();
  const groups = useStore(library.groups);
  const [nickname, setNickname] = useState(peer.savedDevice?.nickname ?? "");
  const [groupId, setGroupId] = useState(
    groups.find(({ id }) => id === peer.savedDevice?.groupId)?.id ?? null,
  );
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const isTooLong = isNicknameTooLong(nickname);

  function selectGroup(selectedGroupId: string | null): void {
    setGroupId(selectedGroupId);
    onEdit();
  }

  async function submitChanges(): Promise<void> {
    if (!isTooLong && (await runAction(() => library.editDevice(peer.id, { nickname, groupId })))) onClose();
  }

  return (
    <>
      <TextField
        label={t("library.device.nickname")}
        placeholder={peer.name}
        help={t("library.device.nicknameHelp")}
        error={isTooLong ? t("library.device.nicknameTooLong", { maxLength: MAX_DISPLAY_NAME_LENGTH }) : null}
        autoCorrect={false}
        returnKeyType="done"
        value={nickname}
        onChangeText={(text) => {
          setNickname(text);
          onEdit();
        }}
      />
      <SettingsGroup title={t("library.device.group")}>
        {groups.map(({ id, name }) => (
          <SettingsRow
            key={id}
            icon={FolderSimpleIcon}
            label={name}
            isSelected={id === groupId}
            onPress={() => selectGroup(id)}
          />
        ))}
        <SettingsRow
          icon={TrayIcon}
          label={t("library.ungrouped")}
          isSelected={groupId === null}
          onPress={() => selectGroup(null)}
        />
        <SettingsRow icon={PlusIcon} label={t("library.newGroup")} onPress={() => setIsCreatingGroup(true)} />
      </SettingsGroup>
      {peer.savedDevice && (
        <SettingsGroup>
          <SettingsRow icon={TrashIcon} label={t("library.device.delete")} isDestructive onPress={onDelete} />
        </SettingsGroup>
      )}
      <ButtonStack>
        <Button label={t("common.save")} isDisabled={isTooLong} onPress={() => void submitChanges()} />
        <Button label={t("common.cancel")} variant="neutral" onPress={onClose} />
      </ButtonStack>
      <GroupNameSheet
        isOpen={isCreatingGroup}
        onCreated={({ id }) => selectGroup(id)}
        onClose={() => setIsCreatingGroup(false)}
      />
    </>
  );
}
