import type { Billing } from './types';
import type { StoreBillingModule, StoreSubscription } from '../../modules/store-billing';
import type { Entitlement } from '../utils/pro/types';

/** The id of the yearly subscription in both App Store Connect and Play Console. */
export const PRO_PRODUCT_ID = 'pumpwise_pro_yearly';

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

function convertPeriodToDays(period: string): number {
  const match = PERIOD_PATTERN.exec(period);
  if (match === null) {
    throw new Error(`period "${period}" is not an ISO 8601 duration.`);
  }
  const [, years = 0, months = 0, weeks = 0, days = 0] = match;
  return Number(years) * 365 + Number(months) * 30 + Number(weeks) * 7 + Number(days);
}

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
      const { price, trialPeriod } = await storeBilling.getOffer(PRO_PRODUCT_ID);
      const trialDays = trialPeriod ? convertPeriodToDays(trialPeriod) : null;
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
      const subscription = storeBilling.addListener('onEntitlementChange', () => listener());
      return () => subscription.remove();
    },
    openSubscriptionManagement: () => storeBilling.openSubscriptionManagement(PRO_PRODUCT_ID),
  };
}
