import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { openSession } from "../../ui/navigation";
import { showToast } from "../../ui/toastStore";
import { usePeer } from "../../ui/usePeer";
import { useServices } from "../../ui/useServices";
import { useStore } from "../../ui/useStore";
import { getOutcome } from "../callLabels";
import { isAwaitingAnswer, isMissedIncomingCall } from "../callStateMachine";
import type { Call } from "../callTypes";
import { CallPromptSheets } from "./CallPromptSheets";
import { RingingCallPrompt } from "./RingingCallPrompt";
import { MinimisedCallButton } from "./MinimisedCallButton";
import { useIsSessionScreenVisible, useVisibleCallPeerId } from "./useVisibleCallPeerId";

/** Shows the Call segment when a call is answered, on the card or on the system's screen. */
function useAnsweredCallNavigation(): void {
  const { calls } = useServices();
  useEffect(() => {
    let previousCall = calls.current.get();
    return calls.current.subscribe((call) => {
      if (previousCall && isAwaitingAnswer(previousCall) && call?.state === "connecting") {
        Keyboard.dismiss();
        openSession(call.peerId, "call");
      }
      previousCall = call;
    });
  }, [calls]);
}

/** Reports a call that was missed or failed while its Call segment was not on screen. */
function useFinishedCallToast(visiblePeerId: string | undefined): void {
  const { t } = useTranslation();
  const { calls, peers } = useServices();
  const reportFinishedCall = useEffectEvent((call: Call | null) => {
    if (!call || call.peerId === visiblePeerId) return;
    const action = { label: t("common.open"), onPress: () => openSession(call.peerId, "call") };
    const outcome = getOutcome(call);
    if (outcome) {
      showToast({ message: t(`calls.outcome.${outcome}.title`), action });
    } else if (isMissedIncomingCall(call)) {
      showToast({
        message: t("calls.missedFrom", { name: peers.getPeer(call.peerId)?.displayName ?? "" }),
        action,
      });
    }
  });
  useEffect(() => calls.lastCall.subscribe((call) => reportFinishedCall(call)), [calls]);
}

/** Everything that a call shows over other screens. It must be inside the portal provider. */
export function CallOverlay(): ReactNode {
  const call = useStore(useServices().calls.current);
  const peer = usePeer(call?.peerId ?? "");
  const visiblePeerId = useVisibleCallPeerId();
  const isSessionScreenVisible = useIsSessionScreenVisible();
  useAnsweredCallNavigation();
  useFinishedCallToast(visiblePeerId);

  function renderCall(): ReactNode {
    if (!call || !peer || peer.id === visiblePeerId) return null;
    if (isAwaitingAnswer(call)) return <RingingCallPrompt peer={peer} />;
    return isSessionScreenVisible ? null : <MinimisedCallButton call={call} peer={peer} />;
  }

  return (
    <>
      {renderCall()}
      <CallPromptSheets />
    </>
  );
}
