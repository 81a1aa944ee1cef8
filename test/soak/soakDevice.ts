import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";

import type { DeviceCommands, DeviceOptions } from "./deviceProcess";
import type { Contact } from "./simulatedUser";

const COMMAND_TIMEOUT_MS = 120_000;

type CommandName = keyof DeviceCommands;
type CommandResult<Name extends CommandName> = Awaited<ReturnType<DeviceCommands[Name]>>;

/** One device's data directory, and the process that currently runs on it. */
export class SoakDevice {
  /** The id and fingerprint never change; the port changes with every start. */
  contact!: Contact;
  killCount = 0;

  private child: ChildProcess | null = null;
  private lastCommandId = 0;
  private readonly resolvers = new Map<number, (result: never | undefined) => void>();

  constructor(
    private readonly bundlePath: string,
    readonly directory: string,
    readonly address: string,
  ) {}

  get isRunning() {
    return this.child !== null;
  }

  async start(diskFullMs = 0) {
    const options: DeviceOptions = { directory: this.directory, address: this.address, diskFullMs };
    const child = fork(this.bundlePath, [JSON.stringify(options)], {
      execArgv: ["--no-warnings", "--expose-gc"],
    });
    this.child = child;
    child.on("message", ({ id, result }: { id: number; result: never }) => this.resolvers.get(id)?.(result));
    child.on("exit", (_code, signal) => {
      if (signal === "SIGKILL") this.killCount += 1;
      this.child = null;
      for (const resolve of this.resolvers.values()) resolve(undefined);
    });
    this.contact = await this.call("getContact");
  }

  /** Resolves to undefined if the process ends before it answers. */
  tryCall<Name extends CommandName>(name: Name, ...parameters: Parameters<DeviceCommands[Name]>) {
    const id = ++this.lastCommandId;
    return new Promise<CommandResult<Name> | undefined>((resolve, reject) => {
      if (!this.child) return resolve(undefined);
      const timer = setTimeout(
        () => reject(new Error(`${this.address} did not answer ${name} in ${COMMAND_TIMEOUT_MS} ms`)),
        COMMAND_TIMEOUT_MS,
      );
      this.resolvers.set(id, (result) => {
        clearTimeout(timer);
        this.resolvers.delete(id);
        resolve(result);
      });
      // The callback takes the EPIPE of a process that has just been killed; its exit event follows.
      this.child.send({ id, name, parameters }, () => {});
    });
  }

  async call<Name extends CommandName>(name: Name, ...parameters: Parameters<DeviceCommands[Name]>) {
    const result = await this.tryCall(name, ...parameters);
    if (!this.isRunning) throw new Error(`${this.address} exited during ${name}`);
    return result as CommandResult<Name>;
  }

  async kill() {
    if (!this.child) return;
    const exit = once(this.child, "exit");
    this.child.kill("SIGKILL");
    await exit;
  }
}

export function listContacts(devices: readonly SoakDevice[], excludedDevice: SoakDevice) {
  return devices.filter((device) => device !== excludedDevice).map(({ contact }) => contact);
}
