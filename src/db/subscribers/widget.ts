import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '../../api/types';
import { createWidgetSnapshot } from '../../utils/widget/createWidgetSnapshot';
import type { WidgetSnapshot } from '../../utils/widget/types';
import type { Runtime } from '../runtime';
import { selectIsOnboarded, selectIsPro, selectRecommendation } from '../selectors';
import { SERVICE_TIMEOUT_MS, withTimeout } from '../withTimeout';
import { subscribeSerialTask } from './serialTask';

export function subscribeWidget(runtime: Runtime): Unsubscribe {
  const { store, services, i18n } = runtime;
  /** Undefined while the stored snapshot is unknown: at launch and after a failed write. */
  let writtenSnapshot: WidgetSnapshot | null | undefined;

  function createCurrentSnapshot(): WidgetSnapshot | null {
    const state = store.getState();
    if (!selectIsOnboarded(state)) return null;
    const context = { ...state.settings, t: i18n.getFixedT(state.settings.language) };
    return createWidgetSnapshot(selectRecommendation(state), state.entitlement, context);
  }

  return subscribeSerialTask(
    runtime,
    (state) => [state.profiles, state.settings, state.entitlement, selectIsPro(state)],
    async () => {
      try {
        const snapshot = createCurrentSnapshot();
        if (shallow(snapshot, writtenSnapshot)) return;
        await withTimeout(services.widget.writeSnapshot(snapshot), SERVICE_TIMEOUT_MS);
        writtenSnapshot = snapshot;
      } catch {
        writtenSnapshot = undefined;
      }
    },
  );
}
