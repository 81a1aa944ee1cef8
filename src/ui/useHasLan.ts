import { useServices } from "./useServices";
import { useStoreSelector } from "./useStore";

export function useHasLan(): boolean {
  return useStoreSelector(useServices().platform.lanMonitor, (lanInterfaces) => lanInterfaces.length > 0);
}
