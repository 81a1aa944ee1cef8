import { appendFileSync, mkdirSync, rmSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { inspect } from "node:util";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { createServices } from "../../src/shell/createServices";
import { serveCommands } from "../bench/childProcess";
import { listUnfinishedItems, takeSnapshot } from "./deviceSnapshot";
import { createFaultyDisk } from "./faultyDisk";
import { createFaultySockets } from "./faultySockets";
import { createSimulatedUser } from "./simulatedUser";

export interface DeviceOptions {
  directory: string;
  address: string;
  /** How long the disk is full from the start of the process. */
  diskFullMs: number;
}

export type DeviceCommands = Awaited<ReturnType<typeof createCommands>>;

/** Errors go to a file, so that a later kill cannot hide them. */
function recordErrors(directory: string) {
  for (const event of ["uncaughtException", "unhandledRejection"]) {
    process.on(event, (error) =>
      appendFileSync(
        path.join(directory, "errors.jsonl"),
        `${JSON.stringify(`${event}: ${inspect(error)}`)}\n`,
      ),
    );
  }
}

function countResources(type: string) {
  return process.getActiveResourcesInfo().filter((resource) => resource === type).length;
}

async function createCommands({ directory, address, diskFullMs }: DeviceOptions) {
  const pickerDirectory = path.join(directory, "picker");
  // Stands for the system's cache, where a copy stays if a kill precedes the app's taking it over.
  rmSync(pickerDirectory, { recursive: true, force: true });
  mkdirSync(pickerDirectory, { recursive: true });
  recordErrors(directory);

  const platform = createNodePlatform({
    dataDirectory: path.join(directory, "data"),
    outputDirectory: path.join(directory, "output"),
    address,
  });
  const disk = createFaultyDisk(platform);
  const sockets = createFaultySockets(platform.sockets);
  const logger = {
    warn: (message: string) => appendFileSync(path.join(directory, "app.log"), `${Date.now()} ${message}\n`),
  };

  function fillDisk(durationMs: number, isFreeSpaceStale: boolean) {
    Object.assign(disk.state, { fullUntil: performance.now() + durationMs, isFreeSpaceStale });
    return true;
  }

  fillDisk(diskFullMs, false);
  const services = await createServices(
    { ...platform, ...disk.adapters, sockets: sockets.adapter, logger },
    { port: 0 },
  );
  const user = createSimulatedUser(services, pickerDirectory);
  await services.start();
  const { identity, sessions } = services;

  return {
    ...user,
    getContact: () => ({
      peerId: identity.deviceId,
      fingerprint: identity.fingerprint,
      endpoint: { host: address, port: sessions.listeningPort.get() ?? 0 },
    }),

    // Each fault returns false if it had nothing to act on.
    fillDisk,
    dropSocket(remoteAddress: string, muteMs: number) {
      const socket = sockets.findSocket(remoteAddress);
      void socket?.drop(muteMs);
      return socket !== undefined;
    },
    injectGarbage(remoteAddress: string, base64: string) {
      const socket = sockets.findSocket(remoteAddress);
      // The services write whole frames, so this lands between two of them.
      void socket?.write([Buffer.from(base64, "base64")]);
      return socket !== undefined;
    },
    killAfterWrites: (writeCount: number) => void (disk.state.writesUntilKill = writeCount),
    clearFaults: () => void Object.assign(disk.state, { fullUntil: 0, writesUntilKill: Infinity }),

    listUnfinishedItems: (isFailureIncluded: boolean) => listUnfinishedItems(services, isFailureIncluded),
    takeSnapshot: () => takeSnapshot(services),
    async measureResources() {
      // A WeakRef keeps its target until the task that read it ends.
      await setImmediate();
      globalThis.gc?.();
      const { heapUsed, arrayBuffers } = process.memoryUsage();
      return {
        memoryBytes: heapUsed + arrayBuffers,
        counts: {
          timers: countResources("Timeout"),
          sockets: countResources("TCPSocketWrap"),
          listeners: countResources("TCPServerWrap"),
          fileHandles: disk.state.openHandleCount,
          reachableSockets: sockets.countReachableSockets(),
        },
      };
    },
    dispose: () => services.dispose(),
  };
}

serveCommands(createCommands);
