import { createBilling, PRO_PRODUCT_ID } from './billing';

const STORE_UNAVAILABLE = Object.assign(new Error('offline'), { code: 'StoreUnavailable' });
const TRIAL_SUBSCRIPTION = {
  expiresAtMs: Date.UTC(2027, 0, 15, 9, 30),
  inTrial: true,
  willAutoRenew: true,
};
const TRIAL_ENTITLEMENT = {
  isPro: true,
  expiresAt: '2027-01-15T09:30:00.000Z',
  inTrial: true,
  willAutoRenew: true,
};

function createFakeModule() {
  const listeners = new Map();
  return {
    getOffer: jest.fn().mockResolvedValue({ price: '9,99 €', trialDays: 7 }),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    getActiveSubscription: jest.fn().mockResolvedValue(null),
    restoreSubscription: jest.fn().mockResolvedValue(null),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emitEvent: (eventName) => listeners.get(eventName)?.({}),
  };
}

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = createFakeModule();
  billing = createBilling(nativeModule);
});

describe.each([
  ['getOffer', 'getOffer'],
  ['purchase', 'purchase'],
  ['getEntitlement', 'getActiveSubscription'],
  ['restore', 'restoreSubscription'],
  ['openSubscriptionManagement', 'openSubscriptionManagement'],
])('%s', (method, nativeMethod) => {
  it('passes the Pro product id', async () => {
    await billing[method]();
    expect(nativeModule[nativeMethod]).toHaveBeenCalledWith(PRO_PRODUCT_ID);
  });

  it('rejects when the store is unavailable', async () => {
    nativeModule[nativeMethod].mockRejectedValue(STORE_UNAVAILABLE);
    await expect(billing[method]()).rejects.toBe(STORE_UNAVAILABLE);
  });
});

describe('offer', () => {
  it('has the price and trial length of the store', async () => {
    expect(await billing.getOffer()).toEqual({
      productId: PRO_PRODUCT_ID,
      price: '9,99 €',
      trialDays: 7,
    });
  });

  it.each([undefined, null])('has no trial when the store reports %s', async (trialDays) => {
    nativeModule.getOffer.mockResolvedValue({ price: '9,99 €', trialDays });
    expect((await billing.getOffer()).trialDays).toBeNull();
  });
});

describe('purchase result', () => {
  it('carries the entitlement of a completed purchase', async () => {
    nativeModule.purchase.mockResolvedValue({
      status: 'purchased',
      subscription: TRIAL_SUBSCRIPTION,
    });
    expect(await billing.purchase()).toEqual({
      status: 'purchased',
      entitlement: TRIAL_ENTITLEMENT,
    });
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (status) => {
    nativeModule.purchase.mockResolvedValue({ status });
    expect(await billing.purchase()).toEqual({ status });
  });
});

describe.each([
  ['getEntitlement', 'getActiveSubscription'],
  ['restore', 'restoreSubscription'],
])('entitlement from %s', (method, nativeMethod) => {
  it('is Pro for an active subscription, even offline', async () => {
    nativeModule[nativeMethod].mockResolvedValue(TRIAL_SUBSCRIPTION);
    nativeModule.getOffer.mockRejectedValue(STORE_UNAVAILABLE);
    expect(await billing[method]()).toEqual(TRIAL_ENTITLEMENT);
  });

  it('has a null expiry when the store reports none', async () => {
    nativeModule[nativeMethod].mockResolvedValue({ inTrial: false, willAutoRenew: false });
    expect(await billing[method]()).toEqual({
      isPro: true,
      expiresAt: null,
      inTrial: false,
      willAutoRenew: false,
    });
  });

  it('is free for an empty read while the store is reachable', async () => {
    expect((await billing[method]()).isPro).toBe(false);
  });

  it('rejects for an empty read while the store is unreachable', async () => {
    nativeModule.getOffer.mockRejectedValue(STORE_UNAVAILABLE);
    await expect(billing[method]()).rejects.toBe(STORE_UNAVAILABLE);
  });
});

describe('onChange', () => {
  it('calls the listener for a store event', () => {
    const listener = jest.fn();
    billing.onChange(listener);
    nativeModule.emitEvent('onEntitlementChange');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('stops after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = billing.onChange(listener);
    unsubscribe();
    nativeModule.emitEvent('onEntitlementChange');
    expect(listener).not.toHaveBeenCalled();
  });
});
