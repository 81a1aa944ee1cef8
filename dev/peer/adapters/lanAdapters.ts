import { networkInterfaces } from "node:os";

import { Bonjour, type Service } from "bonjour-service";

import { getErrorCode, type Logger } from "../../../src/common/logger";
import { createStore } from "../../../src/common/store";
import type { LanInterface } from "../../../src/platform/lanMonitor";
import type { ServicePlatform } from "../../../src/platform/platform";
import type { ResolvedService, ServiceDiscovery } from "../../../src/platform/serviceDiscovery";
import { parseIpv4 } from "../../../src/sessions/lanAddresses";
import { createNodeSockets } from "./nodeSockets";

const SERVICE_TYPE = { type: "lanyard", protocol: "tcp" } as const;

/** Tunnels, cellular modems and container bridges. */
const NON_LAN_INTERFACE_NAME = /^(u?tun|tap|wg|ppp|ipsec|tailscale|zt|ww|docker|br-|veth|virbr)/i;

function listLanInterfaces(): LanInterface[] {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !NON_LAN_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address, cidr }) => ({
      kind: "ethernet",
      address,
      prefixLength: Number(cidr?.split("/")[1] ?? 32),
    }));
}

function toResolvedService({ name, port, txt, addresses }: Service): ResolvedService {
  return {
    instanceName: name,
    port,
    txt: txt ?? {},
    host: addresses?.find((address) => parseIpv4(address) !== null) ?? null,
  };
}

function createBonjourDiscovery(logger: Logger): ServiceDiscovery {
  let bonjour: Bonjour | undefined;
  const logError = (error: unknown): void =>
    logger.warn(`Sending an mDNS response failed: ${getErrorCode(error)}`);
  // The multicast socket opens on first use, so the send command never opens it.
  const getBonjour = (): Bonjour => (bonjour ??= new Bonjour({}, logError));
  return {
    publish({ instanceName, port, txt }) {
      const service = getBonjour().publish({ ...SERVICE_TYPE, name: instanceName, port, txt });
      return () => service.stop?.();
    },
    browse({ onResolved, onRemoved }) {
      const reportService = (service: Service): void => onResolved(toResolvedService(service));
      const browser = getBonjour().find(SERVICE_TYPE, reportService);
      browser.on("txt-update", reportService);
      browser.on("down", (service) => onRemoved(service.name));
      return () => browser.stop();
    },
  };
}

/** The adapters that `--lan` selects. Interfaces are listed once, at start-up. */
export function createLanAdapters(
  logger: Logger,
): Pick<ServicePlatform, "sockets" | "lanMonitor" | "serviceDiscovery"> {
  return {
    sockets: createNodeSockets("0.0.0.0"),
    lanMonitor: createStore(listLanInterfaces()),
    serviceDiscovery: createBonjourDiscovery(logger),
  };
}
