import { getErrorCode } from "../../common/logger";
import type { FileSystem, FileUri } from "../../platform/fileSystem";
import { getWriteFailure, type FilePlatform } from "../fileErrors";
import { numberFileName } from "../fileNames";
import type { BatchModel } from "../records/batchModel";
import type { BatchRegistry } from "../records/batchRegistry";
import type { FileRecord } from "../records/transferRecords";
import type { StopReason } from "../transferTypes";
import type { PartialFiles } from "./partialFiles";

type FilePath = Pick<FileRecord, "name" | "directoryPath">;

export function getOutputUri(fileSystem: FileSystem, { directoryPath, name }: FilePath): FileUri {
  return fileSystem.joinPath(fileSystem.outputDirectory, ...directoryPath, name);
}

/** Paths with the same key collide on a file system that ignores case. */
function getPathKey(...segments: string[]): string {
  return segments.join("/").toLowerCase();
}

/** The paths chosen for one group of files, which do not exist until the group has been recorded. */
interface PathPlan {
  fileKeys: Set<string>;
  directoryPaths: Map<string, string[]>;
}

/** Moves verified files to unused paths in the output directory. */
export class OutputDirectory {
  private readonly platform: FilePlatform;
  private readonly registry: BatchRegistry;
  private readonly partialFiles: PartialFiles;
  /** The last number that each colliding name got, so that n equal names take O(n) probes. */
  private readonly copyNumbers = new WeakMap<BatchModel, Map<string, number>>();

  constructor(platform: FilePlatform, registry: BatchRegistry, partialFiles: PartialFiles) {
    this.platform = platform;
    this.registry = registry;
    this.partialFiles = partialFiles;
  }

  /**
   * Records the files as done in one transaction and only then moves them, so that a kill in between leaves
   * a record that start-up can complete. Returns the files that were not saved, each with its reason.
   */
  saveFiles(batch: BatchModel, files: readonly FileRecord[]): Map<FileRecord, StopReason> {
    const { fileSystem, logger } = this.platform;
    const failures = new Map<FileRecord, StopReason>();
    const plan: PathPlan = { fileKeys: new Set(), directoryPaths: new Map() };

    const runStep = (stepFiles: readonly FileRecord[], step: () => void): void => {
      const remainingFiles = stepFiles.filter((file) => !failures.has(file));
      if (remainingFiles.length === 0) return;
      try {
        step();
      } catch (error) {
        logger.warn(`Saving files of batch ${batch.id} failed: ${getErrorCode(error)}`);
        for (const file of remainingFiles) {
          failures.set(file, getWriteFailure(fileSystem, error));
          batch.updateFile(file, { state: "verifying", location: undefined, completedAt: undefined });
        }
      }
    };

    for (const file of files) {
      runStep([file], () =>
        batch.completeFile(file, { ...this.choosePath(batch, file, plan), location: "app" }),
      );
    }
    runStep(files, () => this.registry.writer.saveFiles(batch, files));
    for (const file of files) {
      runStep([file], () =>
        fileSystem.moveFile(this.partialFiles.getUri(batch, file), getOutputUri(fileSystem, file)),
      );
    }
    return failures;
  }

  private choosePath(batch: BatchModel, file: FilePath, plan: PathPlan): FilePath {
    const directoryPath = this.createDirectories(file.directoryPath, plan);
    const copyNumbers = this.copyNumbers.get(batch) ?? new Map<string, number>();
    this.copyNumbers.set(batch, copyNumbers);
    const requestedKey = getPathKey(...directoryPath, file.name);

    for (let copyNumber = copyNumbers.get(requestedKey) ?? 1; ; copyNumber++) {
      const path = { directoryPath, name: numberFileName(file.name, copyNumber) };
      const key = getPathKey(...directoryPath, path.name);
      const { fileSystem } = this.platform;
      if (plan.fileKeys.has(key) || fileSystem.exists(getOutputUri(fileSystem, path))) continue;
      if (copyNumber > 1) copyNumbers.set(requestedKey, copyNumber);
      plan.fileKeys.add(key);
      return path;
    }
  }

  /** Reuses an existing directory, and numbers one whose name belongs to a file. */
  private createDirectories(requestedPath: readonly string[], plan: PathPlan): string[] {
    const plannedPath = plan.directoryPaths.get(requestedPath.join("/"));
    if (plannedPath) return plannedPath;

    const { fileSystem } = this.platform;
    const directoryPath: string[] = [];
    const isFile = (name: string): boolean =>
      plan.fileKeys.has(getPathKey(...directoryPath, name)) ||
      fileSystem.getFileInfo(getOutputUri(fileSystem, { directoryPath, name })) !== null;
    for (const requestedName of requestedPath) {
      let copyNumber = 1;
      while (isFile(numberFileName(requestedName, copyNumber))) copyNumber++;
      directoryPath.push(numberFileName(requestedName, copyNumber));
    }
    fileSystem.createDirectory(fileSystem.joinPath(fileSystem.outputDirectory, ...directoryPath));
    plan.directoryPaths.set(requestedPath.join("/"), directoryPath);
    return directoryPath;
  }
}
