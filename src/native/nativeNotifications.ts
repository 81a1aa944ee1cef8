import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import * as z from "zod";

import { backgroundExecutionModule } from "../../modules/background-execution";
import { getErrorCode, type Logger } from "../common/logger";
import { i18n } from "../i18n/i18n";
import {
  NOTIFICATION_KINDS,
  type LocalNotification,
  type NotificationKey,
  type NotificationKind,
  type Notifications,
} from "../platform/notifications";

const notificationKeySchema = z.object({ kind: z.enum(NOTIFICATION_KINDS), peerId: z.string() });

function getIdentifier({ kind, peerId }: NotificationKey): string {
  return `${kind}-${peerId}`;
}

/** Creating an existing channel changes only its name, which thus follows the app's language. */
async function createChannel(kind: NotificationKind): Promise<void> {
  const name = i18n.t(`background.channel.${kind}`);
  if (kind === "call") await backgroundExecutionModule.createRingingChannel(kind, name);
  else
    await setNotificationChannelAsync(kind, {
      name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
}

async function presentNotification({ kind, peerId, title, body }: LocalNotification): Promise<void> {
  const isAndroid = Platform.OS === "android";
  const isCall = kind === "call";
  if (isAndroid) await createChannel(kind);
  await scheduleNotificationAsync({
    identifier: getIdentifier({ kind, peerId }),
    content: { title, body, data: { kind, peerId }, sound: true, sticky: isCall },
    trigger: isAndroid ? { channelId: kind } : null,
  });
}

/** Never calls a push token function: those contact Apple or Google. */
export function createNativeNotifications(logger: Logger): Notifications {
  let lastOperation = Promise.resolve();

  // A dismissal must not overtake the presentation before it, which takes two native calls on Android.
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => logger.warn(`Notification failed: ${getErrorCode(error)}`));
  }

  return {
    show: (notification) => enqueueOperation(() => presentNotification(notification)),
    dismiss: (key) => enqueueOperation(() => dismissNotificationAsync(getIdentifier(key))),
    onTap(listener) {
      function deliverResponse(response: NotificationResponse | null): void {
        if (!response) return;
        // The library keeps the last response, so a later subscriber would receive it again.
        clearLastNotificationResponse();
        const { data: key } = notificationKeySchema.safeParse(response.notification.request.content.data);
        if (key) listener(key);
      }
      const subscription = addNotificationResponseReceivedListener(deliverResponse);
      deliverResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
