import { expect, test } from "vitest";

import { clickButton, launchBrowser, openTab } from "./previewBrowser";

async function enterName(name: string) {
  const page = await openTab(await launchBrowser());
  await page.getByLabel("Your name").fill(name);
  await clickButton(page, "Continue");
  return page;
}

test("a blank name is refused beside the field", async () => {
  const page = await enterName("   ");

  expect(await page.getByRole("alert").textContent()).toBe("Enter a name.");
});

test("first launch stores the trimmed name and asks for three permissions", async () => {
  const page = await enterName("  台所 👨‍👩‍👧‍👦 ");
  await page.getByText("Three quick permissions").waitFor();

  await clickButton(page, "Continue");
  await page.getByRole("tab", { name: "Nearby" }).waitFor();

  expect(
    await page.evaluate(() => [
      preview.phone.identity.displayName.get(),
      preview.platform.permissions.statuses,
    ]),
  ).toEqual([
    "台所 👨‍👩‍👧‍👦",
    { localNetwork: "granted", notifications: "granted", microphone: "granted", camera: "undetermined" },
  ]);
});

test("denying every permission still leads to Nearby", async () => {
  const page = await enterName("My phone");
  await page.getByText("Three quick permissions").waitFor();
  await page.evaluate(() => (preview.platform.permissions.promptAnswer = "denied"));

  await clickButton(page, "Continue");

  expect(await page.getByRole("tab", { name: "Nearby" }).getAttribute("aria-selected")).toBe("true");
});

test("Retry starts the app once the key store answers", async () => {
  const page = await openTab(await launchBrowser(), { keyStoreFailures: "1" });
  await page.getByText("Can’t open your keys").waitFor();

  await clickButton(page, "Retry");

  expect(await page.getByLabel("Your name").inputValue()).toBe("");
});

test("the default preview lists its demo devices", async () => {
  const page = await openTab(await launchBrowser(), { name: "My phone", demo: "on" });

  await expect.poll(() => page.getByText(/Kitchen tablet|Studio phone|旅のカメラ/).count()).toBe(3);
});
