import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createBilling } from './billing';
import { dialogs } from './dialogs';
import { fileExchange } from './fileExchange';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { TimePicker } from './TimePicker';
import type { Billing, Services } from './types';
import { createWidget } from './widget';
import { requirePressureWidgetModule } from '../../modules/pressure-widget';
import { requireStoreBillingModule } from '../../modules/store-billing';

/** Call it once, before the first render. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    notifications: createNotifications(ExpoNotifications, Linking),
    widget: createWidget(requirePressureWidgetModule(), Linking),
    fileStorage,
    secureStorage,
    fileExchange,
    haptics,
    locale,
    lifecycle: createLifecycle(),
    dialogs,
    TimePicker,
  };
}

export function createDeviceBilling(): Billing {
  return createBilling(requireStoreBillingModule());
}
