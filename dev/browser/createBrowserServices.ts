import type { Billing, Notifications, Services } from '../../src/api/types';
import type { DeviceLocale } from '../../src/utils/settings';
import { BILLING_STATES, FakeBilling } from '../billing.fake';
import { createSampleProfiles, encodeFile } from '../fixtures/profiles';
import { FakeNotifications } from '../notifications.fake';
import { createFakeFileStorage, createFakeSecureStorage, type TextMap } from '../storage.fake';
import { FakeWidget } from '../widget.fake';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserFileExchange } from './fileExchange';
import { loadFonts } from './loadFonts';
import './preview.css';

const BILLING_STATE_KEY = 'billingState';

const localStorageMap: TextMap = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, text) => localStorage.setItem(key, text),
  delete: (key) => localStorage.removeItem(key),
};

/** The state is kept in localStorage, so that a purchase survives a reload. */
function createBilling(parameters: URLSearchParams): Billing {
  const requestedState = parameters.get('billing') ?? localStorage.getItem(BILLING_STATE_KEY);
  const billing = new FakeBilling(BILLING_STATES.find((state) => state === requestedState));
  billing.delayMs = Number(parameters.get('billingDelayMs'));
  billing.onChange(() => localStorage.setItem(BILLING_STATE_KEY, billing.state));
  return billing;
}

function createNotifications(parameters: URLSearchParams): Notifications {
  const notifications = new FakeNotifications();
  notifications.permission = parameters.get('notifications') === 'denied' ? 'denied' : 'granted';
  return notifications;
}

/** A browser exposes no unit preferences, so the preview starts with metric units. */
function getDeviceLocale(): DeviceLocale {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { language, region } = new Intl.Locale(locale);
  return {
    languageCodes: [language],
    regionCode: region ?? null,
    measurementSystem: null,
    temperatureUnit: null,
    timeZone,
    uses24HourClock: null,
  };
}

/** The README lists the URL parameters. */
export function createBrowserServices(): Services {
  const parameters = new URLSearchParams(location.search);
  const sampleCount = Number(parameters.get('bikes'));
  if (sampleCount > 0 && localStorage.getItem('profiles.json') === null) {
    localStorage.setItem('profiles.json', encodeFile(createSampleProfiles(sampleCount)));
  }
  loadFonts();

  return {
    billing: createBilling(parameters),
    notifications: createNotifications(parameters),
    widget: new FakeWidget(),
    fileStorage: createFakeFileStorage(localStorageMap),
    secureStorage: createFakeSecureStorage(localStorageMap),
    fileExchange: browserFileExchange,
    haptics: { playSelection() {}, playImpact() {} },
    locale: { getDeviceLocale },
    lifecycle: {
      hideSplashScreen() {},
      reloadApp: () => location.reload(),
      onForeground(listener) {
        window.addEventListener('focus', listener);
        return () => window.removeEventListener('focus', listener);
      },
    },
    dialogs: {
      confirmDestructiveAction: async ({ title, message }) =>
        window.confirm(`${title}\n${message}`),
    },
    TimePicker: BrowserTimePicker,
  };
}
