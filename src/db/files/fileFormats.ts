import {
  parseJson,
  profileListSchema,
  profileSchema,
  reminderSchema,
  type Schema,
  settingsSchema,
} from './schemas';
import { sortProfiles } from '../../utils/profiles/profileList';
import type { Profile } from '../../utils/profiles/types';
import type { Reminder } from '../../utils/reminders/types';
import type { Settings } from '../../utils/settings';

export interface StoredData {
  settings: Settings;
  /** Ordered by `sortIndex`. Empty until onboarding is complete. */
  profiles: Profile[];
  reminder: Reminder;
}

export type FileKey = keyof StoredData;

interface FileFormat<Data> {
  version: number;
  schema: Schema<Data>;
  /** Extracts what is still valid from the text of a damaged file. */
  recoverData?(text: string): Data;
}

/** Matches a JSON object that has no nested object. Braces inside strings are skipped. */
const FLAT_OBJECT_PATTERN = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

/** Scans the text instead of parsing it whole, so that a truncated file yields its profiles too. */
function recoverProfiles(text: string): Profile[] {
  const profilesById = new Map<string, Profile>();
  for (const objectText of text.match(FLAT_OBJECT_PATTERN) ?? []) {
    const profile = parseJson(profileSchema, objectText);
    if (profile) profilesById.set(profile.id, profile);
  }
  return sortProfiles([...profilesById.values()]);
}

export const FILE_FORMATS: { [Key in FileKey]: FileFormat<StoredData[Key]> } = {
  settings: { version: 1, schema: settingsSchema },
  profiles: { version: 1, schema: profileListSchema, recoverData: recoverProfiles },
  reminder: { version: 1, schema: reminderSchema },
};
