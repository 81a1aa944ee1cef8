import { CHUNK_SIZE_BYTES } from "../common/limits";
import { getErrorCode } from "../common/logger";
import type { FileSystem, FileUri } from "../platform/fileSystem";
import type { ServicePlatform } from "../platform/platform";
import type { StopReason } from "./transferTypes";

export type FilePlatform = Pick<ServicePlatform, "fileSystem" | "logger">;

const DISK_FULL_MESSAGE = /ENOSPC|No space left|enough space|disk is full/i;

export function getWriteFailure(fileSystem: FileSystem, error: unknown): StopReason {
  const isDiskFull = DISK_FULL_MESSAGE.test(String(error)) || fileSystem.getFreeBytes() < CHUNK_SIZE_BYTES;
  return isDiskFull ? "notEnoughStorage" : "writeFailed";
}

/** For clean-up, where a failure must not stop the transfer. Returns false if `uri` remains. */
export function tryDelete({ fileSystem, logger }: FilePlatform, uri: FileUri): boolean {
  try {
    fileSystem.delete(uri);
    return true;
  } catch (error) {
    logger.warn(`Deleting a file failed: ${getErrorCode(error)}`);
    return false;
  }
}
