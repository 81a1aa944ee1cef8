import type { FrameConnection } from "./frameConnection";

/** Two keep the socket busy while one write completes, and bound how long a control frame waits. */
const MAX_CHUNK_WRITES_IN_PROGRESS = 2;

interface QueuedChunk {
  parts: Uint8Array[];
  onWritten(): void;
}

/** Holds chunk frames back from the socket, so that other frames go ahead of them. */
export class ChunkQueue {
  private readonly connection: FrameConnection;
  private readonly queuedChunks: QueuedChunk[] = [];
  private writeCount = 0;

  constructor(connection: FrameConnection) {
    this.connection = connection;
  }

  enqueue(parts: Uint8Array[]): Promise<void> {
    return new Promise((onWritten) => {
      this.queuedChunks.push({ parts, onWritten });
      this.writeNextChunk();
    });
  }

  private writeNextChunk(): void {
    if (this.writeCount >= MAX_CHUNK_WRITES_IN_PROGRESS) return;
    const chunk = this.queuedChunks.shift();
    if (!chunk) return;
    this.writeCount += 1;
    void this.connection.write(chunk.parts).then(() => {
      this.writeCount -= 1;
      this.writeNextChunk();
      chunk.onWritten();
    });
  }
}
