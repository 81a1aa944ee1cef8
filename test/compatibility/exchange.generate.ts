import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { it, vi } from "vitest";

import { deriveSessionKeys } from "../../src/protocol/handshake";
import { connectCall, waitForCallState } from "../support/callDevice";
import { deliverText } from "../support/chatHelpers";
import { createFakeNetwork, FakeSocket } from "../support/fakeNetwork";
import { recordReceivedTokens } from "../support/savedDevicePair";
import { connectDevices, disconnectDevices } from "../support/testDevice";
import { completeTransfer, waitForOffer, waitForState } from "../support/transferHelpers";
import { waitUntil } from "../support/waitUntil";
import { createFixtureDevice, createFixtureSource, setFixtureTime } from "./fixtureDevices";
import { EXCHANGE_FIXTURE_PATH } from "./fixturePaths";

vi.mock("../../src/protocol/handshake", { spy: true });

function getSessionPrivateKey(role: string) {
  const [, , privateKey] = vi.mocked(deriveSessionKeys).mock.calls.find((call) => call[0] === role);
  return Buffer.from(privateKey).toString("hex");
}

it("records the version 1 exchange", async () => {
  setFixtureTime();
  // A heartbeat would land at a different position in each recording.
  vi.useFakeTimers({ toFake: ["Date", "setInterval", "clearInterval"] });
  const write = vi.spyOn(FakeSocket.prototype, "write");
  const network = createFakeNetwork();
  const phone = await createFixtureDevice(network, "Fixture phone", 1);
  const tablet = await createFixtureDevice(network, "Kitchen tablet", 2);
  phone.pets.setSpecies("rabbit");
  phone.pets.giveFood("carrot");
  tablet.pets.setSpecies("cat");

  const tokens = recordReceivedTokens(phone);
  await connectDevices(phone, tablet, "acceptAndSave");
  await waitUntil(() => tokens.length > 0);
  await deliverText(phone, tablet, "Hello 👋");
  await completeTransfer(phone, tablet, [createFixtureSource(phone, "sent.txt", "sent bytes")]);
  phone.transfers.send([tablet.id], [createFixtureSource(phone, "declined.txt", "sent bytes")]);
  tablet.transfers.declineOffer((await waitForOffer(tablet)).id);
  await waitForState(phone, tablet, "cancelled");
  await connectCall(phone, tablet);
  phone.calls.hangUp();
  await waitForCallState(tablet, "ended");
  await disconnectDevices(phone, tablet);

  const listWrites = (address: string) =>
    write.mock.calls
      .filter((_call, index) => write.mock.contexts[index].localAddress === address)
      .map(([parts]) => Buffer.concat(parts).toString("base64"));
  const exchange = {
    tlsPublicKey: Buffer.from(network.getSocket(phone, tablet).serverPublicKey).toString("hex"),
    initiator: { sessionPrivateKey: getSessionPrivateKey("initiator"), writes: listWrites(phone.address) },
    responder: { sessionPrivateKey: getSessionPrivateKey("responder"), writes: listWrites(tablet.address) },
  };
  mkdirSync(path.dirname(EXCHANGE_FIXTURE_PATH), { recursive: true });
  // The flag refuses to replace an existing fixture.
  writeFileSync(EXCHANGE_FIXTURE_PATH, `${JSON.stringify(exchange, null, 2)}\n`, { flag: "wx" });
});
