import type { Billing } from './types';
import type { StoreBillingModule, StoreSubscription } from '../../modules/store-billing';
import type { Entitlement } from '../utils/pro/types';

/** The id of the yearly subscription in both App Store Connect and Play Console. */
export const PRO_PRODUCT_ID = 'pumpwise_pro_yearly';

function convertToEntitlement(subscription: StoreSubscription): Entitlement {
  const { expiresAtMs, inTrial, willAutoRenew } = subscription;
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null;
  return { isPro: true, expiresAt, inTrial, willAutoRenew };
}

export function createBilling(storeBilling: StoreBillingModule): Billing {
  async function resolveEntitlement(subscription: StoreSubscription | null): Promise<Entitlement> {
    if (subscription) {
      return convertToEntitlement(subscription);
    }
    // Offline, the store can report no subscription for a paying rider without raising an error.
    // A product request does raise one, so an empty read counts only if that request succeeds.
    await storeBilling.getOffer(PRO_PRODUCT_ID);
    return { isPro: false, expiresAt: null, inTrial: false, willAutoRenew: false };
  }

  return {
    async getOffer() {
      const { price, trialDays = null } = await storeBilling.getOffer(PRO_PRODUCT_ID);
      return { productId: PRO_PRODUCT_ID, price, trialDays };
    },
    async purchase() {
      const result = await storeBilling.purchase(PRO_PRODUCT_ID);
      return result.status === 'purchased'
        ? { status: 'purchased', entitlement: convertToEntitlement(result.subscription) }
        : { status: result.status };
    },
    async restore() {
      return resolveEntitlement(await storeBilling.restoreSubscription(PRO_PRODUCT_ID));
    },
    async getEntitlement() {
      return resolveEntitlement(await storeBilling.getActiveSubscription(PRO_PRODUCT_ID));
    },
    onChange(listener) {
      const eventSubscription = storeBilling.addListener('onEntitlementChange', () => listener());
      return () => eventSubscription.remove();
    },
    openSubscriptionManagement: () => storeBilling.openSubscriptionManagement(PRO_PRODUCT_ID),
  };
}
