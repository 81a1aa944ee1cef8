import { useAction } from "../../ui/useAction";
import { useServices } from "../../ui/useServices";

export function useAnswerCall(): () => void {
  const { calls, platform } = useServices();
  const runAction = useAction();
  return () => {
    platform.haptics.play("success");
    void runAction(calls.answerCall);
  };
}
