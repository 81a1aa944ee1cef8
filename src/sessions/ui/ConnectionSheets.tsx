import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../ui/toastStore";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { AttemptSheet, type AttemptSheetProps } from "./AttemptSheet";
import { RequestSheet } from "./RequestSheet";

/** The sheets of incoming requests and outgoing attempts, over any screen. Requests come first. */
export function ConnectionSheets({
  renderWaitingAction,
}: Pick<AttemptSheetProps, "renderWaitingAction">): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const requests = useStore(sessions.requests);
  const attempts = useStore(sessions.attempts);

  // The event is unauthenticated, so it raises a toast and cannot block the screen.
  useEffect(
    () =>
      sessions.onVersionMismatch(({ failure, remoteAddress }) =>
        showToast({ message: t(`sessions.versionMismatch.${failure}`, { address: remoteAddress }) }),
      ),
    [sessions, t],
  );

  return (
    <>
      <AttemptSheet
        attempts={requests.length > 0 ? [] : attempts}
        renderWaitingAction={renderWaitingAction}
      />
      <RequestSheet requests={requests} />
    </>
  );
}
