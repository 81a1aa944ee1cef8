import { createId } from "../../common/createId";
import { MAX_PENDING_OFFERS_PER_PEER } from "../../common/limits";
import { createStore } from "../../common/store";
import { MAX_OUTSTANDING_FILES, type AnnouncedFile } from "../../protocol/transferFrames";
import type { Offer, SelectionSummary } from "../transferTypes";
import type { ReplyChannel } from "./replyChannel";

/** The files of a batch that have been announced and wait for the user's answer. */
export interface PendingOffer {
  readonly offer: Offer;
  readonly replies: ReplyChannel;
  readonly wireId: string;
  /** The whole batch. `offer` shows less when only cancelled files are offered again. */
  readonly summary: SelectionSummary;
  readonly filesByIndex: Map<number, AnnouncedFile>;
  attempt: number;
}

export class OfferList {
  readonly offers = createStore<readonly Offer[]>([]);

  private pendingOffers: readonly PendingOffer[] = [];

  getOffer(offerId: string): PendingOffer | undefined {
    return this.pendingOffers.find(({ offer }) => offer.id === offerId);
  }

  findOffer(replies: ReplyChannel, wireId: string): PendingOffer | undefined {
    return this.listOffers(replies).find((pendingOffer) => pendingOffer.wireId === wireId);
  }

  listOffers(replies: ReplyChannel): PendingOffer[] {
    return this.pendingOffers.filter((pendingOffer) => pendingOffer.replies === replies);
  }

  /** Returns null if the peer has too many offers waiting. `holdFiles` publishes the offer. */
  createOffer(
    batch: Pick<PendingOffer, "replies" | "wireId" | "summary">,
    shownSummary: SelectionSummary,
  ): PendingOffer | null {
    if (this.listOffers(batch.replies).length >= MAX_PENDING_OFFERS_PER_PEER) return null;
    const offer = { ...shownSummary, id: createId(), peerId: batch.replies.session.peerId };
    return { ...batch, offer, filesByIndex: new Map(), attempt: 0 };
  }

  holdFiles(pendingOffer: PendingOffer, attempt: number, files: readonly AnnouncedFile[]): void {
    const { filesByIndex } = pendingOffer;
    pendingOffer.attempt = Math.max(pendingOffer.attempt, attempt);
    for (const file of files) {
      if (filesByIndex.size < MAX_OUTSTANDING_FILES || filesByIndex.has(file.index)) {
        filesByIndex.set(file.index, file);
      }
    }
    if (!this.pendingOffers.includes(pendingOffer)) this.setOffers([...this.pendingOffers, pendingOffer]);
  }

  removeOffer(removedOffer: PendingOffer | undefined): void {
    if (removedOffer) this.setOffers(this.pendingOffers.filter((offer) => offer !== removedOffer));
  }

  private setOffers(pendingOffers: readonly PendingOffer[]): void {
    this.pendingOffers = pendingOffers;
    this.offers.set(pendingOffers.map(({ offer }) => offer));
  }
}
