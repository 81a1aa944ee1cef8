import type { en } from "./en";

type WidenStrings<Node> = {
  readonly [Key in keyof Node]: Node[Key] extends string ? string : WidenStrings<Node[Key]>;
};

/**
 * The keys of the English catalogue. Hermes has no `Intl.PluralRules`, and i18next then selects `_one` for a
 * count of 1 in every language, so a language without plurals repeats its `_other` text there.
 */
export type Catalogue = WidenStrings<typeof en>;
