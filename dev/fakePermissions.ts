import type { PermissionName, Permissions, PermissionStatus } from "../src/platform/permissions";

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user answers to the next system prompts. */
  promptAnswer: "granted" | "denied";
  settingsOpenCount: number;
}

export function createFakePermissions(initialStatus: PermissionStatus): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      localNetwork: initialStatus,
      notifications: initialStatus,
      microphone: initialStatus,
      camera: initialStatus,
    },
    promptAnswer: "granted",
    settingsOpenCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === "undetermined")
        permissions.statuses[name] = permissions.promptAnswer;
      return permissions.statuses[name];
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
