import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DeviceClaim } from "../../peers/peer";
import { openSession } from "../../ui/navigation";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { SPACING } from "../../ui/theme";
import { showToast } from "../../ui/toastStore";
import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";
import type { IncomingRequest, RequestAnswer } from "../sessionTypes";
import { Countdown } from "./Countdown";
import { FingerprintChangeWarning } from "./FingerprintChangeWarning";
import { RequestDetails } from "./RequestDetails";
import { useTapGuard } from "./useTapGuard";

/** Counts the requests that have been shown since the queue was last empty, the current one included. */
function useQueuePosition(requestId: string | undefined): number {
  const [shown, setShown] = useState({ requestId, position: requestId ? 1 : 0 });
  if (shown.requestId !== requestId) setShown({ requestId, position: requestId ? shown.position + 1 : 0 });
  return shown.position;
}

/** Shows the first of `requests`. */
export function RequestSheet({ requests }: { requests: readonly IncomingRequest[] }): ReactNode {
  const { t } = useTranslation();
  const { sessions, peers, platform } = useServices();
  const runAction = useAction();
  const [request] = requests;
  const contentKey = request ? `${request.id}/${request.trust.status}` : null;
  const isGuarded = useTapGuard(contentKey);
  const position = useQueuePosition(request?.id);
  const total = position + requests.length - 1;

  /** An unknown device has no Session screen, so this is where the user can stop it from asking again. */
  function offerBlock(device: DeviceClaim): void {
    function blockDevice(): void {
      peers.blockDevice(device);
      showToast({ message: t("sessions.blocked") });
    }
    showToast({
      message: t("sessions.request.declined", { name: device.name }),
      action: { label: t("sessions.block"), onPress: () => void runAction(blockDevice) },
    });
  }

  function sendAnswer({ id: requestId, device, trust }: IncomingRequest, answer: RequestAnswer): void {
    if (!sessions.requests.get().some(({ id }) => id === requestId)) return;
    const session = sessions.answerRequest(requestId, answer);
    const isQueueEmpty = sessions.requests.get().length === 0;
    if (answer === "decline") {
      if (isQueueEmpty && trust.status === "new") offerBlock(device);
      return;
    }
    if (answer === "block") return showToast({ message: t("sessions.blocked") });
    if (!session) return showToast({ message: t("sessions.failure.storageFailed.message"), tone: "danger" });

    platform.haptics.play("success");
    if (isQueueEmpty) return openSession(session.peerId);
    const name = peers.getPeer(session.peerId)?.displayName ?? "";
    showToast({ message: t("sessions.connected", { name }), tone: "success" });
  }

  function handleAnswer(answer: RequestAnswer): void {
    if (request && !isGuarded) void runAction(() => sendAnswer(request, answer));
  }

  return (
    <Sheet isOpen={request !== undefined} isDismissible={false} onClose={() => handleAnswer("decline")}>
      {request && (
        // The key remounts the buttons, which cancels a press that began on the previous request.
        <Fragment key={contentKey}>
          <View style={styles.status}>
            <Text variant="label" color="accent" isTabular>
              {total > 1 && t("sessions.request.position", { position, total })}
            </Text>
            <Countdown expiresAt={request.expiresAt} />
          </View>
          {request.trust.status === "changed" ? (
            <FingerprintChangeWarning
              peer={request.trust.peer}
              newFingerprint={request.device.fingerprint}
              isDisabled={isGuarded}
              onBlock={() => handleAnswer("block")}
              onConnectAnyway={() => handleAnswer("accept")}
              onDismiss={() => handleAnswer("decline")}
            />
          ) : (
            <RequestDetails request={request} isDisabled={isGuarded} onAnswer={handleAnswer} />
          )}
        </Fragment>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
