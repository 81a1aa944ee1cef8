import { describe, expect, it } from "vitest";

import { redirectSystemPath } from "./shareLink";

describe("redirectSystemPath", () => {
  it("starts at the root route when a share launches the app", () => {
    expect(redirectSystemPath({ path: "lanyard://expo-sharing", initial: true })).toBe("/");
  });

  it("stays on the current route when a share reaches the running app", () => {
    expect(redirectSystemPath({ path: "lanyard://expo-sharing", initial: false })).toBeNull();
  });

  it.each([true, false])("leaves a connect link unchanged when initial is %s", (initial) => {
    const path = "lanyard://connect?host=192.168.1.5&port=47474&name=expo-sharing";
    expect(redirectSystemPath({ path, initial })).toBe(path);
  });
});
