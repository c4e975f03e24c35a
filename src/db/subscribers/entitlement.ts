import type { Unsubscribe } from '../../api/types';
import { getCacheExpiryTime } from '../../utils/pro/entitlement';
import { writeEntitlementCache } from '../entitlementCache';
import type { Runtime } from '../runtime';
import type { AppState } from '../store';
import { SERVICE_TIMEOUT_MS, withTimeout } from '../withTimeout';
import { subscribeSerialTask } from './serialTask';

/** setTimeout fires at once for a delay above the signed 32-bit range. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Checks the store at launch, on foreground, on a store event and when the cache expires. */
export function subscribeEntitlementChecks({ store, actions, services }: Runtime): Unsubscribe {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  const checkStore = (): void => void actions.refreshEntitlement();

  function scheduleExpiryCheck({ entitlement, entitlementTime }: AppState): void {
    clearTimeout(expiryTimer);
    const expiryTime = entitlement?.isPro ? getCacheExpiryTime(entitlement) : 0;
    if (expiryTime <= entitlementTime) return;
    expiryTimer = setTimeout(checkStore, Math.min(expiryTime - Date.now(), MAX_TIMER_DELAY_MS));
  }

  const subscriptions = [
    services.lifecycle.onForeground(checkStore),
    services.billing.onChange(checkStore),
    store.subscribe((state, { entitlement, entitlementTime }) => {
      if (state.entitlement === entitlement && state.entitlementTime === entitlementTime) return;
      scheduleExpiryCheck(state);
    }),
  ];
  scheduleExpiryCheck(store.getState());
  checkStore();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(expiryTimer);
  };
}

export function subscribeEntitlementCache(runtime: Runtime): Unsubscribe {
  const { store, services } = runtime;
  let savedEntitlement = store.getState().entitlement;

  return subscribeSerialTask(
    runtime,
    (state) => [state.entitlement],
    async () => {
      const { entitlement } = store.getState();
      if (entitlement === null || entitlement === savedEntitlement) return;
      try {
        await withTimeout(
          writeEntitlementCache(services.secureStorage, entitlement),
          SERVICE_TIMEOUT_MS,
        );
        savedEntitlement = entitlement;
      } catch {
        // The store remains the source of the entitlement. The next foreground retries the write.
      }
    },
  );
}
