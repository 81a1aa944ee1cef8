import { i18n } from "../i18n/i18n";
import type { Message } from "./chatTypes";

/** Returns one line in the user's language, for a list row or a notification. */
export function describeMessage({ content }: Pick<Message, "content">): string {
  return content.kind === "text" ? content.text.replace(/\s+/g, " ") : i18n.t(`chat.kinds.${content.kind}`);
}
