import type { Unsubscribe } from '../../api/types';
import type { FileKey, StoredData } from '../files/fileFormats';
import type { JsonFile } from '../files/jsonFile';
import type { Runtime } from '../runtime';
import type { SaveFailure } from '../store';
import { subscribeSerialTask } from './serialTask';

/** Saves each change of `file`'s data. A failed save is retried on the next change or foreground. */
export function subscribeFile<Key extends FileKey>(
  runtime: Runtime,
  file: JsonFile<Key>,
): Unsubscribe {
  const { getState, setState } = runtime.store;
  // What was recovered from a damaged file counts as unsaved, so that it is written at launch.
  let savedData: StoredData[Key] | null = file.failure === 'damaged' ? null : getState()[file.key];

  function setSaveFailure(failure: SaveFailure | null): void {
    const { saveFailures } = getState();
    if (saveFailures[file.key] !== failure)
      setState({ saveFailures: { ...saveFailures, [file.key]: failure } });
  }

  return subscribeSerialTask(
    runtime,
    ({ settings, profiles, reminder }) => [settings, profiles, reminder],
    async () => {
      const data = getState()[file.key];
      if (data === savedData) return;
      try {
        await file.save(data);
        savedData = data;
        setSaveFailure(null);
      } catch {
        setSaveFailure(file.isReadOnly ? 'readOnly' : 'writeFailed');
      }
    },
  );
}
