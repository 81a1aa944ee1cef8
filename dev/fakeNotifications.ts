import { createEmitter } from "../src/common/emitter";
import { createStore, type ReadableStore } from "../src/common/store";
import type { LocalNotification, NotificationKey, Notifications } from "../src/platform/notifications";

export interface FakeNotifications extends Notifications {
  /** What the notification shade holds, oldest first. */
  readonly visible: ReadableStore<readonly LocalNotification[]>;
  /** The number of `show` calls, each of which alerts the user. */
  alertCount: number;
  tap(key: NotificationKey): void;
}

export function createFakeNotifications(): FakeNotifications {
  const visible = createStore<readonly LocalNotification[]>([]);
  const taps = createEmitter<NotificationKey>();
  let subscriberCount = 0;
  let undeliveredTap: NotificationKey | null = null;

  const listOthers = ({ kind, peerId }: NotificationKey): LocalNotification[] =>
    visible.get().filter((notification) => notification.kind !== kind || notification.peerId !== peerId);

  const notifications: FakeNotifications = {
    visible,
    alertCount: 0,
    show(notification) {
      notifications.alertCount += 1;
      visible.set([...listOthers(notification), notification]);
    },
    dismiss: (key) => visible.set(listOthers(key)),
    tap({ kind, peerId }) {
      notifications.dismiss({ kind, peerId });
      if (subscriberCount === 0) undeliveredTap = { kind, peerId };
      else taps.emit({ kind, peerId });
    },
    onTap(listener) {
      const unsubscribe = taps.subscribe(listener);
      subscriberCount += 1;
      const tap = undeliveredTap;
      undeliveredTap = null;
      if (tap) listener(tap);
      return () => {
        subscriberCount -= 1;
        unsubscribe();
      };
    },
  };
  return notifications;
}
