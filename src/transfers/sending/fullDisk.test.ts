import { existsSync } from "node:fs";

import { expect, test, vi } from "vitest";

import {
  createSource,
  createTransferPair,
  listTemporarySources,
} from "../../../test/support/transferHelpers";

test("the first temporary source is taken over on a full disk", async () => {
  const { sender, receiver } = await createTransferPair();
  vi.spyOn(sender.platform.fileSystem, "createDirectory").mockImplementation((uri) => {
    if (!existsSync(uri)) throw new Error("ENOSPC");
  });

  sender.transfers.send([receiver.id], [createSource("photo.jpg", 10, { isTemporary: true })]);

  expect(listTemporarySources(sender)).toHaveLength(1);
});
