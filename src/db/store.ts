import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileKey, StoredData } from './files/fileFormats';
import type { LoadFailure } from './files/jsonFile';
import type { CachedEntitlement } from '../utils/pro/types';

export type SaveFailure = 'writeFailed' | 'readOnly';

export interface AppState extends StoredData {
  entitlement: CachedEntitlement | null;
  /** Unix time in milliseconds at which `entitlement` is evaluated. Selectors read no clock. */
  entitlementTime: number;
  /** Unix time in milliseconds at which a store check last failed or timed out. */
  lastFailedCheckTime: number | null;
  /** The active profile's weight before the edits that are not yet applied to the other bikes. */
  weightBaseline: { profileId: string; totalWeightKg: number } | null;
  loadFailures: { key: FileKey; failure: LoadFailure }[];
  saveFailures: Record<FileKey, SaveFailure | null>;
  reminderFailure: 'permissionDenied' | 'schedulingFailed' | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(loadedState: StoredData & Pick<AppState, 'loadFailures'>): AppStore {
  return createStore<AppState>(() => ({
    ...loadedState,
    entitlement: null,
    entitlementTime: Date.now(),
    lastFailedCheckTime: null,
    weightBaseline: null,
    saveFailures: { settings: null, profiles: null, reminder: null },
    reminderFailure: null,
  }));
}
