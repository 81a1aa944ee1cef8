import { expect } from "vitest";
import * as z from "zod";

import { createFakeCallMedia } from "../../dev/fakeCallMedia";
import { createFakeCallTones } from "../../dev/fakeCallTones";
import { createFakeSystemCalls } from "../../dev/fakeSystemCalls";
import type { Call } from "../../src/calls/callTypes";
import { createId } from "../../src/common/createId";
import { callSignalFrame, type CallSignal } from "../../src/protocol/callFrames";
import { defineFrame } from "../../src/protocol/frameTypes";
import { connectDevices, createTestDevice, type TestDevice } from "./testDevice";
import { waitUntil } from "./waitUntil";

const barrierFrame = defineFrame({ type: "callSignal", schema: z.object({ kind: z.literal("barrier") }) });

/** A test device whose call adapters the test can drive and inspect. */
export async function createCallDevice(name: string) {
  const adapters = {
    callMedia: createFakeCallMedia(),
    systemCalls: createFakeSystemCalls("available"),
    callTones: createFakeCallTones(),
  };
  const device = await createTestDevice({ name, override: () => adapters });
  const receivedSignals: (CallSignal & { id: string })[] = [];
  device.sessions.subscribeToFrames(callSignalFrame, (_session, id, signal) => {
    receivedSignals.push({ ...signal, id });
  });
  return { ...device, ...adapters, receivedSignals };
}

export type CallDevice = Awaited<ReturnType<typeof createCallDevice>>;

export async function createCallDevices() {
  const caller = await createCallDevice("Phone A");
  const callee = await createCallDevice("Phone B");
  await connectDevices(caller, callee);
  return { caller, callee };
}

export async function waitForCallState(device: TestDevice, state: Call["state"]) {
  await waitUntil(() => (device.calls.current.get() ?? device.calls.lastCall.get())?.state === state);
}

export function getCallId(device: TestDevice) {
  return device.calls.current.get()?.id ?? "";
}

export async function ringDevice(caller: TestDevice, callee: TestDevice) {
  await caller.calls.placeCall(callee.id);
  await waitForCallState(callee, "ringing");
}

export async function connectCall(caller: TestDevice, callee: TestDevice) {
  await ringDevice(caller, callee);
  await callee.calls.answerCall();
  await waitForCallState(caller, "active");
  await waitForCallState(callee, "active");
}

/** Resolves once `receiver` has handled every frame that `sender` has sent so far. */
export async function flushSignals(sender: TestDevice, receiver: TestDevice) {
  const barrierId = createId();
  let hasArrived = false;
  const unsubscribe = receiver.sessions.subscribeToFrames(barrierFrame, (_session, id) => {
    hasArrived ||= id === barrierId;
  });
  sender.sessions.getSession(receiver.id)?.send(barrierFrame, barrierId, { kind: "barrier" });
  await waitUntil(() => hasArrived);
  unsubscribe();
}

/** Sends signals past the sender's call service, and resolves once they have been handled. */
export async function sendSignals(
  sender: TestDevice,
  receiver: TestDevice,
  id: string,
  ...signals: CallSignal[]
) {
  for (const signal of signals) sender.sessions.getSession(receiver.id)?.send(callSignalFrame, id, signal);
  await flushSignals(sender, receiver);
}

export async function expectCallReleased(...devices: CallDevice[]) {
  for (const device of devices) {
    await waitUntil(() => device.calls.current.get() === null);
    expect({
      openMicrophoneCount: device.callMedia.connections.filter(({ isClosed }) => !isClosed).length,
      isMuted: device.calls.lastCall.get()?.isMuted ?? false,
      systemCallCount: device.systemCalls.calls.size,
      isProximitySensorEnabled: device.systemCalls.isProximitySensorEnabled,
      tone: device.callTones.tone,
      isNotificationRinging: device.notifications.visible.get().some(({ kind }) => kind === "call"),
    }).toEqual({
      openMicrophoneCount: 0,
      isMuted: false,
      systemCallCount: 0,
      isProximitySensorEnabled: false,
      tone: null,
      isNotificationRinging: false,
    });
  }
}
