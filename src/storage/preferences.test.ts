import { expect, test, vi } from "vitest";
import * as z from "zod";

import { loadPreferences } from "./preferences";

async function defineName(storedValues: Record<string, string>) {
  const write = vi.fn(async () => {});
  const preferences = await loadPreferences({ readAll: async () => storedValues, write });
  return { name: preferences.define("name", z.string(), "default"), write };
}

test.each([
  ['"stored"', "stored"],
  ["42", "default"],
  ['"truncat', "default"],
])("the stored text %s is read as %s", async (json, expectedValue) => {
  expect((await defineName({ name: json })).name.get()).toBe(expectedValue);
});

test("failed writes restore the stored value", async () => {
  const { name, write } = await defineName({ name: '"stored"' });
  write.mockRejectedValue(new Error("disk full"));

  await Promise.allSettled([name.set("first"), name.set("second")]);

  expect(name.get()).toBe("stored");
});

test("a failed write does not undo a later one", async () => {
  const { name, write } = await defineName({});
  write.mockRejectedValueOnce(new Error("disk full"));

  await Promise.allSettled([name.set("first"), name.set("second")]);

  expect(name.get()).toBe("second");
});
