import { createEmitter } from "../src/common/emitter";
import type {
  SystemCallAvailability,
  SystemCallDetails,
  SystemCallEvent,
  SystemCalls,
} from "../src/platform/systemCalls";

interface FakeSystemCall extends SystemCallDetails {
  state: "ringing" | "answered" | "connected";
  isMuted: boolean;
  isSpeakerOn: boolean;
}

export interface FakeSystemCalls extends SystemCalls {
  availability: SystemCallAvailability;
  /** The calls that have been started and not ended, by id. */
  calls: Map<string, FakeSystemCall>;
  isProximitySensorEnabled: boolean;
  /** An action of the user on the system's screen. */
  emit(event: SystemCallEvent): void;
}

export function createFakeSystemCalls(availability: SystemCallAvailability): FakeSystemCalls {
  const events = createEmitter<SystemCallEvent>();
  const calls = new Map<string, FakeSystemCall>();

  function updateCall(callId: string, changes: Partial<FakeSystemCall>): void {
    const call = calls.get(callId);
    if (call) calls.set(callId, { ...call, ...changes });
  }

  const systemCalls: FakeSystemCalls = {
    availability,
    calls,
    isProximitySensorEnabled: false,
    emit: events.emit,
    onEvent: events.subscribe,
    getAvailability: async () => systemCalls.availability,
    async requestAccount() {
      systemCalls.availability = "available";
    },
    async startCall(details) {
      calls.set(details.callId, { ...details, state: "ringing", isMuted: false, isSpeakerOn: false });
      return systemCalls.availability === "available";
    },
    reportAnswered: (callId) => updateCall(callId, { state: "answered" }),
    reportConnected: (callId) => updateCall(callId, { state: "connected" }),
    setMuted: (callId, isMuted) => updateCall(callId, { isMuted }),
    setSpeakerOn: (callId, isSpeakerOn) => updateCall(callId, { isSpeakerOn }),
    setProximitySensorEnabled(isEnabled) {
      systemCalls.isProximitySensorEnabled = isEnabled;
    },
    resume: (callId) => events.emit({ type: "hold", callId, isHeld: false }),
    endCall: (callId) => void calls.delete(callId),
  };
  return systemCalls;
}
