import type { FilePlatform } from "../fileErrors";
import type { BatchRegistry } from "../records/batchRegistry";
import type { OutputDirectory } from "./outputDirectory";
import type { PartialFiles } from "./partialFiles";

/** What the modules of the receiving side share. */
export interface ReceiverParts {
  platform: FilePlatform;
  registry: BatchRegistry;
  partialFiles: PartialFiles;
  outputDirectory: OutputDirectory;
}
