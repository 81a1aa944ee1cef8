import { describe, expect, it } from "vitest";

import type { Message } from "./chatTypes";
import { computeMessageLayouts } from "./messageLayout";

function createMessage(time: string | null, changes: Partial<Message> = {}) {
  const createdAt = time === null ? null : new Date(`2026-03-${time}`).getTime();
  return { direction: "out", status: "delivered", createdAt, ...changes } as Message;
}

describe("computeMessageLayouts", () => {
  it("groups messages up to five minutes apart", () => {
    const rows = computeMessageLayouts(
      ["01T10:00:00", "01T10:05:00", "01T10:10:01"].map((time) => createMessage(time)),
    );

    expect(rows.map(({ startsGroup }) => startsGroup)).toEqual([true, false, true]);
  });

  it("starts a group when the sender changes", () => {
    const rows = computeMessageLayouts([
      createMessage("01T10:00"),
      createMessage("01T10:00", { direction: "in" }),
    ]);

    expect(rows.map(({ endsGroup }) => endsGroup)).toEqual([true, true]);
  });

  it("starts a day and a group at local midnight", () => {
    const [, row] = computeMessageLayouts([createMessage("01T23:59"), createMessage("02T00:00")]);

    expect(row).toMatchObject({ startsDay: true, startsGroup: true });
  });

  it("does not repeat the day label after an unreadable message", () => {
    const rows = computeMessageLayouts([
      createMessage("01T10:00"),
      createMessage(null),
      createMessage("01T11:00"),
    ]);

    expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, false]);
  });

  it("shows ticks inside a group wherever the status changes", () => {
    const statuses = ["delivered", "delivered", "failed", "failed", "sent", "sent"] as const;

    const rows = computeMessageLayouts(statuses.map((status) => createMessage("01T10:00", { status })));

    expect(rows.map(({ hasFooter }) => hasFooter)).toEqual([false, true, true, true, false, true]);
  });
});
