import { afterEach, beforeEach, expect, it, jest } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import { backgroundExecutionModule } from "../../modules/background-execution";
import { createNativeNotifications } from "./nativeNotifications";

// No push token function is mocked, so a call to one fails the test.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("../../modules/background-execution", () => ({
  backgroundExecutionModule: { createRingingChannel: jest.fn() },
}));

const library = jest.mocked(ExpoNotifications);
const logger = { warn: jest.fn() };
const KEY = { kind: "message", peerId: "peer-1" } as const;
const MESSAGE = { ...KEY, title: "Kitchen tablet", body: "New message" };

let lastResponse: ExpoNotifications.NotificationResponse | null;
const responseListeners = new Set<(response: ExpoNotifications.NotificationResponse) => void>();

function tapNotification(data: Record<string, unknown>) {
  const response = {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse;
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.resetAllMocks();
  lastResponse = null;
  responseListeners.clear();
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => void responseListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.restoreAllMocks();
});

const waitForPresentation = () => waitFor(() => expect(library.scheduleNotificationAsync).toHaveBeenCalled());

it("presents at once on iOS, without a channel", async () => {
  createNativeNotifications(logger).show(MESSAGE);

  await waitForPresentation();
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "message-peer-1",
    content: { title: "Kitchen tablet", body: "New message", data: KEY, sound: true, sticky: false },
    trigger: null,
  });
  expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
});

it("presents in a named channel for the kind on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  createNativeNotifications(logger).show(MESSAGE);

  await waitForPresentation();
  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([["message", { name: "Messages" }]]);
  expect(library.scheduleNotificationAsync.mock.calls[0]?.[0].trigger).toEqual({ channelId: "message" });
});

it("presents a call as an ongoing notification in the ringing channel on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  createNativeNotifications(logger).show({ ...MESSAGE, kind: "call" });

  await waitForPresentation();
  expect(backgroundExecutionModule.createRingingChannel).toHaveBeenCalledWith("call", "Incoming calls");
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { sticky: true } }]]);
});

it("dismisses only after the preceding presentation", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const notifications = createNativeNotifications(logger);

  notifications.show(MESSAGE);
  notifications.dismiss(KEY);

  await waitFor(() => expect(library.dismissNotificationAsync).toHaveBeenCalledWith("message-peer-1"));
  const [presentationOrder = Infinity] = library.scheduleNotificationAsync.mock.invocationCallOrder;
  expect(library.dismissNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(presentationOrder);
});

it("logs a failed presentation and continues with the next", async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Not authorized"));
  const notifications = createNativeNotifications(logger);

  notifications.show(MESSAGE);
  notifications.show(MESSAGE);

  await waitFor(() => expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2));
  expect(logger.warn.mock.calls).toEqual([["Notification failed: Error"]]);
});

it("reports a tap while the app runs", () => {
  const listener = jest.fn();
  createNativeNotifications(logger).onTap(listener);

  tapNotification(KEY);

  expect(listener.mock.calls).toEqual([[KEY]]);
});

it("reports the tap of a cold start once", () => {
  const listener = jest.fn();
  const notifications = createNativeNotifications(logger);
  tapNotification(KEY);

  notifications.onTap(listener)();
  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([[KEY]]);
});

it("ignores a tap whose data is not a notification key", () => {
  const listener = jest.fn();
  createNativeNotifications(logger).onTap(listener);

  tapNotification({ kind: "unknown" });

  expect(listener).not.toHaveBeenCalled();
});
