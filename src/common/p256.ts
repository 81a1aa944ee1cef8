import { p256 } from "@noble/curves/nist.js";

// The default window builds a large table at the first operation, which suits many more than a handshake needs.
p256.Point.BASE.precompute(2);

export { p256 };
