import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { openPetSheet, waitForPetFields } from "./petSheet";
import {
  addConnectedDevice,
  clickButton,
  connectTabs,
  launchBrowser,
  openPhone,
  openTab,
} from "./previewBrowser";

const PEER_NAME = "Kitchen tablet";
const PEER_CARD = "Kitchen tablet’s pet";

/** Returns a function that tells whether an element matching `selector` has appeared since this call. */
async function observeSelector(page: Page, selector: string) {
  const observation = await page.evaluateHandle((observedSelector) => {
    const result = { hasAppeared: false };
    new MutationObserver(() => {
      result.hasAppeared ||= document.querySelector(observedSelector) !== null;
    }).observe(document.body, { childList: true, subtree: true });
    return result;
  }, selector);
  return () => observation.evaluate(({ hasAppeared }) => hasAppeared);
}

test("a species and a meal chosen on one phone appear on the other", async () => {
  const browser = await launchBrowser();
  const phone = await openTab(browser, { name: "My phone" });
  const tablet = await openTab(browser, { name: PEER_NAME });
  await tablet.evaluate(() => preview.phone.pets.setSpecies("cat"));
  const { initiatorId, responderId } = await connectTabs(phone, tablet);
  await openPetSheet(phone, responderId);
  await openPetSheet(tablet, initiatorId);
  await waitForPetFields(phone, PEER_CARD, ["Species: Cat", "Mood: Calm", "Food: None yet"]);

  await tablet.getByRole("radio", { name: "Rabbit" }).click();
  await clickButton(tablet, "Carrot");

  const fields = ["Species: Rabbit", "Life stage: Baby", "Mood: Happy", "Food: Carrot"];
  await waitForPetFields(tablet, "Your pet", fields);
  await waitForPetFields(phone, PEER_CARD, fields);
  expect(await tablet.getByRole("radio", { checked: true }).innerText()).toBe("Rabbit");
});

test("a disconnected friend's pet stays visible and is sleepy", async () => {
  const page = await openPhone();
  await openPetSheet(page, await addConnectedDevice(page, PEER_NAME));
  await page.evaluate((name) => preview.devices[name].pets.giveFood("fish"), PEER_NAME);
  await waitForPetFields(page, PEER_CARD, ["Mood: Happy"]);

  await page.evaluate((name) => preview.devices[name].sessions.stop(), PEER_NAME);

  await waitForPetFields(page, PEER_CARD, ["Mood: Sleepy", "Food: Fish"]);
});

test("a pet blinks", async () => {
  const page = await openPhone();
  await openPetSheet(page, await addConnectedDevice(page, PEER_NAME));
  const portrait = page.getByRole("group", { name: "Your pet", exact: true }).getByTestId("animated-pet");

  const changedShapeCount = await portrait.evaluate(
    (element) =>
      new Promise((resolve) =>
        new MutationObserver((changes) =>
          resolve(changes.flatMap(({ addedNodes }) => [...addedNodes]).length),
        ).observe(element, { childList: true, subtree: true }),
      ),
  );

  expect(changedShapeCount).toBeGreaterThan(0);
});

test.each([
  ["no-preference", true],
  ["reduce", false],
] as const)(
  "with prefers-reduced-motion %s, whether food flies to the pet is %s",
  async (reducedMotion, isExpected) => {
    const page = await openPhone();
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    await page.getByRole("tab", { name: "Nearby" }).waitFor();
    await openPetSheet(page, await addConnectedDevice(page, PEER_NAME));
    const hasFoodAppeared = await observeSelector(page, '[data-testid="flying-food"]');

    await clickButton(page, "Seed");

    await waitForPetFields(page, "Your pet", ["Mood: Happy"]);
    expect(await hasFoodAppeared()).toBe(isExpected);
  },
);
