import { test } from "vitest";

import { addKnownDevice, clickSheetButton, swipeRowLeft, waitForNoToast } from "../browser/nearbyDevices";
import { addConnectedDevice, clickButton, openPhone, showSession } from "../browser/previewBrowser";
import { captureScreen } from "./captureScreen";

test("the empty Library", async () => {
  const page = await openPhone();
  await page.getByRole("tab", { name: "Library" }).click();
  await captureScreen(page, "library-empty");

  await clickButton(page, "New group");
  await captureScreen(page, "library-new-group");
  await page.getByLabel("Group name").fill("Home");
  await clickSheetButton(page, "Create group");
  await captureScreen(page, "library-empty-group");

  await clickButton(page, "New group");
  await page.getByLabel("Group name").fill("home ");
  await clickSheetButton(page, "Create group");
  await captureScreen(page, "library-new-group-error");
});

test("the Library with devices", async () => {
  const page = await openPhone();
  const peerIds = [await addConnectedDevice(page, "Kitchen tablet")];
  for (const name of ["Hallway tablet", "Work phone", "Meeting room whiteboard tablet", "Travel phone"])
    peerIds.push(await addKnownDevice(page, name));
  await page.evaluate(async (ids) => {
    const { library } = preview.phone;
    const [home, work] = ["Home", "Work", "Hiking club"].map((name) => library.createGroup(name).id);
    [home, home, work, work, null].forEach((groupId, index) =>
      library.editDevice(ids[index], { nickname: "", groupId }),
    );
    await preview.devices["Work phone"].sessions.stop();
    await preview.devices["Travel phone"].sessions.stop();
  }, peerIds);
  await page.getByRole("tab", { name: "Library" }).click();
  await waitForNoToast(page);
  await captureScreen(page, "library-devices");

  await swipeRowLeft(page, "Hallway tablet");
  await captureScreen(page, "library-swipe");

  await clickButton(page, "Edit Kitchen tablet");
  await captureScreen(page, "library-edit-device");
  await clickSheetButton(page, "Delete from Library");
  await captureScreen(page, "library-delete-device");
  await clickSheetButton(page, "Cancel");

  await clickButton(page, "Options for Work");
  await captureScreen(page, "library-group-menu");
  await clickSheetButton(page, "Delete group");
  await captureScreen(page, "library-delete-group");
  await clickSheetButton(page, "Cancel");

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "library-devices-small");
});

test("the offer to save a device", async () => {
  const page = await openPhone();
  await showSession(page, await addConnectedDevice(page, "Kitchen tablet"), "files");
  await captureScreen(page, "library-save-offer");
});
