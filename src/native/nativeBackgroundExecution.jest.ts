import { readFileSync } from "node:fs";

import { afterEach, beforeEach, describe, expect, it, jest } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";

import { backgroundExecutionModule } from "../../modules/background-execution";
import type { BackgroundTask, ForegroundService } from "../platform/backgroundExecution";
import { createNativeBackgroundExecution } from "./nativeBackgroundExecution";

jest.mock("expo", () => ({
  requireNativeModule: () => ({
    updateService: jest.fn(async () => {}),
    stopService: jest.fn(async () => {}),
    beginTask: jest.fn(async () => {}),
    endTask: jest.fn(async () => {}),
    addListener: jest.fn(),
  }),
}));

const KOTLIN_DIRECTORY =
  "modules/background-execution/android/src/main/java/expo/modules/backgroundexecution";
const STATUS = { title: "Title", body: "Body", progressPercent: 40, holdsLocks: true, usesMicrophone: false };
const nativeModule = jest.mocked(backgroundExecutionModule);
const logger = { warn: jest.fn() };

const readKotlinSource = (fileName: string) => readFileSync(`${KOTLIN_DIRECTORY}/${fileName}`, "utf8");

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe("on Android", () => {
  const createService = () => createNativeBackgroundExecution(logger) as ForegroundService;

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  });

  it("registers the headless task under the key that the Kotlin module starts", () => {
    createService();

    const [, taskKey] =
      /HEADLESS_TASK_KEY = "(\w+)"/.exec(readKotlinSource("BackgroundExecutionModule.kt")) ?? [];
    expect(jest.mocked(AppRegistry.registerHeadlessTask).mock.calls[0]?.[0]).toBe(taskKey);
  });

  it("passes the status with the channel's name", () => {
    createService().update(STATUS);

    expect(nativeModule.updateService).toHaveBeenCalledWith({
      ...STATUS,
      channelName: "Running in the background",
    });
  });

  it("passes exactly the fields of the Kotlin record", () => {
    createService().update(STATUS);

    const fieldNames = [...readKotlinSource("ServiceStatus.kt").matchAll(/@Field var (\w+)/g)].map(
      ([, name]) => name,
    );
    expect(Object.keys(nativeModule.updateService.mock.calls[0]?.[0] ?? {}).sort()).toEqual(
      fieldNames.sort(),
    );
  });

  it("logs a start that the system refuses", async () => {
    nativeModule.updateService.mockRejectedValueOnce(new Error("App is in background"));

    createService().update(STATUS);

    await waitFor(() => expect(logger.warn).toHaveBeenCalledWith("Background execution failed: Error"));
  });

  it("stops the service", () => {
    createService().stop();

    expect(nativeModule.stopService).toHaveBeenCalledTimes(1);
  });
});

describe("on iOS", () => {
  const subscription = { remove: jest.fn() };
  const createTask = () => createNativeBackgroundExecution(logger) as BackgroundTask;

  beforeEach(() => {
    nativeModule.addListener.mockReturnValue(subscription);
  });

  it("begins a task and listens for its expiry", () => {
    const onExpired = jest.fn();

    createTask().begin(onExpired);

    expect(nativeModule.beginTask).toHaveBeenCalledTimes(1);
    expect(nativeModule.addListener.mock.calls).toEqual([["onTaskExpired", onExpired]]);
  });

  it("ends the task and stops listening", () => {
    const endTask = createTask().begin(jest.fn());

    endTask();

    expect(nativeModule.endTask).toHaveBeenCalledTimes(1);
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
