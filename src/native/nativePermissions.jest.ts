import { zeroconfModule } from "../../test/contracts/doubles/zeroconfModule";

import { afterEach, describe, expect, it, jest } from "@jest/globals";
import * as Audio from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import * as Notifications from "expo-notifications";
import { AppState, PermissionsAndroid, Platform } from "react-native";

import { createMemoryStore } from "../../dev/preview/adapters/memoryStore";
import { createNativePermissions } from "./nativePermissions";
import { createNativeServiceDiscovery } from "./nativeServiceDiscovery";

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const createPermissions = (discovery = createNativeServiceDiscovery(console)) =>
  createNativePermissions(createMemoryStore(), discovery);

afterEach(() => void jest.restoreAllMocks());

describe.each([
  ["microphone", Audio.getRecordingPermissionsAsync, Audio.requestRecordingPermissionsAsync],
  ["camera", ImagePicker.getCameraPermissionsAsync, ImagePicker.requestCameraPermissionsAsync],
  ["notifications", Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
] as const)("the %s permission", (name, getResponse, showPrompt) => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  ])("converts %j to %s", async (response, expectedStatus) => {
    jest.mocked(getResponse).mockResolvedValue(response);

    expect(await createPermissions().getStatus(name)).toBe(expectedStatus);
  });

  it("returns the answer to the prompt", async () => {
    jest.mocked(showPrompt).mockResolvedValue({ granted: true });

    expect(await createPermissions().request(name)).toBe("granted");
  });
});

describe("the local network permission on iOS", () => {
  const { checkLocalNetworkAccess } = zeroconfModule;

  function addCheckResult(access: string, appState: string) {
    checkLocalNetworkAccess.mockImplementationOnce(async () => {
      AppState.currentState = appState;
      return access;
    });
  }

  it("runs no check before the first request, because a check shows the prompt", async () => {
    expect(await createPermissions().getStatus("localNetwork")).toBe("undetermined");
    expect(checkLocalNetworkAccess).not.toHaveBeenCalled();
  });

  it.each(["granted", "denied"])("waits while the prompt is open, then returns %s", async (answer) => {
    addCheckResult("denied", "inactive");
    addCheckResult("denied", "active");
    addCheckResult(answer, "active");

    expect(await createPermissions().request("localNetwork")).toBe(answer);
  });

  it.each(["granted", "denied"])("returns %s from the prompt that a browse has shown", async (answer) => {
    const discovery = createNativeServiceDiscovery(console);
    const stopBrowse = discovery.browse({ onResolved() {}, onRemoved() {}, onError() {} });
    stopBrowse();
    addCheckResult(answer, "active");

    expect(await createPermissions(discovery).getStatus("localNetwork")).toBe(answer);
  });

  it("detects a later change in the system settings", async () => {
    const permissions = createPermissions();
    addCheckResult("granted", "active");
    await permissions.request("localNetwork");

    addCheckResult("denied", "active");

    expect(await permissions.getStatus("localNetwork")).toBe("denied");
  });

  it("does not report a denial when there is no network to check on", async () => {
    addCheckResult("unknown", "active");

    expect(await createPermissions().request("localNetwork")).toBe("granted");
  });
});

describe("the local network permission on Android", () => {
  it("is granted where the system has no such permission", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    zeroconfModule.checkLocalNetworkAccess.mockResolvedValue("granted");

    expect(await createPermissions().getStatus("localNetwork")).toBe("granted");
  });

  it("prompts only on request where the system has it", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    zeroconfModule.checkLocalNetworkAccess.mockResolvedValue("denied");
    const showPrompt = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
    const permissions = createPermissions();

    const statuses = [await permissions.getStatus("localNetwork"), await permissions.request("localNetwork")];

    expect(statuses).toEqual(["undetermined", "granted"]);
    expect(showPrompt.mock.calls).toEqual([["android.permission.ACCESS_LOCAL_NETWORK"]]);
  });
});
