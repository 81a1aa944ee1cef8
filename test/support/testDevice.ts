import path from "node:path";

import { onTestFinished } from "vitest";

import type { FakeAdapters } from "../../dev/createFakeAdapters";
import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { createStore, type Store } from "../../src/common/store";
import type { LanInterface } from "../../src/platform/lanMonitor";
import type { ServicePlatform } from "../../src/platform/platform";
import type { Endpoint } from "../../src/platform/sockets";
import type { RequestAnswer } from "../../src/sessions/sessionTypes";
import { createServices, type ServiceOptions, type Services } from "../../src/shell/createServices";
import { createLoopbackAddress } from "./loopbackAddress";
import { createTemporaryDirectory } from "./temporaryDirectory";
import { waitUntil } from "./waitUntil";

export interface TestDeviceOptions extends ServiceOptions {
  name?: string;
  address?: string;
  /** The `directory` of an earlier device, to start with its keys and data. */
  directory?: string;
  /** Replaces adapters of the Node platform. */
  override?(platform: ServicePlatform, address: string): Partial<ServicePlatform>;
}

export interface TestDevice
  extends Services, Pick<FakeAdapters, "appState" | "permissions" | "notifications"> {
  /** The id under which other devices store this one. */
  id: string;
  address: string;
  endpoint: Endpoint;
  directory: string;
  logLines: string[];
  lanInterfaces: Store<readonly LanInterface[]>;
  /** Disposes of this device and starts another on the same data. */
  restart(changes?: TestDeviceOptions): Promise<TestDevice>;
}

/** Starts the real services on TLS, files and SQLite. They are disposed of when the current test ends. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const {
    name = "Test phone",
    address = createLoopbackAddress(),
    directory = createTemporaryDirectory(),
  } = options;
  const logLines: string[] = [];
  const lanInterfaces = createStore<readonly LanInterface[]>([{ kind: "wifi", address, prefixLength: 8 }]);
  const platform = {
    ...createNodePlatform({
      dataDirectory: path.join(directory, "data"),
      outputDirectory: path.join(directory, "output"),
      address,
    }),
    lanMonitor: lanInterfaces,
    logger: { warn: (message: string) => logLines.push(message) },
  };

  const services = await createServices({ ...platform, ...options.override?.(platform, address) }, options);
  let disposal: Promise<void> | undefined;
  const dispose = () => (disposal ??= services.dispose());
  onTestFinished(dispose);
  await services.identity.setDisplayName(name);
  await services.start();

  return {
    ...services,
    id: services.identity.deviceId,
    address,
    endpoint: { host: address, port: services.sessions.listeningPort.get() ?? 0 },
    directory,
    logLines,
    lanInterfaces,
    appState: platform.appState,
    permissions: platform.permissions,
    notifications: platform.notifications,
    dispose,
    async restart(changes) {
      await dispose();
      return createTestDevice({ ...options, name, address, directory, ...changes });
    },
  };
}

/** Dials `responder` by address, and resolves when the request has reached its queue. */
export async function requestConnection(initiator: TestDevice, responder: TestDevice) {
  const result = initiator.sessions.connect({ kind: "address", endpoint: responder.endpoint });
  const request = await waitForRequest(initiator, responder);
  return { result, request };
}

export function waitForRequest(initiator: TestDevice, responder: TestDevice) {
  return waitUntil(() =>
    responder.sessions.requests
      .get()
      .find(({ device }) => device.fingerprint === initiator.identity.fingerprint),
  );
}

export async function connectDevices(
  initiator: TestDevice,
  responder: TestDevice,
  answer: RequestAnswer = "accept",
) {
  const { result, request } = await requestConnection(initiator, responder);
  responder.sessions.answerRequest(request.id, answer);
  return result;
}

export async function createConnectedDevices(
  firstOptions?: TestDeviceOptions,
  secondOptions?: TestDeviceOptions,
) {
  const first = await createTestDevice({ name: "Phone A", ...firstOptions });
  const second = await createTestDevice({ name: "Phone B", ...secondOptions });
  await connectDevices(first, second);
  return [first, second] as const;
}

export async function disconnectDevices(first: TestDevice, second: TestDevice) {
  first.sessions.disconnect(second.id);
  await waitUntil(() => !second.sessions.getSession(first.id));
}
