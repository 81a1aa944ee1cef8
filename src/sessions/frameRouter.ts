import type { Unsubscribe } from "../common/emitter";
import type { Logger } from "../common/logger";
import { decodeChunkPayload } from "../protocol/frameEncoder";
import type { Frame, FrameDefinition } from "../protocol/frameTypes";
import { parseFrame, type UnsealedFrame } from "./secureChannel";
import type { ChunkHandler, FrameHandler, Session } from "./sessionTypes";

/** Returns true if the frame matched the route's type, scope and schema. */
type Route = (session: Session, frame: UnsealedFrame) => boolean;

/** Delivers each frame of an active session to the feature that subscribed to it. */
export class FrameRouter {
  private readonly routes = new Set<Route>();
  private readonly chunkHandlers = new Set<ChunkHandler>();
  private readonly logger: Logger;

  constructor(logger: Logger) {
    this.logger = logger;
  }

  subscribeToFrames<Payload>(
    definition: FrameDefinition<Payload>,
    handler: FrameHandler<Payload>,
  ): Unsubscribe {
    const route: Route = (session, frame) => {
      const payload = parseFrame(definition, frame);
      if (payload === undefined) return false;
      handler(session, frame.id, payload);
      return true;
    };
    this.routes.add(route);
    return () => this.routes.delete(route);
  }

  subscribeToChunks(handler: ChunkHandler): Unsubscribe {
    this.chunkHandlers.add(handler);
    return () => this.chunkHandlers.delete(handler);
  }

  routeFrame(session: Session, frame: UnsealedFrame): void {
    let isHandled = false;
    for (const route of this.routes) isHandled = route(session, frame) || isHandled;
    if (!isHandled) this.logger.warn(`Dropped ${frame.type} frame ${frame.id}: payload matches no schema`);
  }

  routeChunk(session: Session, frame: Frame): void {
    const chunk = decodeChunkPayload(frame.payload);
    if (!chunk) {
      this.logger.warn(
        `Dropped chunk frame ${frame.id}: len ${frame.payload.length} cannot hold a chunkIndex`,
      );
      return;
    }
    for (const handler of this.chunkHandlers) handler(session, frame.id, chunk.chunkIndex, chunk.bytes);
  }
}
