import type { Subscribe } from "../common/emitter";

export const NOTIFICATION_KINDS = ["invitation", "message", "fileOffer", "call", "missedCall"] as const;

/** On Android, "call" plays the ringtone and stays until it is tapped or dismissed by the app. */
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** At most one notification exists for each kind and peer. */
export interface NotificationKey {
  kind: NotificationKind;
  peerId: string;
}

export interface LocalNotification extends NotificationKey {
  title: string;
  body: string;
}

/** Local notifications only. Calls apply in order, and a failure is logged instead of thrown. */
export interface Notifications {
  /** Replaces the notification with the same key. The system shows nothing without the permission. */
  show(notification: LocalNotification): void;
  dismiss(key: NotificationKey): void;
  /** A tap that precedes every subscriber, as in a cold start, is delivered once to the first one. */
  onTap: Subscribe<NotificationKey>;
}
