import { CHUNK_SIZE_BYTES, MAX_UNACKNOWLEDGED_CHUNKS } from "../../common/limits";

/** Counted in bytes, so that small files fill the link as large ones do. */
const WINDOW_BYTES = MAX_UNACKNOWLEDGED_CHUNKS * CHUNK_SIZE_BYTES;

export interface ChunkSource {
  /** An urgent source goes ahead of the others. */
  readonly isUrgent: boolean;
  /** The part of the window that this source occupies. */
  readonly bytesInFlight: number;
  hasChunk(): boolean;
  /** Resolves once the chunk has been read and queued. Never rejects. */
  sendChunk(): Promise<void>;
}

/** Shares one session's window between its outgoing batches, one chunk each in turn. */
export class ChunkScheduler {
  /** Least recently served first. */
  private readonly sources = new Set<ChunkSource>();
  private isSending = false;

  addSource(source: ChunkSource): void {
    this.sources.add(source);
  }

  removeSource(source: ChunkSource): void {
    this.sources.delete(source);
    void this.fillWindow();
  }

  async fillWindow(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    for (let source = this.chooseSource(); source; source = this.chooseSource()) {
      this.sources.delete(source);
      this.sources.add(source);
      await source.sendChunk();
    }
    this.isSending = false;
  }

  private chooseSource(): ChunkSource | undefined {
    const sources = [...this.sources];
    if (sources.reduce((sum, source) => sum + source.bytesInFlight, 0) >= WINDOW_BYTES) return undefined;
    const readySources = sources.filter((source) => source.hasChunk());
    return readySources.find((source) => source.isUrgent) ?? readySources[0];
  }
}
