import { registerDevMenuItems } from 'expo-dev-client';

import { BILLING_STATES, FakeBilling } from './billing.fake';
import { createDeviceServices } from '../src/api/createDeviceServices';
import type { Services } from '../src/api/types';

/** The real adapters, with a billing fake whose state is chosen in the dev menu. */
export function createPhoneServices(): Services {
  const billing = new FakeBilling();
  void registerDevMenuItems(
    BILLING_STATES.map((state) => ({
      name: `Billing: ${state}`,
      shouldCollapse: true,
      callback: () => billing.setState(state),
    })),
  );
  return { ...createDeviceServices(), billing };
}
