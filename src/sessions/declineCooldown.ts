import { DECLINE_COOLDOWN_MS, MAX_UNANSWERED_REQUESTS } from "../common/limits";

interface EndedRequest {
  fingerprint: string;
  address: string;
  endedAt: number;
}

function listRecent(requests: EndedRequest[], now: number): EndedRequest[] {
  // A clock set back ends the cooldown instead of extending it.
  return requests.filter(({ endedAt }) => Math.abs(now - endedAt) < DECLINE_COOLDOWN_MS);
}

/** Remembers how recent requests ended, so that redialling cannot keep the request sheet on screen. */
export class DeclineCooldown {
  private declinedRequests: EndedRequest[] = [];
  private unansweredRequests: EndedRequest[] = [];

  addDeclined(fingerprint: string, address: string, now: number): void {
    this.declinedRequests = [
      ...listRecent(this.declinedRequests, now),
      { fingerprint, address, endedAt: now },
    ];
  }

  /** Requests that replace each other faster than the user can answer count as a decline. */
  addUnanswered(fingerprint: string, address: string, now: number): void {
    this.unansweredRequests = [
      ...listRecent(this.unansweredRequests, now),
      { fingerprint, address, endedAt: now },
    ];
    const requestCount = this.unansweredRequests.filter((request) => request.address === address).length;
    if (requestCount >= MAX_UNANSWERED_REQUESTS) this.addDeclined(fingerprint, address, now);
  }

  /** The address counts too, because a device can create a new key for each attempt. */
  includes(fingerprint: string, address: string, now: number): boolean {
    return listRecent(this.declinedRequests, now).some(
      (request) => request.fingerprint === fingerprint || request.address === address,
    );
  }

  remove(fingerprint: string): void {
    const isFromOtherDevice = (request: EndedRequest): boolean => request.fingerprint !== fingerprint;
    this.declinedRequests = this.declinedRequests.filter(isFromOtherDevice);
    this.unansweredRequests = this.unansweredRequests.filter(isFromOtherDevice);
  }
}
