import type { SecureStorage } from '../api/types';
import { cachedEntitlementSchema, parseJson } from './files/schemas';
import type { CachedEntitlement } from '../utils/pro/types';

const CACHE_KEY = 'entitlement.v1';

/** Resolves with null if the cache is missing, invalid or unreadable. */
export async function readEntitlementCache(
  storage: SecureStorage,
): Promise<CachedEntitlement | null> {
  try {
    const text = await storage.getItem(CACHE_KEY);
    return text === null ? null : parseJson(cachedEntitlementSchema, text);
  } catch {
    return null;
  }
}

export function writeEntitlementCache(
  storage: SecureStorage,
  entitlement: CachedEntitlement,
): Promise<void> {
  return storage.setItem(CACHE_KEY, JSON.stringify(entitlement));
}
