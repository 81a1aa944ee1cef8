import { isAwaitingAnswer } from "../../../src/calls/callStateMachine";
import type { DemoDevice } from "../demoDevice";

const ANSWER_DELAY_MS = 2500;

/** Lets each incoming call ring briefly, then answers it with generated audio. */
export function answerCallsAutomatically({ calls }: DemoDevice): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  calls.current.subscribe((call) => {
    clearTimeout(timer);
    if (call && isAwaitingAnswer(call)) timer = setTimeout(() => void calls.answerCall(), ANSWER_DELAY_MS);
  });
}

/** `device` must have a session with `phone`. */
export function callPhone(device: DemoDevice, phone: DemoDevice): Promise<void> {
  return device.calls.placeCall(phone.identity.deviceId);
}
