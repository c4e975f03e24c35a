import type { AppStore } from './store';
import { SERVICE_TIMEOUT_MS, withTimeout } from './withTimeout';
import type { Billing } from '../api/types';
import { createCachedEntitlement } from '../utils/pro/entitlement';
import type { Entitlement } from '../utils/pro/types';

export type BillingOutcome =
  'success' | 'pending' | 'cancelled' | 'nothingToRestore' | 'unavailable';

/** No action rejects, and a store failure never changes the entitlement. */
export interface BillingActions {
  /** Resolves with the store's response, or with null after a failure or timeout. */
  refreshEntitlement(): Promise<Entitlement | null>;
  purchasePro(): Promise<BillingOutcome>;
  restorePurchases(): Promise<BillingOutcome>;
  /** Resolves with null if the store's subscription page opened. */
  manageSubscription(): Promise<'unavailable' | null>;
}

export function createBillingActions({ setState }: AppStore, billing: Billing): BillingActions {
  // A read takes its sequence number when it starts; a purchase or restore takes it when it ends.
  // A response with a lower number than the last applied one is stale.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let runningTransaction: Promise<BillingOutcome> | null = null;

  function applyEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const now = new Date();
    setState({
      entitlement: createCachedEntitlement(entitlement, now),
      entitlementTime: now.getTime(),
    });
  }

  async function readEntitlement(): Promise<Entitlement> {
    const sequenceNumber = ++lastSequenceNumber;
    const entitlement = await billing.getEntitlement();
    applyEntitlement(entitlement, sequenceNumber);
    return entitlement;
  }

  async function refreshEntitlement(): Promise<Entitlement | null> {
    setState({ entitlementTime: Date.now() });
    try {
      // readEntitlement continues after the timeout, so a late response is still applied.
      return await withTimeout(readEntitlement(), SERVICE_TIMEOUT_MS);
    } catch {
      setState({ entitlementTime: Date.now(), lastFailedCheckTime: Date.now() });
      return null;
    }
  }

  /**
   * Checks that the store is reachable, then calls `openStoreSheet`, which has no timeout.
   * A call during a running transaction joins it, so a double tap starts one purchase.
   */
  function runTransaction(openStoreSheet: () => Promise<BillingOutcome>): Promise<BillingOutcome> {
    runningTransaction ??= refreshEntitlement()
      .then((entitlement): BillingOutcome | Promise<BillingOutcome> => {
        if (entitlement === null) return 'unavailable';
        return entitlement.isPro ? 'success' : openStoreSheet();
      })
      .catch((): BillingOutcome => 'unavailable')
      .finally(() => {
        runningTransaction = null;
      });
    return runningTransaction;
  }

  return {
    refreshEntitlement,

    manageSubscription: () =>
      billing.openSubscriptionManagement().then(
        () => null,
        () => 'unavailable',
      ),

    purchasePro: () =>
      runTransaction(async () => {
        const result = await billing.purchase();
        if (result.status !== 'purchased') return result.status;
        applyEntitlement(result.entitlement, ++lastSequenceNumber);
        return result.entitlement.isPro ? 'success' : 'unavailable';
      }),

    restorePurchases: () =>
      runTransaction(async () => {
        const entitlement = await billing.restore();
        applyEntitlement(entitlement, ++lastSequenceNumber);
        return entitlement.isPro ? 'success' : 'nothingToRestore';
      }),
  };
}
