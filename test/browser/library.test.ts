import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { waitUntil } from "../support/waitUntil";
import {
  addKnownDevice,
  clickSheetButton,
  excludeHiddenTabs,
  getDeviceRow,
  swipeRowLeft,
  waitForNoSheet,
  waitForSheetText,
} from "./nearbyDevices";
import { addConnectedDevice, clickButton, openPhone, showSession } from "./previewBrowser";

const EMPTY_MESSAGE = "Save devices you connect to often.";

async function openLibraryWithTablet() {
  const page = await openPhone();
  await addKnownDevice(page, "Tablet", { isSaved: true });
  await page.getByRole("tab", { name: "Library" }).click();
  return page;
}

async function createGroup(page: Page, name: string) {
  await clickButton(page, "New group");
  await page.getByLabel("Group name").fill(name);
  await clickSheetButton(page, "Create group");
}

function waitForHeadings(page: Page, expectedNames: string[]) {
  return waitUntil(async () => {
    // FlashList positions recycled cells absolutely, so the document's order is not the visible one.
    const names = await excludeHiddenTabs(page.getByRole("heading")).evaluateAll((headings) =>
      headings
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((heading) => heading.textContent),
    );
    return names.join() === ["Library", ...expectedNames].join();
  });
}

test("a fresh install shows the Library's empty state", async () => {
  const page = await openPhone();

  await page.getByRole("tab", { name: "Library" }).click();

  await page.getByText(EMPTY_MESSAGE).waitFor();
});

test("a device moves into a new group, and back to Ungrouped when the group is deleted", async () => {
  const page = await openLibraryWithTablet();
  await createGroup(page, "Home");
  await waitForHeadings(page, ["Home", "Ungrouped"]);

  await clickButton(page, "Edit Tablet");
  await page.getByLabel("Nickname").fill("Kitchen");
  await page.getByRole("radio", { name: "Home" }).click();
  await clickSheetButton(page, "Save");
  await waitForHeadings(page, ["Home"]);

  await clickButton(page, "Options for Home");
  await clickSheetButton(page, "Delete group");
  await clickSheetButton(page, "Delete");

  await waitForHeadings(page, ["Ungrouped"]);
  await getDeviceRow(page, "Kitchen").waitFor();
});

test("a group moves up and is renamed", async () => {
  const page = await openLibraryWithTablet();
  await page.evaluate(() => ["Home", "Work"].forEach((name) => preview.phone.library.createGroup(name)));

  await clickButton(page, "Options for Work");
  await clickSheetButton(page, "Move up");
  await waitForNoSheet(page);
  await clickButton(page, "Options for Work");
  await clickSheetButton(page, "Rename");
  await page.getByLabel("Group name").fill("Office");
  await clickSheetButton(page, "Save");

  await waitForHeadings(page, ["Office", "Home", "Ungrouped"]);
});

test("a duplicate group name is refused and stays in the field", async () => {
  const page = await openLibraryWithTablet();
  await page.evaluate(() => preview.phone.library.createGroup("Home"));

  await createGroup(page, "home ");

  await waitForSheetText(page, "You already have a group with this name.");
  expect(await page.getByLabel("Group name").inputValue()).toBe("home ");
});

test("a group created while editing a device becomes its group", async () => {
  const page = await openLibraryWithTablet();
  await clickButton(page, "Edit Tablet");

  await clickSheetButton(page, "New group");
  await page.getByLabel("Group name").fill("Home");
  await clickSheetButton(page, "Create group");
  await clickSheetButton(page, "Save");

  await waitForHeadings(page, ["Home"]);
});

test("swiping a device deletes it after confirmation, without dialling it", async () => {
  const page = await openLibraryWithTablet();

  await swipeRowLeft(page, "Tablet");
  await page.getByText("Delete", { exact: true }).click();
  await clickSheetButton(page, "Delete");

  await page.getByText(EMPTY_MESSAGE).waitFor();
  expect(await page.evaluate(() => preview.phone.sessions.attempts.get())).toEqual([]);
});

test("a tap closes a swiped row, and the next tap reconnects", async () => {
  const page = await openLibraryWithTablet();
  const row = getDeviceRow(page, "Tablet");
  await swipeRowLeft(page, "Tablet");

  await row.click({ position: { x: 250, y: 20 } });
  await waitUntil(async () => (await row.boundingBox())?.x === 0);
  expect(await page.evaluate(() => preview.phone.sessions.attempts.get())).toEqual([]);
  await row.click();

  await waitForSheetText(page, "Waiting for approval…");
});

test("the offer after a first connection saves the device", async () => {
  const page = await openPhone();
  await showSession(page, await addConnectedDevice(page, "Tablet"), "files");

  await clickButton(page, "Save");

  await page.getByText("Save this device?").waitFor({ state: "detached" });
  expect(await page.evaluate(() => [...preview.phone.peers.all.get().values()])).toMatchObject([
    { name: "Tablet", savedDevice: { groupId: null } },
  ]);
});
