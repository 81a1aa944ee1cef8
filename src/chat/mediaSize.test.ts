import { expect, it } from "vitest";

import { fitMediaSize } from "./mediaSize";

it.each([
  ["a landscape photo", { width: 4000, height: 3000 }, { width: 280, height: 210 }],
  ["a portrait photo", { width: 3000, height: 4000 }, { width: 240, height: 320 }],
  ["a panorama", { width: 9000, height: 1 }, { width: 280, height: 132 }],
  ["unknown dimensions", { width: 0, height: 0 }, { width: 280, height: 280 }],
])("fits %s into 280 by 320 points", (_description, size, expectedSize) => {
  expect(fitMediaSize(size, 280)).toEqual(expectedSize);
});
