import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";

const SAVE_DELAY_MS = 500;

/** The composer's text. It is stored after a pause in typing, in the background, and on leaving. */
export function useDraftText(peerId: string): [string, (text: string) => void] {
  const { t } = useTranslation();
  const { chat, platform } = useServices();
  const runAction = useAction();
  const [text, setText] = useState(() => chat.drafts.get().get(peerId)?.text ?? "");
  const saveText = useEffectEvent(
    () => void runAction(() => chat.saveDraftText(peerId, text), t("chat.composer.draftFailed")),
  );

  useEffect(() => {
    const timer = setTimeout(() => saveText(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    const unsubscribe = platform.appState.subscribe(() => saveText());
    return () => {
      unsubscribe();
      saveText();
    };
  }, [platform]);

  return [text, setText];
}
