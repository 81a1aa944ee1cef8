import type { CallTone, CallTones } from "../src/platform/callTones";

export interface FakeCallTones extends CallTones {
  tone: CallTone | null;
}

export function createFakeCallTones(): FakeCallTones {
  const tones: FakeCallTones = {
    tone: null,
    setTone: (tone) => (tones.tone = tone),
    release: () => (tones.tone = null),
  };
  return tones;
}
