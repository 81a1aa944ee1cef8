import { createEmitter } from "../src/common/emitter";
import type { IncomingShares, SharedContent } from "../src/platform/incomingShares";

const EMPTY_CONTENT: SharedContent = { files: [], texts: [], unreadableCount: 0 };

export interface FakeIncomingShares extends IncomingShares {
  /** Acts as another app's Share button. */
  share(content: Partial<SharedContent>): void;
}

export function createFakeIncomingShares(): FakeIncomingShares {
  const shares = createEmitter();
  let waitingContent: SharedContent | null = null;
  return {
    onShare: shares.subscribe,
    hasShare: () => waitingContent !== null,
    async takeShare() {
      const content = waitingContent ?? EMPTY_CONTENT;
      waitingContent = null;
      return content;
    },
    share(content) {
      waitingContent = { ...EMPTY_CONTENT, ...content };
      shares.emit();
    },
  };
}
