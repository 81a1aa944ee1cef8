import { beforeEach, expect, it, jest } from "@jest/globals";
import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { useModal } from "./useModal";

const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => void backListeners.delete(listener) };
  });
});

/** Like Android's `BackHandler`, calls the newest listener first until one returns true. */
function pressBack() {
  return [...backListeners]
    .reverse()
    .some((listener) => listener({ type: "hardwareBackPress", timeStamp: 0 }));
}

it("closes only the topmost modal on Back", async () => {
  const [closeLower, closeUpper] = [jest.fn(), jest.fn()];
  const lowerModal = await renderHook(() => useModal(true, () => closeLower()));
  await renderHook(() => useModal(true, closeUpper));
  await lowerModal.rerender(undefined);

  pressBack();

  expect([closeLower.mock.calls.length, closeUpper.mock.calls.length]).toEqual([0, 1]);
});

it("leaves Back to the navigator after the modal closes", async () => {
  const modal = await renderHook((isOpen: boolean) => useModal(isOpen, jest.fn()), { initialProps: true });

  await modal.rerender(false);

  expect(pressBack()).toBe(false);
});
