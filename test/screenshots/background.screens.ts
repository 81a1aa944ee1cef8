import { it } from "vitest";

import {
  denyNotifications,
  offerFile,
  openIphone,
  showInvitationSettings,
  suspendAndReturn,
} from "../browser/backgroundControls";
import { addConnectedDevice, openPhone, showSession } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

it("captures the setting on Android", async () => {
  const page = await openPhone();
  await showInvitationSettings(page);
  await captureScreen(page, "background-setting-off");

  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);
  await page.getByText("Background invitations are on.").waitFor();
  await captureScreen(page, "background-setting-turned-on");
});

it("captures the setting on iOS", async () => {
  const page = await openIphone();
  await showInvitationSettings(page);
  await page.getByRole("switch", { name: "Background invitations" }).click();
  await captureScreen(page, "background-setting-ios");

  await denyNotifications(page);
  await captureScreen(page, "background-setting-denied");
});

it("captures the offer to reconnect and resume", async () => {
  const page = await openIphone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await offerFile(page, "Kitchen tablet");
  await page.getByRole("tab", { name: "Connections" }).click();
  await suspendAndReturn(page);
  await page.getByRole("button", { name: "Reconnect and resume" }).waitFor();
  await captureScreen(page, "background-reconnect-resume");

  await showSession(page, peerId, "files");
  await captureScreen(page, "background-reconnect-session");
});

it("captures the offer to reconnect with a long name on a small phone", async () => {
  const page = await openIphone();
  await page.setViewportSize({ width: 320, height: 568 });
  await addConnectedDevice(page, "Conference room display tablet");
  await suspendAndReturn(page);
  await captureScreen(page, "background-reconnect-small");
});

it("captures the offer to reconnect several devices", async () => {
  const page = await openIphone();
  await addConnectedDevice(page, "Kitchen tablet");
  await addConnectedDevice(page, "Work phone");
  await suspendAndReturn(page);
  await captureScreen(page, "background-reconnect-several");
});
