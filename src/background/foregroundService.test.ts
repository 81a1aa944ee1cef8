import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createFakeForegroundService } from "../../dev/fakeBackgroundExecution";
import { startStalledTransfer } from "../../test/support/backgroundActivity";
import { connectCall } from "../../test/support/callDevice";
import { installFakeClock } from "../../test/support/fakeClock";
import { createFakeNetwork } from "../../test/support/fakeNetwork";
import { connectDevices, createTestDevice, requestConnection } from "../../test/support/testDevice";
import { waitUntil } from "../../test/support/waitUntil";
import { createStore } from "../common/store";
import { runForegroundService } from "./foregroundService";

async function createAndroidPhone() {
  const network = createFakeNetwork();
  const service = createFakeForegroundService();
  const phone = await createTestDevice({
    override: (_platform, address) => ({
      sockets: network.createSockets(address),
      backgroundExecution: service,
    }),
  });
  const other = await createTestDevice(network.deviceOptions);
  return { network, service, phone, other };
}

async function createConnectedAndroidPhone() {
  const devices = await createAndroidPhone();
  await connectDevices(devices.phone, devices.other);
  return devices;
}

describe("lifetime", () => {
  it("is stopped without a session or background invitations", async () => {
    const { service } = await createAndroidPhone();

    expect(service.status).toBeNull();
  });

  it("runs without locks while background invitations are on", async () => {
    const { service, phone } = await createAndroidPhone();

    await phone.invitations.setEnabled(true);
    expect(service.status).toMatchObject({ title: "Ready for invitations", holdsLocks: false });
    await phone.invitations.setEnabled(false);
    expect(service.status).toBeNull();
  });

  it("starts with the app when background invitations are on", async () => {
    const { service, phone } = await createAndroidPhone();
    await phone.invitations.setEnabled(true);

    await phone.restart();

    expect(service.status?.title).toBe("Ready for invitations");
  });

  it("keeps running without Wi-Fi, and says that it waits", async () => {
    const { service, phone } = await createAndroidPhone();
    await phone.invitations.setEnabled(true);

    phone.lanInterfaces.set([]);

    expect(service.status?.title).toBe("Waiting for Wi-Fi");
  });

  it("runs without locks while a session is active", async () => {
    const { service, phone, other } = await createConnectedAndroidPhone();
    expect(service.status).toMatchObject({ title: "Connected to 1 device", holdsLocks: false });

    phone.sessions.disconnect(other.id);

    expect(service.status).toBeNull();
  });

  it("runs from dialling to approval, because it cannot start in the background", async () => {
    const { service, phone, other } = await createAndroidPhone();
    const { result, request } = await requestConnection(phone, other);
    expect(service.status?.title).toBe("Connecting…");
    let stopCount = 0;
    service.stop = () => void (stopCount += 1);
    phone.appState.set("background");

    other.sessions.answerRequest(request.id, "accept");
    await result;

    expect(stopCount).toBe(0);
  });

  it("is requested again on return to the foreground", async () => {
    const { service, phone } = await createConnectedAndroidPhone();
    phone.appState.set("background");
    service.stop();

    phone.appState.set("foreground");

    expect(service.status?.title).toBe("Connected to 1 device");
  });

  it("leaves the listener and the session open in the background", async () => {
    const { network, phone, other } = await createConnectedAndroidPhone();

    phone.appState.set("background");

    await requestConnection(await createTestDevice(network.deviceOptions), phone);
    expect(phone.sessions.getSession(other.id)).toBeDefined();
  });
});

describe("during a transfer", () => {
  it("shows the progress and holds the locks", async () => {
    const { network, service, phone, other } = await createConnectedAndroidPhone();

    await startStalledTransfer(network, other, phone);

    await waitUntil(() => service.status?.progressPercent === 40);
    expect(service.status).toEqual({
      title: "Transferring files",
      body: "40% · 1\u00a0MB of 2.6\u00a0MB",
      progressPercent: 40,
      holdsLocks: true,
      usesMicrophone: false,
    });
  });

  it("releases the locks and removes the progress when the transfer stops", async () => {
    const { network, service, phone, other } = await createConnectedAndroidPhone();
    const batch = await startStalledTransfer(network, other, phone);
    await waitUntil(() => service.status?.holdsLocks);

    other.transfers.cancelBatch(batch.get()?.id ?? "");

    await waitUntil(() => !service.status?.holdsLocks);
    expect(service.status).toMatchObject({ title: "Connected to 1 device", progressPercent: null });
  });

  it("updates the progress once a second, with the latest value", async () => {
    installFakeClock();
    const phone = await createTestDevice();
    const service = createFakeForegroundService();
    const activity = { ...phone.transfers.activity.get(), isBusy: true, sendingCount: 1, totalBytes: 100 };
    const transferActivity = createStore(activity);
    onTestFinished(runForegroundService({ ...phone, transferActivity }, service));

    for (const transferredBytes of [10, 20, 30]) transferActivity.set({ ...activity, transferredBytes });
    await vi.advanceTimersByTimeAsync(1000);

    expect(service.updateCount).toBe(2);
    expect(service.status?.progressPercent).toBe(30);
  });
});

describe("during a call", () => {
  it("holds the locks but not the microphone while an incoming call rings", async () => {
    const { service, phone, other } = await createConnectedAndroidPhone();

    await other.calls.placeCall(phone.id);

    await waitUntil(() => phone.calls.current.get());
    expect(service.status).toMatchObject({ holdsLocks: true, usesMicrophone: false });
  });

  it("holds the locks and the microphone until the call ends", async () => {
    const { service, phone, other } = await createConnectedAndroidPhone();
    await connectCall(other, phone);
    expect(service.status).toMatchObject({
      title: "Call in progress",
      holdsLocks: true,
      usesMicrophone: true,
    });

    phone.calls.hangUp();

    expect(service.status).toMatchObject({ holdsLocks: false, usesMicrophone: false });
  });
});
