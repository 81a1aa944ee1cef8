import type { Page } from "playwright-core";

import { showSession } from "./previewBrowser";

export async function openPetSheet(page: Page, peerId: string) {
  await showSession(page, peerId, "chat");
  await page.getByRole("button", { name: /\bpets?\b/i }).click();
  await page.getByRole("dialog", { name: "Pets" }).waitFor();
}

/** Waits until the card named `cardTitle` shows every one of `fields`, such as "Mood: Happy". */
export async function waitForPetFields(page: Page, cardTitle: string, fields: string[]) {
  for (const field of fields)
    await page.getByRole("group", { name: cardTitle, exact: true }).getByLabel(field).waitFor();
}
