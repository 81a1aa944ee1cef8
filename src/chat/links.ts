export interface TextSpan {
  text: string;
  /** Set if the span is a link. */
  url?: string;
}

// A link ends at white space, an invisible character, a quotation mark or CJK punctuation.
const LINK_PATTERN =
  /\bhttps?:\/\/[\p{L}\p{N}[][^\s\p{Cc}\p{Cf}<>"\u201c\u201d\u3000-\u303f\uff00-\uffef]*/giu;
const SENTENCE_PUNCTUATION = ".,;:!?'\u2019\u2026";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[" };

/** Removes the punctuation that belongs to the sentence. A bracket stays if the link opened it. */
function trimLink(link: string): string {
  const countCharacter = (character: string): number => link.split(character).length - 1;
  const excessBrackets = new Map(
    Object.entries(OPENING_BRACKETS).map(([closing, opening]) => [
      closing,
      countCharacter(closing) - countCharacter(opening),
    ]),
  );
  let length = link.length;
  for (; ; length -= 1) {
    const character = link.charAt(length - 1);
    const excessCount = excessBrackets.get(character) ?? 0;
    if (excessCount > 0) excessBrackets.set(character, excessCount - 1);
    else if (!SENTENCE_PUNCTUATION.includes(character)) return link.slice(0, length);
  }
}

/** Splits `text` at its http and https links. The spans' texts concatenate to `text`. */
export function splitLinks(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = trimLink(match[0]);
    if (match.index > offset) spans.push({ text: text.slice(offset, match.index) });
    // Keyboards capitalise the scheme, and Android matches it case-sensitively.
    spans.push({ text: link, url: link.replace(/^https?/i, (scheme) => scheme.toLowerCase()) });
    offset = match.index + link.length;
  }
  if (offset < text.length) spans.push({ text: text.slice(offset) });
  return spans;
}
