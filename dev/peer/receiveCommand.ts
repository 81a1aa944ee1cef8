import type { ReadableStore } from "../../src/common/store";
import { formatEndpoint } from "../../src/sessions/formatEndpoint";
import type { IncomingRequest } from "../../src/sessions/sessionTypes";
import type { ReceiveOptions } from "./commandLine";
import { createPeerServices } from "./createPeerServices";
import { formatStoppedBatch } from "./failureMessages";
import { askConfirmation, formatDevice, formatSelection } from "./terminal";

const TRUST_LABELS = { new: "first time", trusted: "trusted", changed: "FINGERPRINT CHANGED" };

/** Calls `handleItem` once for each item that enters `queue`. */
function watchQueue<Item extends { id: string }>(
  queue: ReadableStore<readonly Item[]>,
  handleItem: (item: Item) => Promise<void>,
): void {
  let knownIds = new Set<string>();
  queue.subscribe((items) => {
    const newItems = items.filter(({ id }) => !knownIds.has(id));
    knownIds = new Set(items.map(({ id }) => id));
    for (const item of newItems) void handleItem(item);
  });
}

/** Runs until the process is stopped. */
export async function runReceiveCommand(options: ReceiveOptions): Promise<void> {
  const services = await createPeerServices(options);
  const { identity, platform, sessions, transfers } = services;
  const askUnlessAcceptingAll = async (question: string): Promise<boolean> =>
    options.shouldAcceptAll || askConfirmation(question);

  function confirmRequest({ device, trust }: IncomingRequest): Promise<boolean> {
    const question = `Accept a connection from ${formatDevice(device)}, ${TRUST_LABELS[trust.status]}?`;
    // --accept-all never replaces a stored fingerprint.
    return trust.status === "changed" ? askConfirmation(question) : askUnlessAcceptingAll(question);
  }

  watchQueue(sessions.requests, async (request) => {
    const isAccepted = await confirmRequest(request);
    const session = sessions.answerRequest(request.id, isAccepted ? "accept" : "decline");
    if (session) console.log(`Connected to ${formatDevice(request.device)}`);
    else if (isAccepted) console.log("The request has expired or was cancelled");
  });
  watchQueue(transfers.offers, async (offer) => {
    const isAccepted = await askUnlessAcceptingAll(
      `Accept ${formatSelection(offer)} (${offer.firstNames.join(", ")})?`,
    );
    if (isAccepted) transfers.acceptOffer(offer.id);
    else transfers.declineOffer(offer.id);
  });
  transfers.onBatchSettled((batch) => {
    if (batch.state === "done") console.log(`Received and verified ${formatSelection(batch)}`);
    else console.log(formatStoppedBatch(batch));
  });
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void services.dispose().then(() => process.exit()));
  }

  await services.start();
  const port = sessions.listeningPort.get();
  if (port === null) throw new Error("No LAN interface is available to listen on");
  const endpoints = platform.lanMonitor.get().map(({ address }) => formatEndpoint({ host: address, port }));
  const device = formatDevice({ name: identity.displayName.get(), fingerprint: identity.fingerprint });
  if (options.port !== 0 && port !== options.port) console.log(`Port ${options.port} is not available`);
  console.log(`Listening on ${endpoints.join(", ")} as ${device}`);
  console.log(`Saving files to ${options.outputDirectory}`);
}
