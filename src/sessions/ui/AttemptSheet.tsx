import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../../ui/Sheet";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { OutgoingAttempt } from "../sessionTypes";
import { AttemptFailureNotice } from "./AttemptFailureNotice";
import { AttemptProgress } from "./AttemptProgress";
import { FingerprintChangeWarning } from "./FingerprintChangeWarning";
import { useTapGuard } from "./useTapGuard";

export interface AttemptSheetProps {
  attempts: readonly OutgoingAttempt[];
  /** Returns a control for the waiting sheet. Called while the attempt dials or awaits approval. */
  renderWaitingAction?(attempt: OutgoingAttempt): ReactNode;
}

/** Shows the newest of `attempts`, which is the one that the user started last. */
export function AttemptSheet({ attempts, renderWaitingAction }: AttemptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const runAction = useAction();
  const attempt = attempts.at(-1);
  const contentKey = attempt ? `${attempt.id}/${attempt.state.status === "fingerprintChanged"}` : null;
  const isGuarded = useTapGuard(contentKey);

  function dismissAttempt(): void {
    if (attempt) sessions.dismissAttempt(attempt.id);
  }

  async function answerFingerprintChange(
    attemptId: string,
    answer: "connectAnyway" | "block",
  ): Promise<void> {
    const isStored = await runAction(() => sessions.answerFingerprintChange(attemptId, answer));
    if (isStored && answer === "block") showToast({ message: t("sessions.blocked") });
  }

  function renderContent(shownAttempt: OutgoingAttempt): ReactNode {
    const { id, state, device } = shownAttempt;
    if (state.status === "failed")
      return <AttemptFailureNotice attempt={shownAttempt} failure={state.failure} onClose={dismissAttempt} />;
    if (state.status === "fingerprintChanged")
      return (
        device && (
          <FingerprintChangeWarning
            peer={state.peer}
            newFingerprint={device.fingerprint}
            isDisabled={isGuarded}
            onBlock={() => void answerFingerprintChange(id, "block")}
            onConnectAnyway={() => void answerFingerprintChange(id, "connectAnyway")}
            onDismiss={dismissAttempt}
          />
        )
      );
    return (
      <AttemptProgress
        attempt={shownAttempt}
        state={state}
        waitingAction={renderWaitingAction?.(shownAttempt)}
        isDisabled={isGuarded}
        onCancel={dismissAttempt}
      />
    );
  }

  return (
    <Sheet
      isOpen={attempt !== undefined}
      // A drag closes the sheet, so it is allowed only when no other attempt needs the sheet next.
      isDismissible={attempts.length === 1 && attempt?.state.status === "failed"}
      onClose={dismissAttempt}
    >
      {attempt && <Fragment key={contentKey}>{renderContent(attempt)}</Fragment>}
    </Sheet>
  );
}
