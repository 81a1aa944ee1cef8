import { lanInterfacesModule } from "./doubles/appModules";
import { createTestDirectory, secureStoreModule, simulatePhone } from "./doubles/nativeModules";

import "../../src/native/installRandomValues";

import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { afterEach, beforeAll, describe, expect, it, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppRegistry, Platform } from "react-native";

import { createNodePlatform } from "../../dev/peer/createNodePlatform";
import { createNativePlatform } from "../../src/native/createNativePlatform";
import { createServices } from "../../src/shell/createServices";
import { registerApp } from "../../src/shell/registerApp";
import { openSession } from "../../src/ui/navigation";
import { createLoopbackAddress } from "../support/loopbackAddress";
import { waitUntil } from "../support/waitUntil";
import { tcpSocketModule } from "./doubles/tcpSocketModule";
import { closeAfterTest } from "./socketHarness";

// With a cold cache, the first test also compiles the routes.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet library warns at every render, for lack of native views.
jest.spyOn(console, "warn").mockImplementation(() => {});
const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

// The services update their stores from I/O callbacks, which no act() can wrap.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  secureStoreModule.items.clear();
  await AsyncStorage.clear();
});

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Runs what index.ts runs, and goes through first launch. */
async function launchApp() {
  simulatePhone(Platform.OS);
  const address = createLoopbackAddress();
  tcpSocketModule.listenAddress = address;
  lanInterfacesModule.listInterfaces.mockReturnValue([{ kind: "wifi", address, prefixLength: 8 }]);
  const startup = registerApp(createNativePlatform());
  const { services } = await waitUntil(() => startup.state.get().status !== "loading" && startup.state.get());
  closeAfterTest({ close: services.dispose });

  const Root = registerComponent.mock.lastCall[1]();
  await render(<Root />);
  await fireEvent.changeText(await screen.findByLabelText("Your name"), "My phone");
  await pressButton("Continue");
  await pressButton("Not now");
  const port = await waitUntil(() => services.sessions.listeningPort.get());
  return { ...services, endpoint: { host: address, port } };
}

async function connectLaptop(phone) {
  const directories = { dataDirectory: createTestDirectory(), outputDirectory: createTestDirectory() };
  const laptop = await createServices(
    createNodePlatform({ ...directories, address: createLoopbackAddress() }),
  );
  closeAfterTest({ close: laptop.dispose });
  await laptop.identity.setDisplayName("Laptop");
  await laptop.start();
  const connection = laptop.sessions.connect({ kind: "address", endpoint: phone.endpoint });
  await pressButton("Accept");
  await connection;
  return laptop;
}

describe("the production app on its libraries' native JavaScript", () => {
  it("opens Nearby after first launch", async () => {
    await launchApp();

    expect(await screen.findByRole("heading", { name: "Nearby" })).toBeDefined();
  });

  it("receives a verified file", async () => {
    const phone = await launchApp();
    const laptop = await connectLaptop(phone);
    const bytes = randomBytes(300_000);
    const sourcePath = path.join(createTestDirectory(), "notes.bin");
    writeFileSync(sourcePath, bytes);

    laptop.transfers.send([phone.identity.deviceId], [{ uri: sourcePath, name: "notes.bin" }]);
    await screen.findByText("Laptop wants to send 1 file");
    await pressButton("Accept");
    await screen.findByText("Verified");

    const { outputDirectory } = phone.platform.fileSystem;
    expect(readFileSync(fileURLToPath(`${outputDirectory}/notes.bin`)).equals(bytes)).toBe(true);
  });

  it("shows a received message", async () => {
    const phone = await launchApp();
    const laptop = await connectLaptop(phone);
    await act(async () => openSession(laptop.identity.deviceId, "chat"));

    laptop.chat.sendText(phone.identity.deviceId, "Lunch at noon?");

    expect(await screen.findByText("Lunch at noon?")).toBeDefined();
  });

  it("opens the Call segment", async () => {
    const laptop = await connectLaptop(await launchApp());

    await act(async () => openSession(laptop.identity.deviceId, "call"));

    expect(await screen.findByText("Recent calls")).toBeDefined();
  });

  it.each([
    ["/connections", "No connections yet"],
    ["/library", "Your Library is empty"],
    ["/settings", "Edit name"],
    ["/received", "Nothing received yet"],
    ["/blocked", "No blocked devices"],
    ["/share", "Nothing to send"],
    ["/connect", "Connect with a code"],
  ])("opens %s", async (href, expectedText) => {
    await launchApp();

    await act(async () => router.navigate(href));

    expect(await screen.findByText(expectedText)).toBeDefined();
  });
});
