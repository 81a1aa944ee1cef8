import { describe, expect, it, jest } from "@jest/globals";

import { loadSystemCalls } from "../../../test/support/callKeepDouble";

describe("requesting the calling account", () => {
  function loadWithAnswers(permissionStatus: "granted" | "never_ask_again", alertButtonIndex = 1) {
    const loaded = loadSystemCalls("android");
    const { PermissionsAndroid, Alert, Linking } = loaded.reactNative;
    jest
      .spyOn(PermissionsAndroid, "requestMultiple")
      .mockImplementation(
        async (permissions) =>
          Object.fromEntries(permissions.map((name) => [name, permissionStatus])) as never,
      );
    jest
      .spyOn(Alert, "alert")
      .mockImplementation((_title, _message, buttons) => buttons?.[alertButtonIndex]?.onPress?.());
    return { ...loaded, openSettings: jest.spyOn(Linking, "openSettings") };
  }

  it("opens the calling accounts after the permissions are granted", async () => {
    const { systemCalls, nativeModule } = loadWithAnswers("granted");

    await systemCalls.requestAccount();

    expect(nativeModule.openPhoneAccounts).toHaveBeenCalledTimes(1);
  });

  it("resolves when the user cancels", async () => {
    const { systemCalls } = loadWithAnswers("granted", 0);

    await expect(systemCalls.requestAccount()).resolves.toBeUndefined();
  });

  it("opens the app's settings if Android will not ask again", async () => {
    const { systemCalls, openSettings } = loadWithAnswers("never_ask_again");

    await systemCalls.requestAccount();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
