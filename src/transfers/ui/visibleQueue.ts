import { createStore } from "../../common/store";

/** The peer whose Files segment is on screen. Its results need no toast. */
export const visibleQueuePeerId = createStore<string | null>(null);
