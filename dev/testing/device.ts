import { jest } from '@jest/globals';
import { createElement } from 'react';

import type { Profile } from '../../src/utils/profiles/types';
import { createDefaultSettings, type DeviceLocale, type Settings } from '../../src/utils/settings';
import { type BillingState, FakeBilling } from '../billing.fake';
import { createEmitter } from '../emitter';
import { createProfiles, encodeFile } from '../fixtures/profiles';
import { FakeNotifications } from '../notifications.fake';
import { createFakeFileStorage, createFakeSecureStorage } from '../storage.fake';
import { FakeWidget } from '../widget.fake';

export const METRIC_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'IE',
  measurementSystem: 'metric',
  temperatureUnit: 'celsius',
  timeZone: 'Europe/Dublin',
  uses24HourClock: true,
};

export interface DeviceOptions {
  /** The stored profiles. An empty list is a fresh install. */
  bikes?: Partial<Profile>[];
  billing?: BillingState;
  settings?: Partial<Settings>;
  locale?: Partial<DeviceLocale>;
}

/** Returns every service as a fake, together with the state behind the fakes. */
export function createDevice({ bikes = [{}], billing, settings, locale }: DeviceOptions = {}) {
  const deviceLocale = { ...METRIC_LOCALE, ...locale };
  const files = new Map<string, string>();
  const secureItems = new Map<string, string>();
  const foreground = createEmitter();
  if (bikes.length > 0) {
    files.set('profiles.json', encodeFile(createProfiles(bikes)));
    files.set(
      'settings.json',
      encodeFile({
        ...createDefaultSettings(deviceLocale),
        activeProfileId: 'profile-0',
        ...settings,
      }),
    );
  }

  return {
    files,
    secureItems,
    deviceLocale,
    foreground,
    readStoredData: (key) => JSON.parse(files.get(`${key}.json`)).data,
    billing: new FakeBilling(billing),
    notifications: new FakeNotifications(),
    widget: new FakeWidget(),
    fileStorage: createFakeFileStorage(files),
    secureStorage: createFakeSecureStorage(secureItems),
    fileExchange: { shareJsonFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    locale: { getDeviceLocale: () => ({ ...deviceLocale }) },
    lifecycle: {
      onForeground: foreground.subscribe,
      hideSplashScreen: jest.fn(),
      reloadApp: jest.fn(),
    },
    dialogs: { confirmDestructiveAction: jest.fn(async () => true) },
    TimePicker: (props) => createElement('TimePicker', props),
  };
}

export function createPickedFile(text: string) {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createPendingPromise() {
  return new Promise<never>(() => {});
}

/** Replacements for an asynchronous service method. */
export const SERVICE_FAULTS = [
  ['rejects', () => Promise.reject(new Error('The service failed.'))],
  ['never responds', createPendingPromise],
];
