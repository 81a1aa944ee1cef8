import type { Page } from "playwright-core";
import { expect, it } from "vitest";

import {
  denyNotifications,
  offerFile,
  openIphone,
  showInvitationSettings,
  suspendAndReturn,
} from "./backgroundControls";
import { addConnectedDevice, clickButton, openPhone } from "./previewBrowser";

const DEVICE_NAME = "Kitchen tablet";

function acceptRequestOnDevice(page: Page) {
  return page.waitForFunction((name) => {
    const { sessions } = preview.devices[name];
    const [request] = sessions.requests.get();
    return request && sessions.answerRequest(request.id, "accept") !== null;
  }, DEVICE_NAME);
}

it("says so and turns the switch on when the first device is saved", async () => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, DEVICE_NAME);

  await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);

  await page.getByText("Background invitations are on.").waitFor();
  await showInvitationSettings(page);
  expect(await page.getByRole("switch", { name: "Background invitations" }).isChecked()).toBe(true);
});

it("leads to the system's settings when notifications are denied", async () => {
  const page = await openPhone();
  await denyNotifications(page);
  await showInvitationSettings(page);

  await page.getByText("invitations arrive only while Lanyard is open").waitFor();
  await page.getByRole("button", { name: "Open system settings" }).first().click();

  expect(await page.evaluate(() => preview.platform.permissions.settingsOpenCount)).toBe(1);
});

it.each([
  ["message", "chat"],
  ["fileOffer", "files"],
  ["missedCall", "call"],
] as const)("opens a tapped %s notification in the %s segment", async (kind, segment) => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, DEVICE_NAME);

  await page.evaluate((key) => preview.platform.notifications.tap(key), { kind, peerId });

  await page.waitForURL(/\/session/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toMatchObject({ peerId, segment });
});

it("connects back and opens the session when an expired invitation is tapped", async () => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, DEVICE_NAME);
  await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);
  await page.getByText("Background invitations are on.").waitFor();
  await page.evaluate((id) => preview.phone.sessions.disconnect(id), peerId);

  await page.evaluate((id) => preview.platform.notifications.tap({ kind: "invitation", peerId: id }), peerId);
  await acceptRequestOnDevice(page);

  await page.waitForURL(/\/session/);
  expect(new URL(page.url()).searchParams.get("peerId")).toBe(peerId);
});

it("hides the offer to reconnect during a call, whose button has the same position", async () => {
  const page = await openIphone();
  await addConnectedDevice(page, DEVICE_NAME);
  await suspendAndReturn(page);
  const otherPeerId = await addConnectedDevice(page, "Work phone");
  const bannerTitle = page.getByText(`Disconnected from ${DEVICE_NAME}`);
  await bannerTitle.waitFor();

  await page.evaluate((id) => preview.phone.calls.placeCall(id), otherPeerId);

  await page.getByRole("button", { name: "Return to the call with Work phone" }).waitFor();
  expect(await bannerTitle.count()).toBe(0);
});

it("reconnects and offers the interrupted file again with one tap after suspension", async () => {
  const page = await openIphone();
  await addConnectedDevice(page, DEVICE_NAME);
  await offerFile(page, DEVICE_NAME);
  await suspendAndReturn(page);

  await clickButton(page, "Reconnect and resume");
  await acceptRequestOnDevice(page);

  await page.getByText(`Disconnected from ${DEVICE_NAME}`).waitFor({ state: "hidden" });
  const offer = await page.waitForFunction(
    (name) => preview.devices[name].transfers.offers.get()[0],
    DEVICE_NAME,
  );
  expect(await offer.jsonValue()).toMatchObject({ firstNames: ["Notes.txt"] });
});
