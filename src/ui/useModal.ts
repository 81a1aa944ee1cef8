import { useEffect, useId } from "react";

import { createStore } from "../common/store";
import { useBackButton } from "./useBackButton";
import { useStoreSelector } from "./useStore";

/** In the order of opening. */
const openModalIds = createStore<readonly string[]>([]);

/**
 * While `isOpen`, hides the screen from screen readers and makes Android's Back button call `onClose`.
 * Returns false while a later modal covers this one.
 */
export function useModal(isOpen: boolean, onClose: () => void): boolean {
  const modalId = useId();
  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) return;
    openModalIds.set([...openModalIds.get(), modalId]);
    return () => openModalIds.set(openModalIds.get().filter((id) => id !== modalId));
  }, [isOpen, modalId]);
  return useStoreSelector(openModalIds, (ids) => !ids.slice(0, -1).includes(modalId));
}

export function useIsModalOpen(): boolean {
  return useStoreSelector(openModalIds, (ids) => ids.length > 0);
}
