import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '../../api/types';
import type { Runtime } from '../runtime';
import type { AppState } from '../store';

/**
 * Runs `task` at launch, on foreground, and when an element of `selectInputs` changes.
 *
 * Runs never overlap: changes during a run cause one further run. Each run starts from a timer, so
 * React commits a change before its I/O begins. `task` reads the current state and must not reject.
 */
export function subscribeSerialTask(
  { store, services }: Runtime,
  selectInputs: (state: AppState) => unknown[],
  task: () => Promise<void>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;

  async function runTask(): Promise<void> {
    isRequested = false;
    isRunning = true;
    await task();
    isRunning = false;
    if (isRequested) requestRun();
  }

  function requestRun(): void {
    isRequested = true;
    if (isRunning) return;
    clearTimeout(timer);
    timer = setTimeout(runTask, 0);
  }

  const unsubscribeFromForeground = services.lifecycle.onForeground(requestRun);
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (!shallow(selectInputs(state), selectInputs(previousState))) requestRun();
  });
  requestRun();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromStore();
    clearTimeout(timer);
    isRequested = false;
  };
}
