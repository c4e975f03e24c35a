import type { Unsubscribe } from '../../api/types';
import type { FileKey } from '../files/fileFormats';
import type { JsonFile } from '../files/jsonFile';
import type { Runtime } from '../runtime';
import { subscribeEntitlementCache, subscribeEntitlementChecks } from './entitlement';
import { subscribeFile } from './persistence';
import { subscribeReminders } from './reminders';
import { subscribeTimeZone } from './timeZone';
import { subscribeWidget } from './widget';

function subscribeLanguage({ store, i18n }: Runtime): Unsubscribe {
  return store.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });
}

/** Registers every side effect of a state change. */
export function registerSubscribers(runtime: Runtime, files: JsonFile<FileKey>[]): Unsubscribe {
  const subscriptions = [
    subscribeLanguage(runtime),
    ...files.map((file) => subscribeFile(runtime, file)),
    subscribeEntitlementCache(runtime),
    subscribeEntitlementChecks(runtime),
    subscribeWidget(runtime),
    subscribeReminders(runtime),
    subscribeTimeZone(runtime),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
