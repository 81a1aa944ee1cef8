import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ATTACHMENT_BYTES } from "../../common/limits";
import { formatBytes } from "../../i18n/format";
import type { SourceFile } from "../../transfers/transferTypes";
import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { RefusedMedia } from "../chatTypes";

interface RefusedMediaSheetProps {
  /** The sheet is open while there are any. */
  refusals: readonly RefusedMedia[];
  onSendAsFiles(files: readonly SourceFile[]): void;
  onClose(): void;
}

/** Offers to send as files what chat cannot take, and otherwise deletes the picked copies. */
export function RefusedMediaSheet({ refusals, onSendAsFiles, onClose }: RefusedMediaSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices().platform;
  const runAction = useAction();
  const isTooLarge = refusals.some(({ reason }) => reason === "tooLarge");
  const size = formatBytes(refusals.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

  function discardMedia(): void {
    onClose();
    void runAction(() => refusals.forEach(({ media }) => fileSystem.delete(media.uri)));
  }

  function sendMedia(): void {
    onClose();
    const files = refusals.map(({ media: { uri, name, mimeType } }) => ({
      uri,
      name,
      mimeType,
      isTemporary: true,
    }));
    void runAction(() => onSendAsFiles(files));
  }

  return (
    <Sheet
      isOpen={refusals.length > 0}
      title={t(isTooLarge ? "chat.attach.tooLargeTitle" : "chat.attach.unsupportedTitle")}
      onClose={discardMedia}
    >
      <Text color="muted">
        {isTooLarge
          ? t("chat.attach.tooLargeMessage", { limit: formatBytes(MAX_ATTACHMENT_BYTES), size })
          : t("chat.attach.unsupportedMessage")}
      </Text>
      <ButtonStack>
        <Button label={t("chat.attach.sendAsFile", { count: refusals.length })} onPress={sendMedia} />
        <Button label={t("common.cancel")} variant="neutral" onPress={discardMedia} />
      </ButtonStack>
    </Sheet>
  );
}
