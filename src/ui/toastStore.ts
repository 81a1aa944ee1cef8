import { createStore } from "../common/store";
import type { Tone } from "./theme";

export interface Toast {
  message: string;
  tone?: Extract<Tone, "accent" | "success" | "danger">;
  action?: { label: string; onPress(): void };
}

export const toastStore = createStore<Toast | null>(null);

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  toastStore.set(toast);
}
