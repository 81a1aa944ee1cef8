import { createContext, useContext } from "react";

import type { Platform } from "../platform/platform";
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- A type only, so that one provider can serve every feature.
import type { Services } from "../shell/createServices";

export interface AppServices extends Services {
  platform: Platform;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
