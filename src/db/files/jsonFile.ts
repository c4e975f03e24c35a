import * as v from 'valibot';

import type { FileStorage } from '../../api/types';
import { withTimeout } from '../withTimeout';
import { FILE_FORMATS, type FileKey, type StoredData } from './fileFormats';
import { parseJson } from './schemas';

const READ_TIMEOUT_MS = 5000;

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });

export type LoadFailure = 'damaged' | 'newerVersion' | 'unreadable';

interface FileContent<Data> {
  /** Null if the file is missing or nothing in it could be used. */
  data: Data | null;
  failure: LoadFailure | null;
}

export interface JsonFile<Key extends FileKey> extends FileContent<StoredData[Key]> {
  key: Key;
  /** True for an unreadable or newer-version file, which must never be overwritten. */
  isReadOnly: boolean;
  /** Calls must not overlap. Rejects if `isReadOnly` is true. */
  save(data: StoredData[Key]): Promise<void>;
}

function decodeFile<Key extends FileKey>(
  key: Key,
  text: string | null,
): FileContent<StoredData[Key]> {
  if (text === null) return { data: null, failure: null };
  const format = FILE_FORMATS[key];
  const envelope = parseJson(envelopeSchema, text);
  if (envelope && envelope.version > format.version) return { data: null, failure: 'newerVersion' };

  const result = v.safeParse(format.schema, envelope?.data);
  if (result.success) return { data: result.output, failure: null };
  return { data: format.recoverData?.(text) ?? null, failure: 'damaged' };
}

/** Reads one `{ version, data }` file. Never rejects, and writes nothing until `save` is called. */
export async function openJsonFile<Key extends FileKey>(
  storage: FileStorage,
  key: Key,
): Promise<JsonFile<Key>> {
  const targetName = `${key}.json`;
  const temporaryName = `${key}.tmp.json`;

  /** A move deletes its target first, so an interrupted move leaves only the temporary file. */
  async function findCurrentFileName(): Promise<string | null> {
    if (await storage.hasFile(targetName)) return targetName;
    return (await storage.hasFile(temporaryName)) ? temporaryName : null;
  }

  async function readContent(): Promise<FileContent<StoredData[Key]>> {
    const fileName = await findCurrentFileName();
    return decodeFile(key, fileName === null ? null : await storage.readText(fileName));
  }

  const content = await withTimeout(readContent(), READ_TIMEOUT_MS).catch(
    () => ({ data: null, failure: 'unreadable' }) as const,
  );
  const isReadOnly = content.failure === 'unreadable' || content.failure === 'newerVersion';
  let isTargetDamaged = content.failure === 'damaged';

  async function save(data: StoredData[Key]): Promise<void> {
    if (isReadOnly) throw new Error(`${targetName} is read-only: load failure ${content.failure}.`);
    // If the temporary file is the only copy, it must not be overwritten.
    if ((await findCurrentFileName()) === temporaryName)
      await storage.moveFile(temporaryName, targetName);
    await storage.writeText(
      temporaryName,
      JSON.stringify({ version: FILE_FORMATS[key].version, data }),
    );
    if (isTargetDamaged) {
      await storage.moveFile(targetName, `${key}.damaged-${Date.now()}.json`);
      isTargetDamaged = false;
    }
    await storage.moveFile(temporaryName, targetName);
  }

  return { key, ...content, isReadOnly, save };
}
