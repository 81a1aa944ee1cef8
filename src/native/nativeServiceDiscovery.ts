import Zeroconf, { type ZeroconfError } from "react-native-zeroconf";

import type { Logger } from "../common/logger";
import type { ServiceDiscovery } from "../platform/serviceDiscovery";

/** `_lanyard._tcp`, which NSBonjourServices in app.json must list. */
export const SERVICE_TYPE = { type: "lanyard", protocol: "tcp" };

export interface NativeServiceDiscovery extends ServiceDiscovery {
  /** True after the first `browse`, which makes iOS show its local network prompt. */
  hasBrowsed(): boolean;
}

export function createNativeServiceDiscovery(logger: Logger): NativeServiceDiscovery {
  let hasBrowsed = false;
  const publisher = new Zeroconf();
  // An instance that never scans would store the services of every other instance's scan.
  publisher.removeDeviceListeners();

  function logFailure(operation: string, { domain, code }: ZeroconfError): void {
    logger.warn(`DNS-SD ${operation} failed with ${domain} code ${code}`);
  }

  return {
    hasBrowsed: () => hasBrowsed,

    publish({ instanceName, port, txt }) {
      const publication = publisher
        .publishService({ ...SERVICE_TYPE, name: instanceName, port, txt })
        .catch((error) => {
          logFailure("publish", error);
          return null;
        });
      // The library can withdraw only a completed registration, under the name that the system assigned.
      return () =>
        void publication
          .then((service) => service && publisher.unpublishService(service.name))
          .catch((error) => logFailure("unpublish", error));
    },

    browse({ onResolved, onRemoved, onError }) {
      hasBrowsed = true;
      // Each instance has its own scan id, so late events of an earlier browse are ignored.
      const browser = new Zeroconf();
      browser.on("resolved", ({ name, port, txt, ipv4 }) =>
        onResolved({ instanceName: name, port, txt, host: ipv4[0] ?? null }),
      );
      browser.on("remove", onRemoved);
      browser.on("error", (error) => {
        // An error with serviceName concerns one record, and the browse continues.
        if (error.serviceName === undefined) onError(error);
      });
      browser.scan(SERVICE_TYPE);
      return () => {
        browser.removeDeviceListeners();
        browser.stop();
      };
    },
  };
}
