import { getErrorCode, type Logger } from "../common/logger";
import type { FileHandle } from "../platform/fileSystem";

/** Runs file operations one at a time, as a phone requires, and keeps only the last file open. */
export class FileHandleQueue {
  private readonly logger: Logger;
  private openFile: { owner: object; handle: FileHandle } | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(logger: Logger) {
    this.logger = logger;
  }

  enqueue<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // The caller receives the rejection through `result`.
    this.lastOperation = result.catch(() => {});
    return result;
  }

  /** Call it inside an operation. Reuses the open handle if it has the same `owner`. */
  getHandle(owner: object, open: () => FileHandle): FileHandle {
    if (this.openFile?.owner === owner) return this.openFile.handle;
    this.closeOpenFile();
    this.openFile = { owner, handle: open() };
    return this.openFile.handle;
  }

  /** Resolves once every earlier operation has ended and the handle is closed. */
  closeHandle(): Promise<void> {
    return this.enqueue(() => this.closeOpenFile());
  }

  private closeOpenFile(): void {
    const { openFile } = this;
    this.openFile = null;
    try {
      openFile?.handle.close();
    } catch (error) {
      this.logger.warn(`Closing a file failed: ${getErrorCode(error)}`);
    }
  }
}
