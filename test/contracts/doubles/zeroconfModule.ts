// Import this file before react-native-zeroconf, which looks its native module up when it loads.
import { afterEach, jest } from "@jest/globals";
import { NativeModules } from "react-native";

export const zeroconfModule = {
  scan: jest.fn(),
  stop: jest.fn(),
  registerService: jest.fn(),
  unregisterService: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};

Object.assign(NativeModules, { RNZeroconf: zeroconfModule });

afterEach(() => Object.values(zeroconfModule).forEach((method) => method.mockReset()));
