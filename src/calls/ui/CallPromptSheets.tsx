import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../ui/Button";
import { ButtonStack } from "../../ui/ButtonStack";
import { PermissionPromptSheet } from "../../ui/PermissionPromptSheet";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";

export function CallPromptSheets(): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();
  const runAction = useAction();
  const prompt = useStore(calls.prompt);

  function closeAndRun(action: () => Promise<void>): void {
    calls.dismissPrompt();
    void runAction(action);
  }

  return (
    <>
      <PermissionPromptSheet
        permission={prompt?.kind === "microphone" ? "microphone" : null}
        onClose={calls.dismissPrompt}
      />
      <Sheet
        isOpen={prompt?.kind === "callingAccount"}
        onClose={calls.dismissPrompt}
        title={t("calls.account.title")}
      >
        <Text color="muted">{t("calls.account.message")}</Text>
        {prompt?.kind === "callingAccount" && (
          <ButtonStack>
            <Button
              label={t("calls.account.setUp")}
              onPress={() => closeAndRun(calls.requestCallingAccount)}
            />
            <Button
              label={t("calls.account.callWithout")}
              variant="neutral"
              onPress={() => closeAndRun(() => calls.placeCall(prompt.peerId))}
            />
          </ButtonStack>
        )}
      </Sheet>
    </>
  );
}
