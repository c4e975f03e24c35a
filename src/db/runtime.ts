import type { i18n as I18n } from 'i18next';

import type { BillingActions } from './billingActions';
import type { ProfileActions } from './profileActions';
import type { SettingsActions } from './settingsActions';
import type { AppStore } from './store';
import type { Services } from '../api/types';

export type Actions = ProfileActions & SettingsActions & BillingActions;

/** Everything that screens and subscribers use. `startApp` creates it. */
export interface Runtime {
  store: AppStore;
  actions: Actions;
  services: Services;
  i18n: I18n;
}
