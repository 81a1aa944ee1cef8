import { writeFileSync } from "node:fs";
import path from "node:path";

import { expect, it } from "vitest";

import { createPickedPhoto, listAttachmentFiles, sendPhoto } from "../../test/support/chatHelpers";
import { createConnectedDevices } from "../../test/support/testDevice";
import { createId } from "../common/createId";
import { buildMessageKey } from "./message";

it("deletes at start-up only the ciphertext that a kill left without a message or a draft", async () => {
  const [sender, receiver] = await createConnectedDevices();
  await sendPhoto(sender, receiver);
  await sender.chat.stageMedia(receiver.id, [createPickedPhoto(sender)]);
  const expectedFiles = listAttachmentFiles(sender);
  writeFileSync(
    path.join(path.dirname(expectedFiles[0]), buildMessageKey(receiver.id, "out", createId())),
    "x",
  );

  expect(listAttachmentFiles(await sender.restart())).toEqual(expectedFiles);
});
