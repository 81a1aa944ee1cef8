import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";

export function useHasInterruptedTransfers(peerIds: readonly string[]): boolean {
  const { transfers } = useServices();
  return useStoreSelector(transfers.activity, () =>
    peerIds.some((peerId) => transfers.getPeerActivity(peerId).get().interruptedCount > 0),
  );
}
