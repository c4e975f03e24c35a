import { createEmitter } from './emitter';
import { PRO_PRODUCT_ID } from '../src/api/billing';
import type { Billing, PurchaseResult, Unsubscribe } from '../src/api/types';
import type { Entitlement, Offer } from '../src/utils/pro/types';

const TRIAL_DAYS = 7;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** `refusing` resolves each purchase as cancelled, and `pending` as awaiting approval. */
export const BILLING_STATES = [
  'notSubscribed',
  'trial',
  'subscribed',
  'expired',
  'offline',
  'refusing',
  'pending',
] as const;

export type BillingState = (typeof BILLING_STATES)[number];

export class FakeBilling implements Billing {
  state: BillingState;
  /** The delay before each response. */
  delayMs = 0;
  willAutoRenew = true;
  private periodStartTime = Date.now();
  private readonly changes = createEmitter();

  constructor(state: BillingState = 'notSubscribed') {
    this.state = state;
  }

  setState(state: BillingState): void {
    this.state = state;
    this.periodStartTime = Date.now();
    this.changes.emit();
  }

  async getOffer(): Promise<Offer> {
    await this.waitForStore();
    return {
      productId: PRO_PRODUCT_ID,
      price: '€14.99',
      trialDays: this.state === 'expired' ? null : TRIAL_DAYS,
    };
  }

  async purchase(): Promise<PurchaseResult> {
    await this.waitForStore();
    if (this.state === 'refusing') return { status: 'cancelled' };
    if (this.state === 'pending') return { status: 'pending' };
    this.setState(this.state === 'notSubscribed' ? 'trial' : 'subscribed');
    return { status: 'purchased', entitlement: this.createEntitlement() };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  /** Responds with the entitlement at the time of the call, so a delayed response can be stale. */
  async getEntitlement(): Promise<Entitlement> {
    const entitlement = this.createEntitlement();
    await this.waitForStore();
    return entitlement;
  }

  onChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  openSubscriptionManagement(): Promise<void> {
    return this.waitForStore();
  }

  private createEntitlement(): Entitlement {
    const inTrial = this.state === 'trial';
    if (!inTrial && this.state !== 'subscribed') {
      return { isPro: false, expiresAt: null, inTrial, willAutoRenew: false };
    }
    const expiryTime = this.periodStartTime + (inTrial ? TRIAL_DAYS : 365) * MS_PER_DAY;
    return {
      isPro: true,
      expiresAt: new Date(expiryTime).toISOString(),
      inTrial,
      willAutoRenew: this.willAutoRenew,
    };
  }

  private async waitForStore(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.state === 'offline') {
      throw Object.assign(new Error('The billing state is offline.'), { code: 'StoreUnavailable' });
    }
  }
}
