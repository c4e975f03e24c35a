import type { Services, Unsubscribe } from './api/types';
import { createBillingActions } from './db/billingActions';
import { readEntitlementCache } from './db/entitlementCache';
import { openJsonFile } from './db/files/jsonFile';
import { createProfileActions } from './db/profileActions';
import type { Runtime } from './db/runtime';
import { createSettingsActions } from './db/settingsActions';
import { createAppStore } from './db/store';
import { registerSubscribers } from './db/subscribers/registerSubscribers';
import { withTimeout } from './db/withTimeout';
import { createI18n } from './utils/i18n/createI18n';
import { DEFAULT_REMINDER } from './utils/reminders/reminder';
import { createDefaultSettings } from './utils/settings';

const ENTITLEMENT_CACHE_TIMEOUT_MS = 2000;

export interface StartedApp {
  runtime: Runtime;
  /** Called after the first render, so that no subscriber delays it. */
  startSubscribers(): Unsubscribe;
}

/** Loads the stored state. A failing service never rejects it, and it never waits for billing. */
export async function startApp(services: Services): Promise<StartedApp> {
  const cachedEntitlement = readEntitlementCache(services.secureStorage);
  const files = await Promise.all([
    openJsonFile(services.fileStorage, 'profiles'),
    openJsonFile(services.fileStorage, 'settings'),
    openJsonFile(services.fileStorage, 'reminder'),
  ]);
  const [profilesFile, settingsFile, reminderFile] = files;

  const store = createAppStore({
    profiles: profilesFile.data ?? [],
    settings: settingsFile.data ?? createDefaultSettings(services.locale.getDeviceLocale()),
    reminder: reminderFile.data ?? DEFAULT_REMINDER,
    loadFailures: files.flatMap(({ key, failure }) => (failure ? [{ key, failure }] : [])),
  });

  // The first render waits for the cache, so that a paying rider never sees free mode.
  // After a timeout the app starts without it, and applies it when it arrives.
  const cacheApplied = cachedEntitlement.then((entitlement) => {
    if (store.getState().entitlement === null) store.setState({ entitlement });
  });
  await withTimeout(cacheApplied, ENTITLEMENT_CACHE_TIMEOUT_MS).catch(() => undefined);

  const runtime: Runtime = {
    store,
    services,
    i18n: createI18n(store.getState().settings.language),
    actions: {
      ...createProfileActions(store),
      ...createSettingsActions(store, services.notifications),
      ...createBillingActions(store, services.billing),
    },
  };
  return { runtime, startSubscribers: () => registerSubscribers(runtime, files) };
}
