import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { MAX_STAGED_ATTACHMENTS } from "../../common/limits";
import type { PickedMedia } from "../../platform/chatMedia";
import type { SourceFile } from "../../transfers/transferTypes";
import { useFilePicker } from "../../transfers/ui/useFilePicker";
import { IconButton } from "../../ui/IconButton";
import { MenuSheet } from "../../ui/MenuSheet";
import { openSession } from "../../ui/navigation";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { RefusedMedia } from "../chatTypes";
import { RefusedMediaSheet } from "./RefusedMediaSheet";
import { useChatContext } from "./useChatContext";

interface AttachButtonProps {
  stagedCount: number;
  isPreparing: boolean;
  onPreparingChange(isPreparing: boolean): void;
  onPermissionDenied(permission: "camera" | "microphone"): void;
}

export function AttachButton({
  stagedCount,
  isPreparing,
  onPreparingChange,
  onPermissionDenied,
}: AttachButtonProps): ReactNode {
  const { t } = useTranslation();
  const { chat, transfers, platform } = useServices();
  const { peer, playback, isCallActive } = useChatContext();
  const { picker } = platform.chatMedia;
  const runAction = useAction();
  const { pickFiles } = useFilePicker();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [refusals, setRefusals] = useState<readonly RefusedMedia[]>([]);

  async function stageMedia(pickMedia: () => Promise<PickedMedia[]>): Promise<void> {
    if (stagedCount >= MAX_STAGED_ATTACHMENTS) {
      return showToast({ message: t("chat.attach.limit", { limit: MAX_STAGED_ATTACHMENTS }) });
    }
    playback.stop();
    onPreparingChange(true);
    await runAction(
      async () => setRefusals(await chat.stageMedia(peer.id, await pickMedia())),
      t("chat.attach.failed"),
    );
    onPreparingChange(false);
  }

  async function captureMedia(kind: PickedMedia["kind"]): Promise<PickedMedia[]> {
    for (const permission of kind === "video" ? (["camera", "microphone"] as const) : (["camera"] as const)) {
      if ((await platform.permissions.request(permission)) === "granted") continue;
      onPermissionDenied(permission);
      return [];
    }
    return picker.captureWithCamera(kind);
  }

  function sendAsFiles(files: readonly SourceFile[]): void {
    transfers.send([peer.id], files);
    openSession(peer.id, "files");
  }

  const recordVideoItem = {
    label: t("chat.attach.recordVideo"),
    icon: VideoCameraIcon,
    onPress: () => void stageMedia(() => captureMedia("video")),
  };
  const items = [
    {
      label: t("chat.attach.library"),
      icon: ImagesIcon,
      onPress: () => void stageMedia(() => picker.pickFromLibrary(MAX_STAGED_ATTACHMENTS - stagedCount)),
    },
    {
      label: t("chat.attach.takePhoto"),
      icon: CameraIcon,
      onPress: () => void stageMedia(() => captureMedia("photo")),
    },
    ...(isCallActive ? [] : [recordVideoItem]),
    {
      label: t("chat.attach.files"),
      hint: t("chat.attach.filesHint"),
      icon: FileIcon,
      onPress: () => void pickFiles("documents", sendAsFiles),
    },
  ];

  return (
    <>
      <IconButton
        icon={PlusIcon}
        label={t("chat.composer.attach")}
        diameter={36}
        isDisabled={isPreparing}
        onPress={() => {
          Keyboard.dismiss();
          setIsMenuOpen(true);
        }}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t("chat.composer.attach")}
        items={items}
        onClose={() => setIsMenuOpen(false)}
      />
      <RefusedMediaSheet refusals={refusals} onSendAsFiles={sendAsFiles} onClose={() => setRefusals([])} />
    </>
  );
}
