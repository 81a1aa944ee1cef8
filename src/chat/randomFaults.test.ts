import * as fc from "fast-check";
import { expect, it } from "vitest";

import { listMessages, sendPhoto } from "../../test/support/chatHelpers";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { connectDevices, createConnectedDevices } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";

const EVENTS = [
  "text",
  "text",
  "reply",
  "photo",
  "yield",
  "yield",
  "yield",
  "drop",
  "connect",
  "restart",
] as const;
const schedules = await fc.sample(fc.array(fc.constantFrom(...EVENTS), { minLength: 30, maxLength: 40 }), {
  seed: 1,
  numRuns: 6,
});

it.each(schedules.map((events, index) => ({ events, index })))(
  "delivers every message exactly once and in order under random schedule $index",
  async ({ events }) => {
    const network = createFakeNetwork();
    const devices = await createConnectedDevices(network.deviceOptions, network.deviceOptions);
    const first = devices[0];
    let second = devices[1];
    const sentIds = { first: [] as string[], second: [] as string[] };
    const dropConnection = () => network.getSocket(first, second).drop();
    const connectIfNeeded = () => first.sessions.getSession(second.id) ?? connectDevices(first, second);

    for (const event of events) {
      if (event === "text") sentIds.first.push(first.chat.sendText(second.id, "Text").id);
      if (event === "reply") sentIds.second.push(second.chat.sendText(first.id, "Reply").id);
      if (event === "photo") sentIds.first.push((await sendPhoto(first, second)).id);
      if (event === "yield") await new Promise((resolve) => setImmediate(resolve));
      if (event === "drop" || event === "restart") dropConnection();
      if (event === "restart") second = await second.restart();
      if (event === "connect") await connectIfNeeded();
    }
    await connectIfNeeded();
    await waitUntil(() =>
      [...listMessages(first, second), ...listMessages(second, first)].every(
        ({ status }) => status === "delivered",
      ),
    );

    const listReceivedIds = (...pair: Parameters<typeof listMessages>) =>
      listMessages(...pair).flatMap(({ direction, id }) => (direction === "in" ? [id] : []));
    expect({ first: listReceivedIds(second, first), second: listReceivedIds(first, second) }).toEqual(
      sentIds,
    );
  },
);
