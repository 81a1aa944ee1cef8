import { expect, test } from "vitest";

import { addConnectedDevice, clickButton, openPhone, showSession } from "./previewBrowser";

async function openConnections() {
  const page = await openPhone();
  const peerId = await addConnectedDevice(page, "Kitchen tablet");
  await page.getByRole("tab", { name: "Connections" }).click();
  return { page, peerId };
}

test("the unread count shows on the row and on the tab", async () => {
  const { page } = await openConnections();

  await page.evaluate(() => {
    for (const text of ["One", "Two"])
      preview.devices["Kitchen tablet"].chat.sendText(preview.phone.identity.deviceId, text);
  });
  await page.getByRole("button", { name: "Kitchen tablet, 2 unread messages, Two" }).waitFor();

  expect(await page.getByRole("tab", { name: "Connections" }).getAttribute("aria-label")).toBe(
    "Connections, 2 unread messages",
  );
});

test("a row shows the nickname", async () => {
  const { page, peerId } = await openConnections();

  await page.evaluate((id) => preview.phone.peers.saveDevice(id, { nickname: "Downstairs" }), peerId);

  expect(await page.getByRole("button", { name: /^Disconnect Downstairs/ }).getAttribute("aria-label")).toBe(
    "Disconnect Downstairs",
  );
});

test("a disconnected device stays under Recent, and its session offers Reconnect", async () => {
  const { page } = await openConnections();
  await clickButton(page, "Disconnect Kitchen tablet");
  await page.getByRole("heading", { name: "Recent" }).waitFor();

  await clickButton(page, "Kitchen tablet, Not connected");
  await clickButton(page, "Reconnect");

  const countRequests = () =>
    page.evaluate(() => preview.devices["Kitchen tablet"].sessions.requests.get().length);
  await expect.poll(countRequests).toBe(1);
});

test("the session's menu saves the device", async () => {
  const { page, peerId } = await openConnections();
  await clickButton(page, "Kitchen tablet, Connected");

  await clickButton(page, "More options");
  await clickButton(page, "Save to Library");

  expect(await page.evaluate((id) => preview.phone.peers.getPeer(id)?.savedDevice, peerId)).toMatchObject({
    groupId: null,
  });
});

test("the session's menu asks before disconnecting during a call", async () => {
  const { page, peerId } = await openConnections();
  await clickButton(page, "Kitchen tablet, Connected");
  await page.evaluate((id) => preview.phone.calls.placeCall(id), peerId);

  await clickButton(page, "More options");
  await clickButton(page, "Disconnect");

  await page.getByRole("heading", { name: "Disconnect Kitchen tablet?" }).waitFor();
  expect(await page.evaluate(() => preview.phone.sessions.active.get().size)).toBe(1);
});

test("a link to an unknown device leads on to Nearby", async () => {
  const page = await openPhone();
  await page.getByRole("tab", { name: "Settings" }).click();
  await showSession(page, "unknown", "files");

  await clickButton(page, "Find nearby devices");

  await page.getByRole("tab", { name: "Nearby", selected: true }).waitFor();
  expect(await page.getByText("This device isn’t here").count()).toBe(0);
});
