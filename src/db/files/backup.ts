import * as v from 'valibot';

import { parseJson, profileListSchema } from './schemas';
import type { PickedFile } from '../../api/types';
import { MAX_PROFILE_COUNT } from '../../utils/profiles/profileList';
import type { Profile } from '../../utils/profiles/types';
import { formatLocalDate } from '../../utils/reminders/localDates';

const BACKUP_FORMAT = 'pumpwise-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 1_000_000;

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  profiles: v.optional(v.unknown()),
});

export type BackupError =
  'tooLarge' | 'foreign' | 'damaged' | 'newerVersion' | 'tooManyProfiles' | 'empty';

export type BackupContent = { profiles: Profile[] } | { error: BackupError };

export function createBackupFile(
  profiles: Profile[],
  now: Date,
): { fileName: string; text: string } {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, profiles };
  return {
    fileName: `${BACKUP_FORMAT}-${formatLocalDate(now)}.json`,
    text: JSON.stringify(backup, null, 2),
  };
}

/** All or nothing: one invalid profile rejects the file. An oversized file is not read. */
export async function readBackupFile(file: PickedFile): Promise<BackupContent> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
  const text = await file.readText();

  const header = parseJson(headerSchema, text);
  if (!header) return { error: text.includes(BACKUP_FORMAT) ? 'damaged' : 'foreign' };
  if (header.version > BACKUP_VERSION) return { error: 'newerVersion' };
  if (!Array.isArray(header.profiles)) return { error: 'damaged' };
  if (header.profiles.length === 0) return { error: 'empty' };
  if (header.profiles.length > MAX_PROFILE_COUNT) return { error: 'tooManyProfiles' };

  const result = v.safeParse(profileListSchema, header.profiles, { abortEarly: true });
  return result.success ? { profiles: result.output } : { error: 'damaged' };
}
