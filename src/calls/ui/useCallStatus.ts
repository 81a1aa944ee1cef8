import { useTranslation } from "react-i18next";

import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { getStatusKey } from "../callLabels";

/** Returns the state of the call with `peerId` in words, or null if there is none. */
export function useCallStatus(peerId: string): string | null {
  const { t } = useTranslation();
  const statusKey = useStoreSelector(useServices().calls.current, (call) =>
    call?.peerId === peerId ? getStatusKey(call) : null,
  );
  return statusKey && t(`calls.${statusKey}`);
}
