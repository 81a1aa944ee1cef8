import { expect, test } from "vitest";

import { runWithVariant } from "./displayVariants";
import { visitMainScreens } from "./mainScreens";

const LONGEST_NAME = "Upstairs meeting room tablet 2";
const LAYOUT_TIMEOUT_MS = 15_000;

test.each(["dark", "small-large-text", "small-ja"] as const)(
  "the main screens have no layout or accessibility fault in variant %s",
  (variantName) =>
    visitMainScreens(LONGEST_NAME, (page, screenName) =>
      runWithVariant(page, variantName, () =>
        expect
          .poll(() => page.evaluate(() => preview.auditScreen()), {
            message: screenName,
            timeout: LAYOUT_TIMEOUT_MS,
          })
          .toEqual([]),
      ),
    ),
);
