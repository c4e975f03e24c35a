import type { CachedEntitlement, Entitlement } from './types';

/** Google reports no expiry date, so its response is valid for this long after `checkedAt`. */
const UNDATED_VALIDITY_MS = 30 * 24 * 60 * 60 * 1000;

export function createCachedEntitlement(entitlement: Entitlement, now: Date): CachedEntitlement {
  // In a grace period the store can grant Pro together with an expiry date in the past.
  const hasPastExpiry =
    entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= now.getTime();
  const expiresAt = entitlement.willAutoRenew && hasPastExpiry ? null : entitlement.expiresAt;
  return { ...entitlement, expiresAt, checkedAt: now.toISOString() };
}

/** Returns the Unix time in milliseconds until which `cache` is valid without a new store check. */
export function getCacheExpiryTime({ expiresAt, checkedAt }: CachedEntitlement): number {
  return expiresAt === null ? Date.parse(checkedAt) + UNDATED_VALIDITY_MS : Date.parse(expiresAt);
}

/**
 * A subscription renews while the app is closed, so an expired `cache` with `willAutoRenew` is valid
 * until a store check fails after the expiry. Both times are Unix times in milliseconds.
 */
export function isProActive(
  cache: CachedEntitlement | null,
  currentTime: number,
  lastFailedCheckTime: number | null,
): boolean {
  if (!cache?.isPro) return false;
  const expiryTime = getCacheExpiryTime(cache);
  const hasFailedSinceExpiry = lastFailedCheckTime !== null && lastFailedCheckTime >= expiryTime;
  return currentTime < expiryTime || (cache.willAutoRenew && !hasFailedSinceExpiry);
}
