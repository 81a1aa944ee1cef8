import { expect, inject, test } from "vitest";

import { launchBrowser } from "../browser/previewBrowser";

test("captures 64 different portraits on one sheet", async () => {
  const page = await (await launchBrowser()).newPage();
  await page.setViewportSize({ width: 1436, height: 900 });
  await page.setContent('<body style="margin: 0"><div id="root"></div></body>');
  await page.addScriptTag({
    url: `${inject("previewUrl")}/petGallery.bundle?platform=web&dev=true&hot=false`,
  });

  await page.getByTestId("gallery").screenshot({ path: "screenshots/contact-sheets/pets.png" });

  const drawings = await page
    .getByTestId("portrait")
    .locator("svg")
    .evaluateAll((svgs) => svgs.map((svg) => svg.innerHTML));
  expect(new Set(drawings).size).toBe(64);
});
