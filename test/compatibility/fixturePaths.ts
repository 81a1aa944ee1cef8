import path from "node:path";

const VERSION_1_DIRECTORY = path.join(import.meta.dirname, "../fixtures/version1");

export const DEVICE_FIXTURE_DIRECTORY = path.join(VERSION_1_DIRECTORY, "device");
export const EXCHANGE_FIXTURE_PATH = path.join(VERSION_1_DIRECTORY, "exchange.json");
