import { DECLINE_COOLDOWN_MS } from "../common/limits";

interface Decline {
  fingerprint: string;
  address: string;
  declinedAt: number;
}

/** Remembers recent declines, so that redialling cannot keep the request sheet on screen. */
export class DeclineCooldown {
  private declines: Decline[] = [];

  add(fingerprint: string, address: string, now: number): void {
    this.declines = [...this.listActive(now), { fingerprint, address, declinedAt: now }];
  }

  /** The address counts too, because a device can create a new key for each attempt. */
  includes(fingerprint: string, address: string, now: number): boolean {
    return this.listActive(now).some(
      (decline) => decline.fingerprint === fingerprint || decline.address === address,
    );
  }

  remove(fingerprint: string): void {
    this.declines = this.declines.filter((decline) => decline.fingerprint !== fingerprint);
  }

  private listActive(now: number): Decline[] {
    // A clock set back ends the cooldown instead of extending it.
    return this.declines.filter(({ declinedAt }) => Math.abs(now - declinedAt) < DECLINE_COOLDOWN_MS);
  }
}
