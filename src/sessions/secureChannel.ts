import * as z from "zod";

import type { Logger } from "../common/logger";
import type { DeviceClaim } from "../peers/peer";
import type { Frame, FrameDefinition } from "../protocol/frameTypes";
import { encodeSealedFrame, unsealPayload, type SessionKeys } from "../protocol/sealing";
import { sessionRejectFrame, type SessionRejectReason } from "../protocol/sessionFrames";
import type { FrameConnection } from "./frameConnection";

const scopedPayloadSchema = z.object({ scope: z.string().optional() });

/** A frame that has passed GCM authentication. Its payload has not been validated yet. */
export interface UnsealedFrame {
  type: Frame["type"];
  id: string;
  scope: string | undefined;
  payload: unknown;
}

export interface SecureChannelOptions {
  connection: FrameConnection;
  sessionId: string;
  keys: SessionKeys;
  device: DeviceClaim;
  remotePort: number;
  logger: Logger;
}

/** Returns the payload if `frame` is of the kind that `definition` describes and matches its schema. */
export function parseFrame<Payload>(
  definition: FrameDefinition<Payload>,
  frame: UnsealedFrame | null,
): Payload | undefined {
  if (frame?.type !== definition.type || frame.scope !== definition.scope) return undefined;
  return definition.schema.safeParse(frame.payload).data;
}

/** A connection with session keys, from handshake step 3 onwards. */
export class SecureChannel {
  readonly connection: FrameConnection;
  readonly sessionId: string;
  readonly device: DeviceClaim;
  /** The port on which the other device listens, or 0. */
  readonly remotePort: number;
  private readonly keys: SessionKeys;
  private readonly logger: Logger;

  constructor(options: SecureChannelOptions) {
    this.connection = options.connection;
    this.sessionId = options.sessionId;
    this.device = options.device;
    this.remotePort = options.remotePort;
    this.keys = options.keys;
    this.logger = options.logger;
  }

  send<Payload>({ type, scope }: FrameDefinition<Payload>, id: string, payload: Payload): Promise<void> {
    return this.connection.write(encodeSealedFrame(this.keys.sendKey, type, id, { ...payload, scope }));
  }

  /** Logs and returns null for a frame that fails authentication. */
  unseal(frame: Frame): UnsealedFrame | null {
    const payload = unsealPayload(this.keys.receiveKey, frame);
    const scopedPayload = scopedPayloadSchema.safeParse(payload).data;
    if (scopedPayload) return { type: frame.type, id: frame.id, scope: scopedPayload.scope, payload };
    this.logger.warn(
      `Dropped ${frame.type} frame ${frame.id}: payload failed authentication or is not a JSON object`,
    );
    return null;
  }

  reject(reason: SessionRejectReason): void {
    void this.send(sessionRejectFrame, this.sessionId, { reason });
    this.connection.close();
  }
}
