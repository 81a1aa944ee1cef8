import * as z from "zod";

import { defineFrame } from "./frameTypes";

const MAX_SDP_LENGTH = 16_384;
const MAX_CANDIDATE_LENGTH = 512;

const sdpSchema = z.string().max(MAX_SDP_LENGTH);

const callSignalSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("invite") }),
  z.object({ kind: z.literal("accept") }),
  z.object({ kind: z.literal("offer"), sdp: sdpSchema }),
  z.object({ kind: z.literal("answer"), sdp: sdpSchema }),
  z.object({ kind: z.literal("candidate"), candidate: z.string().max(MAX_CANDIDATE_LENGTH) }),
  z.object({ kind: z.literal("mute"), isMuted: z.boolean() }),
  z.object({
    kind: z.literal("end"),
    reason: z.enum(["hangUp", "unanswered", "busy", "microphoneUnavailable", "mediaFailed"]).catch("hangUp"),
  }),
]);

export type CallSignal = z.infer<typeof callSignalSchema>;
export type MediaSignal = Extract<CallSignal, { kind: "offer" | "answer" | "candidate" }>;
export type SignalledEndReason = Extract<CallSignal, { kind: "end" }>["reason"];

/** The frame's id is the one that the caller chose for the call. */
export const callSignalFrame = defineFrame({ type: "callSignal", schema: callSignalSchema });
