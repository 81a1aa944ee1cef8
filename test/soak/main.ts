import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import * as z from "zod";

import { bundleForNode } from "../../dev/bundleForNode.mts";
import { runFaultSchedule } from "./faultSchedule";
import { listUncaughtErrors } from "./invariants";
import { createRandom } from "./random";
import { connectAll, settleAndCheck } from "./settling";
import { SoakDevice } from "./soakDevice";
import { createWorkload } from "./workload";

const USAGE = "Usage: npm run soak -- [--seed 1] [--faults 1000] [--max-seconds 600]";
const ADDRESSES = ["127.0.0.11", "127.0.0.12", "127.0.0.13", "127.0.0.14", "127.0.0.15", "127.0.0.16"];

const positiveInteger = z.coerce.number().int().positive();
const optionsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  faults: positiveInteger.default(1000),
  "max-seconds": positiveInteger.default(600),
});

function parseOptions() {
  const { values } = parseArgs({
    options: { seed: { type: "string" }, faults: { type: "string" }, "max-seconds": { type: "string" } },
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

/** Prints the figures, and returns the violations. */
async function runSoak(devices: SoakDevice[], directory: string, options: z.infer<typeof optionsSchema>) {
  const random = createRandom(options.seed);
  const workload = createWorkload(path.join(directory, "sources"), random);
  await Promise.all(devices.map((device) => device.start()));
  const idleCounts = (await devices[0].call("measureResources")).counts;
  const connectionViolations = await connectAll(devices);
  if (connectionViolations.length > 0) return connectionViolations;

  const startedAt = performance.now();
  const deadline = startedAt + options["max-seconds"] * 1000;
  const faults = await runFaultSchedule({ devices, workload, random, faultCount: options.faults, deadline });
  const faultsEndedAt = performance.now();
  const { violations, snapshots, memoryExcessBytes } = await settleAndCheck(
    devices,
    workload.ledger,
    idleCounts,
  );
  if (faults.total < options.faults) {
    violations.push(`only ${faults.total} of ${options.faults} faults fit in --max-seconds`);
  }

  const deliveredMessages = snapshots
    .flatMap(({ messages }) => messages)
    .filter(({ direction, status }) => direction === "out" && status === "delivered");
  const deliveryCounts = {
    "files verified": snapshots.flatMap(({ receivedPaths }) => receivedPaths).length,
    "texts delivered": deliveredMessages.filter(({ kind }) => kind === "text").length,
    "attachments delivered": deliveredMessages.filter(({ kind }) => kind !== "text").length,
  };
  for (const [name, count] of Object.entries(deliveryCounts)) {
    if (count === 0) violations.push(`the count of ${name} is 0`);
  }
  console.table({
    seed: options.seed,
    faults: faults.total,
    "  dropped sockets": faults.droppedSockets,
    "  garbage injections": faults.garbageInjections,
    "  full disks": faults.fullDisks,
    "  kills": faults.kills,
    ...deliveryCounts,
    "memory above a new process (MB)": Math.round(memoryExcessBytes / 100_000) / 10,
    "fault phase (s)": Math.round((faultsEndedAt - startedAt) / 1000),
    "settling phase (s)": Math.round((performance.now() - faultsEndedAt) / 1000),
  });
  return violations;
}

async function main() {
  const options = parseOptions();
  const bundlePath = await bundleForNode("test/soak/deviceProcess.ts");
  const directory = mkdtempSync(path.join(tmpdir(), "lanyard-soak-"));
  const devices = ADDRESSES.map(
    (address) => new SoakDevice(bundlePath, path.join(directory, address), address),
  );

  const violations = await runSoak(devices, directory, options).catch((error) => [String(error.stack)]);
  await Promise.all(devices.map((device) => device.kill()));
  violations.push(...devices.flatMap((device) => listUncaughtErrors(device.directory)));

  for (const violation of new Set(violations)) console.error(violation);
  console.log(`${violations.length} violations`);
  if (violations.length === 0) return rmSync(directory, { recursive: true });
  console.error(`The data and logs of the devices are in ${directory}`);
  process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 2;
});
