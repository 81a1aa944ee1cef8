import { spawn } from "node:child_process";
import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { createTemporaryDirectory } from "../../test/support/temporaryDirectory";
import { waitUntil } from "../../test/support/waitUntil";

function startPeer(args: string[], input = "") {
  const dataDirectory = createTemporaryDirectory();
  const child = spawn("node", [
    "dev/runBundled.mts",
    "dev/peer/main.ts",
    ...args,
    "--data-directory",
    dataDirectory,
  ]);
  child.stdin.end(input);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (bytes) => (output += bytes));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  return { exit, getOutput: () => output };
}

async function startReceiver(args: string[], input?: string) {
  const outputDirectory = createTemporaryDirectory();
  const receiver = startPeer(
    ["receive", "--output-directory", outputDirectory, "--port", "0", ...args],
    input,
  );
  const port = await waitUntil(() => /Listening on 127\.0\.0\.1:(\d+)/.exec(receiver.getOutput())?.[1]);
  return {
    outputDirectory,
    send: (...paths: string[]) => startPeer(["send", "--host", "127.0.0.1", "--port", port, ...paths]).exit,
  };
}

function createSourceFile(name: string, content: string | Buffer) {
  const filePath = path.join(createTemporaryDirectory(), name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

const hashFile = (filePath: string) => createHash("sha256").update(readFileSync(filePath)).digest("hex");

test("two laptop peers exchange a 50 MB file with a matching SHA-256", async () => {
  const sourcePath = createSourceFile("video.mp4", randomBytes(50_000_000));
  const { send, outputDirectory } = await startReceiver(["--accept-all"]);

  expect(await send(sourcePath)).toMatchObject({ exitCode: 0 });

  expect(hashFile(path.join(outputDirectory, "video.mp4"))).toBe(hashFile(sourcePath));
});

test("a directory arrives with its structure", async () => {
  const sourcePath = createSourceFile("album/day 1/note.txt", "text");
  const { send, outputDirectory } = await startReceiver(["--accept-all"]);

  await send(path.join(sourcePath, "../.."));

  expect(readFileSync(path.join(outputDirectory, "album/day 1/note.txt"), "utf8")).toBe("text");
});

test("answering yes to both questions receives the file", async () => {
  const { send } = await startReceiver([], "y\nY\n");

  expect(await send(createSourceFile("a.txt", "a"))).toMatchObject({ exitCode: 0 });
});

test.each([
  ["the connection", "n\n"],
  ["the offer", "y\nn\n"],
  ["by closing standard input", ""],
])("declining %s exits 1 and receives nothing", async (_description, input) => {
  const { send, outputDirectory } = await startReceiver([], input);

  expect(await send(createSourceFile("a.txt", "a"))).toEqual({
    exitCode: 1,
    output: expect.stringContaining("declined"),
  });

  expect(readdirSync(outputDirectory)).toEqual([]);
});

test("a missing PATH exits 1 and is named", async () => {
  const { exit } = startPeer(["send", "--host", "127.0.0.1", "missing.txt"]);

  expect(await exit).toEqual({ exitCode: 1, output: expect.stringContaining("missing.txt is not a file") });
});

test("an empty directory exits 1 and is named", async () => {
  const directory = createTemporaryDirectory();

  const { exit } = startPeer(["send", "--host", "127.0.0.1", directory]);

  expect(await exit).toEqual({ exitCode: 1, output: `PATH ${directory} holds no files\n` });
});

test.each([
  [["send", "a.txt"], "--host is required"],
  [["send", "--host", "example", "a.txt"], "--host example is not an IPv4 address"],
  [["receive", "--port", "70000"], "--port 70000 is not between 0 and 65535"],
])("the arguments %j exit 2 with the cause", async (args, message) => {
  expect(await startPeer(args).exit).toEqual({ exitCode: 2, output: expect.stringContaining(message) });
});
