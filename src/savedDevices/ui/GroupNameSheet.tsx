import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_GROUP_NAME_LENGTH } from "../../common/limits";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { TextField } from "../../ui/TextField";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { DeviceGroup, GroupNameError } from "../libraryService";
import { FormSheet } from "./FormSheet";

interface GroupNameFormProps {
  /** The group to rename. Without it, the form creates one. */
  group?: DeviceGroup;
  onCreated?(group: DeviceGroup): void;
  onClose(): void;
}

export function GroupNameSheet({
  isOpen,
  ...formProps
}: GroupNameFormProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSheet
      isOpen={isOpen}
      title={t(formProps.group ? "library.group.renameTitle" : "library.newGroup")}
      onClose={formProps.onClose}
      renderForm={(onEdit) => <GroupNameForm {...formProps} onEdit={onEdit} />}
    />
  );
}

function GroupNameForm({
  group,
  onCreated,
  onClose,
  onEdit,
}: GroupNameFormProps & { onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const { library } = useServices();
  const runAction = useAction();
  const [name, setName] = useState(group?.name ?? "");
  const [nameError, setNameError] = useState<GroupNameError | null>(null);

  function storeName(): void {
    if (group) return library.renameGroup(group.id, name);
    const createdGroup = library.createGroup(name);
    onCreated?.(createdGroup);
  }

  async function submitName(): Promise<void> {
    const error = library.validateGroupName(name, group?.id);
    setNameError(error);
    if (!error && (await runAction(storeName))) onClose();
  }

  return (
    <>
      <TextField
        label={t("library.group.name")}
        placeholder={t("library.group.placeholder")}
        error={nameError && t(`library.group.errors.${nameError}`, { maxLength: MAX_GROUP_NAME_LENGTH })}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        onChangeText={(text) => {
          setName(text);
          setNameError(null);
          onEdit();
        }}
        onSubmitEditing={() => void submitName()}
      />
      <ButtonStack>
        <Button label={t(group ? "common.save" : "library.group.create")} onPress={() => void submitName()} />
        <Button label={t("common.cancel")} variant="neutral" onPress={onClose} />
      </ButtonStack>
    </>
  );
}
