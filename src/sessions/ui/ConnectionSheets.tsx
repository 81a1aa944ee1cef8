import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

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
  const hasRequest = requests.length > 0;

  // A request can arrive while the user types, and the keyboard would cover its buttons.
  useEffect(() => {
    if (hasRequest) Keyboard.dismiss();
  }, [hasRequest]);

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
      <AttemptSheet attempts={hasRequest ? [] : attempts} renderWaitingAction={renderWaitingAction} />
      <RequestSheet requests={requests} />
    </>
  );
}
