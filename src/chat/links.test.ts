import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { splitLinks } from "./links";

const findUrls = (text: string) => splitLinks(text).flatMap(({ url }) => url ?? []);

describe("splitLinks", () => {
  it.each([
    ["See https://example.com/a?b=1#c now", "https://example.com/a?b=1#c"],
    ["Is it http://192.168.1.4:8080/?", "http://192.168.1.4:8080/"],
    ["(https://example.com/a).", "https://example.com/a"],
    ["https://example.com/Rope_(knot)", "https://example.com/Rope_(knot)"],
    ["Https://example.com/Case", "https://example.com/Case"],
    ["これhttps://example.com/東京。見て", "https://example.com/東京"],
    ["“https://example.com”", "https://example.com"],
    ["https://example.com\u202egpj.exe", "https://example.com"],
  ])("finds the link in %s", (text, expectedUrl) => {
    expect(findUrls(text)).toEqual([expectedUrl]);
  });

  it.each([
    "javascript:alert(1)",
    "file:///etc/hosts",
    "lanyard://connect",
    "example.com",
    "https://",
    "http://.",
  ])("finds no link in %s", (text) => {
    expect(findUrls(text)).toEqual([]);
  });

  it("keeps every character of the text", async () => {
    const unit = fc.constantFrom("http://", "https://", "a", ".", " ", "(", ")", "[", "]", "。", "\n", "😀");
    await fc.assert(
      fc.property(
        fc.string({ unit }),
        (text) =>
          splitLinks(text)
            .map((span) => span.text)
            .join("") === text,
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
