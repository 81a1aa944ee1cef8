import * as z from "zod";

import { defineFrame } from "./frameTypes";

const publicKeySchema = z.string().regex(/^04[0-9a-f]{128}$/);
const signatureSchema = z.string().regex(/^[0-9a-f]{128}$/);
export const invitationTokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const helloSchema = z.object({
  deviceId: z.uuid().lowercase(),
  name: z.string(),
  identityKey: publicKeySchema,
  sessionKey: publicKeySchema,
  /** 0 if the device is not listening. */
  port: z.int().min(0).max(65535),
  purpose: z.enum(["session", "invitation"]),
});

export type Hello = z.infer<typeof helloSchema>;

export const responderHelloSchema = helloSchema.extend({ signature: signatureSchema });

/** Handshake step 3. */
export const proofFrame = defineFrame({
  type: "accept",
  scope: "session",
  schema: z.object({ signature: signatureSchema, token: invitationTokenSchema.optional() }),
});

/** Handshake step 4. */
export const approvalFrame = defineFrame({ type: "accept", scope: "session", schema: z.object({}) });

const sessionRejectionSchema = z.object({
  reason: z.enum(["declined", "busy", "timeout", "duplicate", "closed"]).catch("closed"),
});

export type SessionRejectReason = z.infer<typeof sessionRejectionSchema>["reason"];

export const sessionRejectFrame = defineFrame({
  type: "reject",
  scope: "session",
  schema: sessionRejectionSchema,
});

export const heartbeatFrame = defineFrame({ type: "ack", scope: "session", schema: z.object({}) });

/** A `hello` in an active session. An absent field is unchanged; a null token is revoked. */
export const profileFrame = defineFrame({
  type: "hello",
  schema: z.object({
    name: z.string().optional(),
    invitationToken: invitationTokenSchema.nullable().optional(),
  }),
});
