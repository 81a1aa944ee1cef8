import { beforeEach, expect, it, jest } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createNativeKeepAwake } from "./nativeKeepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const logger = { warn: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
});

it("releases the tag that it activated", () => {
  const keepAwake = createNativeKeepAwake(logger);

  keepAwake.setEnabled(true);
  keepAwake.setEnabled(false);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([["transfers"]]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([["transfers"]]);
});

it("logs a rejection for a missing Activity", async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error("No Activity"));

  createNativeKeepAwake(logger).setEnabled(true);

  await waitFor(() => expect(logger.warn).toHaveBeenCalledWith("Keep-awake failed: Error"));
});
