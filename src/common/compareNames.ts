// Creating a collator is slow on Hermes, and `localeCompare` creates one for each call.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders names as the device's language does, with "Phone 2" before "Phone 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
