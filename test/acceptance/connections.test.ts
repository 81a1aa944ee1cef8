import { expect, test } from "vitest";

import {
  connectDevices,
  createTestDevice,
  disconnectDevices,
  requestConnection,
} from "../support/testDevice";

test("acceptance check 3: a declined request fails as declined and leaves no session", async () => {
  const [phoneA, phoneB] = await Promise.all([createTestDevice(), createTestDevice()]);

  await connectDevices(phoneA, phoneB, "decline");

  expect(phoneA.sessions.attempts.get()).toMatchObject([
    { state: { status: "failed", failure: "declined" } },
  ]);
  expect(phoneA.sessions.active.get().size).toBe(0);
  expect(phoneB.sessions.active.get().size).toBe(0);
});

test("acceptance check 4: an unknown device is first time until it has been accepted", async () => {
  const [phoneA, phoneB] = await Promise.all([createTestDevice(), createTestDevice()]);

  const first = await requestConnection(phoneA, phoneB);
  phoneB.sessions.answerRequest(first.request.id, "accept");
  await first.result;
  await disconnectDevices(phoneA, phoneB);
  const second = await requestConnection(phoneA, phoneB);

  expect(first.request).toMatchObject({
    trust: { status: "new" },
    device: { fingerprint: phoneA.identity.fingerprint },
  });
  expect(second.request.trust.status).toBe("trusted");
});

test("acceptance check 9: a sixth connection fails with the connection limit", async () => {
  const phone = await createTestDevice();
  for (let index = 0; index < 5; index++) await connectDevices(phone, await createTestDevice());
  const sixthPhone = await createTestDevice();

  const result = await phone.sessions.connect({ kind: "address", endpoint: sixthPhone.endpoint });

  expect(result).toEqual({ status: "failed", failure: "connectionLimit" });
  expect(phone.sessions.active.get().size).toBe(5);
});
