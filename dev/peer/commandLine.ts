import path from "node:path";
import { parseArgs } from "node:util";

import { DEFAULT_PORT } from "../../src/common/limits";
import { parseIpv4 } from "../../src/sessions/lanAddresses";

export const USAGE = `Usage:
  npm run peer -- receive --data-directory DIR --output-directory DIR [--port N] [--accept-all] [--lan]
  npm run peer -- send --data-directory DIR --host ADDRESS [--port N] [--lan] PATH...

Without --lan, both commands stay on 127.0.0.1 and send no mDNS.`;

interface SharedOptions {
  dataDirectory: string;
  port: number;
  isLanEnabled: boolean;
}

export interface ReceiveOptions extends SharedOptions {
  command: "receive";
  outputDirectory: string;
  shouldAcceptAll: boolean;
}

export interface SendOptions extends SharedOptions {
  command: "send";
  host: string;
  sourcePaths: string[];
}

const SHARED_FLAGS = {
  "data-directory": { type: "string" },
  port: { type: "string", default: String(DEFAULT_PORT) },
  lan: { type: "boolean", default: false },
} as const;

function requireValue(flagName: string, value: string | undefined): string {
  if (!value) throw new Error(`--${flagName} is required`);
  return value;
}

/** npm runs scripts in the repository root, and INIT_CWD is where the user typed the command. */
function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", userPath);
}

function parseSharedOptions(values: {
  "data-directory"?: string;
  port: string;
  lan: boolean;
}): SharedOptions {
  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > 65535)
    throw new Error(`--port ${values.port} is not between 0 and 65535`);
  return {
    dataDirectory: resolveUserPath(requireValue("data-directory", values["data-directory"])),
    port,
    isLanEnabled: values.lan,
  };
}

function parseReceiveOptions(args: string[]): ReceiveOptions {
  const { values } = parseArgs({
    args,
    options: {
      ...SHARED_FLAGS,
      "output-directory": { type: "string" },
      "accept-all": { type: "boolean", default: false },
    },
  });
  return {
    ...parseSharedOptions(values),
    command: "receive",
    outputDirectory: resolveUserPath(requireValue("output-directory", values["output-directory"])),
    shouldAcceptAll: values["accept-all"],
  };
}

function parseSendOptions(args: string[]): SendOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { ...SHARED_FLAGS, host: { type: "string" } },
  });
  const host = values.host === "localhost" ? "127.0.0.1" : requireValue("host", values.host);
  if (parseIpv4(host) === null) throw new Error(`--host ${host} is not an IPv4 address`);
  if (positionals.length === 0) throw new Error("send needs at least one PATH");
  return {
    ...parseSharedOptions(values),
    command: "send",
    host,
    sourcePaths: positionals.map(resolveUserPath),
  };
}

export function parseCommandLine([command, ...args]: string[]): ReceiveOptions | SendOptions {
  if (command === "receive") return parseReceiveOptions(args);
  if (command === "send") return parseSendOptions(args);
  throw new Error(`Expected the command receive or send, got ${command ?? "none"}`);
}
