import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { MenuSheet, type MenuItem } from "../../ui/MenuSheet";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { Message } from "../chatTypes";
import { describeMessage } from "../describeMessage";
import { splitLinks } from "../links";
import { hasAttachment, isAttachmentStored } from "../message";
import { useOpenLink } from "./LinkedText";
import { useChatContext } from "./useChatContext";

const MAX_LINK_ITEMS = 5;
const MAX_EXCERPT_LENGTH = 60;

function truncateText(text: string): string {
  const excerpt = [...splitGraphemes(text)].slice(0, MAX_EXCERPT_LENGTH).join("");
  return excerpt === text ? text : `${excerpt}…`;
}

export function MessageMenu({ message, onClose }: { message: Message | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { chat, platform } = useServices();
  const { conversation, playback } = useChatContext();
  const runAction = useAction();
  const openLink = useOpenLink();

  async function shareMessage({ key, content }: Message): Promise<void> {
    if (content.kind === "text") await platform.chatMedia.shareText(content.text);
    if (hasAttachment(content))
      await platform.fileActions.share(await conversation.decryptAttachment(key, content));
  }

  function deleteMessage({ key }: Message): void {
    if (playback.state.get()?.messageKey === key) playback.stop();
    chat.deleteMessage(key);
  }

  /** A screen reader announces a bubble as a whole, so the menu is its way to the links. */
  function listLinkItems(text: string): MenuItem[] {
    const urls = new Set(splitLinks(text).flatMap(({ url }) => url ?? []));
    return [...urls].slice(0, MAX_LINK_ITEMS).map((url) => ({
      label: t("chat.list.openLink", { url: truncateText(url) }),
      icon: LinkIcon,
      onPress: () => openLink(url),
    }));
  }

  function listItems(selectedMessage: Message): MenuItem[] {
    const { content } = selectedMessage;
    const items = content.kind === "text" ? listLinkItems(content.text) : [];
    if (content.kind !== "unreadable" && isAttachmentStored(selectedMessage)) {
      items.push({
        label: t("common.share"),
        icon: ExportIcon,
        onPress: () => void runAction(() => shareMessage(selectedMessage)),
      });
    }
    items.push({
      label: t("common.delete"),
      hint: t("chat.list.deleteHint"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => void runAction(() => deleteMessage(selectedMessage)),
    });
    return items;
  }

  return (
    <MenuSheet
      isOpen={message !== null}
      title={message ? truncateText(describeMessage(message)) : undefined}
      items={message ? listItems(message) : []}
      onClose={onClose}
    />
  );
}
