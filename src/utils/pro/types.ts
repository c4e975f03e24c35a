export interface Entitlement {
  isPro: boolean;
  /** ISO 8601 end of the paid, trial or grace period. Null when the store reports none. */
  expiresAt: string | null;
  inTrial: boolean;
  willAutoRenew: boolean;
}

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601 time at which the store reported this entitlement. */
  checkedAt: string;
}

export interface Offer {
  productId: string;
  /** The yearly price, formatted by the store. */
  price: string;
  /** Null when the rider is not eligible for a free trial. */
  trialDays: number | null;
}
