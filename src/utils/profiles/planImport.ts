import { MAX_PROFILE_COUNT, reindexProfiles } from './profileList';
import type { Profile } from './types';

export const IMPORT_MODES = ['add', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

export interface ImportPlan {
  /** The whole list after the import. */
  profiles: Profile[];
  added: Profile[];
  removed: Profile[];
  /** Current profiles that are also in the file, by id. They stay as they are. */
  unchanged: Profile[];
  exceedsLimit: boolean;
}

export function planImport(current: Profile[], imported: Profile[], mode: ImportMode): ImportPlan {
  const kept = mode === 'add' ? current : [];
  const keptIds = new Set(kept.map(({ id }) => id));
  const importedIds = new Set(imported.map(({ id }) => id));
  const added = imported.filter(({ id }) => !keptIds.has(id));
  const profiles = reindexProfiles([...kept, ...added]);
  return {
    profiles,
    added,
    removed: mode === 'replace' ? current : [],
    unchanged: kept.filter(({ id }) => importedIds.has(id)),
    exceedsLimit: profiles.length > MAX_PROFILE_COUNT,
  };
}
