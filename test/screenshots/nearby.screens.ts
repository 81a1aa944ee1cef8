import { test } from "vitest";

import {
  addKnownDevice,
  addNearbyDevices,
  clickSheetButton,
  getDeviceRow,
  openConnectLink,
  replaceStoredFingerprint,
  waitForNoToast,
} from "../browser/nearbyDevices";
import { addConnectedDevice, clickButton, openPhone } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

test("the states of an empty Nearby tab", async () => {
  const page = await openPhone();
  await page.evaluate(() => preview.phone.discovery.refresh());
  await captureScreen(page, "nearby-searching");

  await page.getByText("No devices found.").waitFor();
  await captureScreen(page, "nearby-empty");

  await clickButton(page, "Can’t find a device?");
  await captureScreen(page, "nearby-help");
  await clickSheetButton(page, "Show my code");
  await captureScreen(page, "nearby-code");
  await clickSheetButton(page, "Done");

  await page.evaluate(() => preview.phone.discovery.isEnabled.set(false));
  await captureScreen(page, "nearby-off");
  await clickButton(page, "Turn on discovery");

  for (const status of ["undetermined", "denied"] as const) {
    await page.evaluate((permissionStatus) => {
      preview.platform.permissions.statuses.localNetwork = permissionStatus;
      return preview.phone.discovery.refresh();
    }, status);
    await captureScreen(page, `nearby-permission-${status}`);
  }

  await page.evaluate(() => preview.platform.lanMonitor.set([]));
  await captureScreen(page, "nearby-no-wifi");
});

test("the Nearby list and its sheets", async () => {
  const page = await openPhone();
  await addConnectedDevice(page, "Kitchen tablet");
  await addKnownDevice(page, "Work phone", { isSaved: true });
  await replaceStoredFingerprint(page, await addKnownDevice(page, "Studio laptop"));
  await addNearbyDevices(page, ["Travel phone", "リビングのタブレット", "Meeting room whiteboard tablet"]);
  await getDeviceRow(page, "Travel phone").waitFor();
  await waitForNoToast(page);
  await captureScreen(page, "nearby-devices");

  await clickButton(page, "Sort by: Saved first");
  await captureScreen(page, "nearby-sort");
  await page.getByRole("radio", { name: "Name" }).click();

  await clickButton(page, "Connect by IP");
  await captureScreen(page, "nearby-connect-by-ip");
  await page.getByLabel("IP address").fill("192.168.1.300");
  await clickSheetButton(page, "Connect");
  await captureScreen(page, "nearby-connect-by-ip-error");
  await page.mouse.click(195, 40);

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "nearby-devices-small");
});

test("the connect link", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Kitchen tablet"]);

  await openConnectLink(page, "Kitchen tablet");
  await page.getByRole("button", { name: "Connect", exact: true, disabled: false }).waitFor();
  await captureScreen(page, "connect-link");

  await openConnectLink(page, "Kitchen tablet", { port: "0" });
  await captureScreen(page, "connect-link-malformed");

  const fingerprint = await page.evaluate(() => preview.phone.identity.fingerprint);
  await openConnectLink(page, "Kitchen tablet", { fingerprint });
  await captureScreen(page, "connect-link-own");
});
