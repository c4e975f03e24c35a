import type { Unsubscribe } from '../../api/types';
import type { Runtime } from '../runtime';
import { selectSaveFailure } from '../selectors';

/**
 * Hermes caches the time zone for the life of its runtime, so reminders can follow a new zone only
 * after a reload. The reload is skipped while it would discard an unsaved change.
 */
export function subscribeTimeZone({
  store,
  services: { lifecycle, locale },
}: Runtime): Unsubscribe {
  const launchTimeZone = locale.getDeviceLocale().timeZone;
  return lifecycle.onForeground(() => {
    const state = store.getState();
    if (!state.reminder.enabled || selectSaveFailure(state) !== null) return;
    if (locale.getDeviceLocale().timeZone !== launchTimeZone) lifecycle.reloadApp();
  });
}
