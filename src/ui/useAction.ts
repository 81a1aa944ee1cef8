import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../common/logger";
import { showToast } from "./toastStore";
import { useServices } from "./useServices";

/** Resolves to false if `action` threw or rejected. */
export type RunAction = (action: () => unknown, failureMessage?: string) => Promise<boolean>;

/** Runs a user's action. A failure is logged, and shown as a plain message without the exception's text. */
export function useAction(): RunAction {
  const { t } = useTranslation();
  const { logger } = useServices().platform;
  return useCallback(
    async (action, failureMessage = t("common.actionFailed")) => {
      try {
        await action();
        return true;
      } catch (error) {
        logger.warn(`Action failed: ${getErrorMessage(error)}`);
        showToast({ message: failureMessage, tone: "danger" });
        return false;
      }
    },
    [logger, t],
  );
}
