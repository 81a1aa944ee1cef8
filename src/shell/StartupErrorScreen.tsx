import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StartupFailure } from "../storage/startupError";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { FullPage } from "../ui/FullPage";
import { IconDisc } from "../ui/IconDisc";
import { ModalHost } from "../ui/ModalHost";
import { Text } from "../ui/Text";
import type { Startup } from "./startup";

export function StartupErrorScreen({
  startup,
  failure,
}: {
  startup: Startup;
  failure: StartupFailure;
}): ReactNode {
  const { t } = useTranslation();
  const [retryStatus, setRetryStatus] = useState<"idle" | "running" | "failed">("idle");
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const canErase = retryStatus === "failed" && failure !== "databaseTooNew";

  // A successful start unmounts this screen, so reaching the last line means that it failed again.
  async function runRetry(retry: () => Promise<void>): Promise<void> {
    setRetryStatus("running");
    await retry();
    setRetryStatus("failed");
  }

  return (
    <ModalHost>
      <FullPage
        illustration={<IconDisc icon={LockKeyIcon} tone="warning" diameter={96} />}
        title={t(`settings.startup.${failure}.title`)}
        message={t(`settings.startup.${failure}.message`)}
        buttons={
          <>
            <Button
              label={t("common.retry")}
              isBusy={retryStatus === "running"}
              onPress={() => void runRetry(startup.retry)}
            />
            {canErase && (
              <Button
                label={t("settings.startup.erase.label")}
                variant="ghost"
                onPress={() => setIsConfirmingErase(true)}
              />
            )}
          </>
        }
      >
        {retryStatus === "failed" && (
          <Text variant="secondaryStrong" color="warning" role="alert" isCentered>
            {t("settings.startup.stillFailing")}
          </Text>
        )}
      </FullPage>
      <ConfirmSheet
        isOpen={isConfirmingErase}
        title={t("settings.startup.erase.title")}
        message={t("settings.startup.erase.message")}
        confirmLabel={t("settings.startup.erase.confirm")}
        isDestructive
        onConfirm={() => void runRetry(startup.eraseAndRetry)}
        onClose={() => setIsConfirmingErase(false)}
      />
    </ModalHost>
  );
}
