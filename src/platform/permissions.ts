export type PermissionName = "localNetwork" | "notifications" | "microphone" | "camera";

/** "denied" means that the system will not ask again, so only its settings can change the status. */
export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface Permissions {
  /** Never shows a system prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is undetermined. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
