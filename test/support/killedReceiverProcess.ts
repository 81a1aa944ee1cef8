import path from "node:path";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import type { FileSystem } from "../../src/platform/fileSystem";
import { createServices } from "../../src/shell/createServices";
import { serveCommands } from "../bench/childProcess";
import { createDeviceCommands } from "../bench/deviceCommands";

export type KillStep = "written" | "verifying" | "verified" | "recorded" | "renamed";

export interface KilledReceiverOptions {
  directory: string;
  address: string;
  killStep: KillStep;
}

/** Ends this process with SIGKILL the first time that a file reaches `killStep`. */
function addKillStep(fileSystem: FileSystem, killStep: KillStep): FileSystem {
  function reachStep(step: KillStep) {
    if (step === killStep) process.kill(process.pid, "SIGKILL");
  }

  return {
    ...fileSystem,
    openFile(uri, mode) {
      const handle = fileSystem.openFile(uri, mode);
      return { ...handle, write: (...chunk) => handle.write(...chunk).then(() => reachStep("written")) };
    },
    async hashFile(uri) {
      reachStep("verifying");
      const sha256 = await fileSystem.hashFile(uri);
      reachStep("verified");
      return sha256;
    },
    moveFile(source, destination) {
      reachStep("recorded");
      fileSystem.moveFile(source, destination);
      reachStep("renamed");
    },
  };
}

serveCommands(async ({ directory, address, killStep }: KilledReceiverOptions) => {
  const platform = createNodePlatform({
    dataDirectory: path.join(directory, "data"),
    outputDirectory: path.join(directory, "output"),
    address,
  });
  const services = await createServices({
    ...platform,
    fileSystem: addKillStep(platform.fileSystem, killStep),
  });
  await services.identity.setDisplayName("Phone B");
  return createDeviceCommands(services);
});
