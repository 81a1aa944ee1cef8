import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto.
Object.assign(globalThis, { crypto: { getRandomValues } });
