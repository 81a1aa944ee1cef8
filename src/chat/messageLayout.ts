import { countCalendarDays } from "../i18n/format";
import type { Message } from "./chatTypes";

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

export interface MessageLayout {
  message: Message;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  /** The time and ticks appear under a group, and inside it wherever the status changes. */
  hasFooter: boolean;
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || earlier.createdAt === null || later.createdAt === null) return false;
  return (
    earlier.direction === later.direction &&
    Math.abs(later.createdAt - earlier.createdAt) <= GROUP_INTERVAL_MS &&
    countCalendarDays(earlier.createdAt, later.createdAt) === 0
  );
}

export function computeMessageLayouts(messages: readonly Message[]): MessageLayout[] {
  let previousTime: number | null = null;
  return messages.map((message, index) => {
    const { createdAt, direction, status } = message;
    const nextMessage = messages[index + 1];
    const startsDay =
      createdAt !== null && (previousTime === null || countCalendarDays(previousTime, createdAt) !== 0);
    previousTime = createdAt ?? previousTime;
    const endsGroup = !isSameGroup(message, nextMessage);
    return {
      message,
      startsDay,
      startsGroup: !isSameGroup(messages[index - 1], message),
      endsGroup,
      hasFooter: endsGroup || status === "failed" || (direction === "out" && status !== nextMessage?.status),
    };
  });
}
