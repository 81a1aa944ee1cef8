import { useCallback } from "react";

import { getErrorCode } from "../common/logger";
import { i18n } from "../i18n/i18n";
import { showToast } from "./toastStore";
import { useServices } from "./useServices";

/** Resolves to false if `action` threw or rejected. */
export type RunAction = (action: () => unknown, failureMessage?: string) => Promise<boolean>;

/** Runs a user's action. A failure is logged, and shown as a plain message without the exception's text. */
export function useAction(): RunAction {
  const { logger } = useServices().platform;
  // Effects clean up through this function, so a change of language must not replace it.
  return useCallback(
    async (action, failureMessage = i18n.t("common.actionFailed")) => {
      try {
        await action();
        return true;
      } catch (error) {
        logger.warn(`Action failed: ${getErrorCode(error)}`);
        showToast({ message: failureMessage, tone: "danger" });
        return false;
      }
    },
    [logger],
  );
}
