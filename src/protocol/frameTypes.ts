import * as z from "zod";

export const PROTOCOL_VERSION = 1;

export const FRAME_TYPES = [
  "hello",
  "accept",
  "reject",
  "msg",
  "ack",
  "fileMeta",
  "chunk",
  "fileDone",
  "callSignal",
  "pet",
] as const;

export type FrameType = (typeof FRAME_TYPES)[number];

/** Safe as a file name, a log field and a SQL key. */
export const frameIdSchema = z.string().regex(/^[0-9A-Za-z_-]{1,64}$/);

export interface Frame {
  version: number;
  type: FrameType;
  id: string;
  payload: Uint8Array;
}

/** One kind of sealed JSON frame. The session adds `scope` to the payload and routes by it. */
export interface FrameDefinition<Payload> {
  type: Exclude<FrameType, "chunk">;
  scope?: "session" | "message" | "transfer";
  schema: z.ZodType<Payload>;
}

export function defineFrame<Payload>(definition: FrameDefinition<Payload>): FrameDefinition<Payload> {
  return definition;
}
