import { expect, test } from "vitest";

import { getBox } from "./chatSteps";
import {
  addNearbyDevices,
  clickSheetButton,
  getDeviceRow,
  requestFromDevice,
  waitForNoSheet,
} from "./nearbyDevices";
import { addConnectedDevice, clickButton, openPhone } from "./previewBrowser";

test("a sheet hides the screen from screen readers until it closes", async () => {
  const page = await openPhone();

  await clickButton(page, "Show my code");
  await page.getByRole("tablist").waitFor({ state: "detached" });
  await clickSheetButton(page, "Done");
  await waitForNoSheet(page);

  expect(await page.getByRole("tablist").count()).toBe(1);
});

test("a sheet hides an earlier sheet from screen readers", async () => {
  const page = await openPhone();
  await addNearbyDevices(page, ["Travel phone"]);
  await clickButton(page, "Connect by IP");

  await requestFromDevice(page, "Travel phone");

  await expect
    .poll(() => page.getByRole("dialog").allTextContents(), { timeout: 15_000 })
    .toEqual([expect.stringContaining("First time")]);
});

test("a touch on a toast reaches the control beneath it", async () => {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await waitForNoSheet(page);
  const button = await getBox(page.getByRole("button", { name: "Connect by IP" }));
  await page.evaluate((id) => preview.phone.peers.saveDevice(id), peerId);
  await page.getByRole("alert").waitFor();

  await page.mouse.click(button.x + button.width / 2, button.y + button.height / 2);

  expect(await page.getByRole("alert").count()).toBe(0);
  await page.getByLabel("IP address").waitFor();
});

test("the last row of a tab scrolls clear of the minimised call", async () => {
  const page = await openPhone();
  await page.setViewportSize({ width: 320, height: 568 });
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await addNearbyDevices(page, ["Office laptop", "Studio phone", "Travel phone", "Work phone"]);
  await page.evaluate((id) => preview.phone.calls.placeCall(id), peerId);
  const callButton = await getBox(page.getByRole("button", { name: /^Return to/ }));

  await getDeviceRow(page, "Kitchen tablet").hover();
  await page.mouse.wheel(0, 2000);

  await expect
    .poll(
      async () => {
        const { y, height } = await getBox(page.getByRole("button", { name: "Can’t find a device?" }));
        return y + height;
      },
      { timeout: 15_000 },
    )
    .toBeLessThanOrEqual(callButton.y);
});
