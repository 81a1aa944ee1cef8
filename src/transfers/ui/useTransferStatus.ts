import { useServices } from "../../ui/useServices";
import { useStoreSelector } from "../../ui/useStore";
import { formatActivity } from "./transferText";

/** One line about the transfers with a peer, or null if none is running or interrupted. */
export function useTransferStatus(peerId: string): string | null {
  return useStoreSelector(useServices().transfers.getPeerActivity(peerId), formatActivity);
}
