import type { FileStorage, SecureStorage } from '../src/api/types';

/** A Map in tests, and localStorage in the browser. */
export interface TextMap {
  get(key: string): string | undefined;
  set(key: string, text: string): void;
  delete(key: string): void;
}

export function createFakeFileStorage(files: TextMap): FileStorage {
  function getText(fileName: string): string {
    const text = files.get(fileName);
    if (text === undefined) throw new Error(`File ${fileName} does not exist.`);
    return text;
  }

  return {
    hasFile: async (fileName) => files.get(fileName) !== undefined,
    readText: async (fileName) => getText(fileName),
    async writeText(fileName, text) {
      files.set(fileName, text);
    },
    async moveFile(sourceName, targetName) {
      files.set(targetName, getText(sourceName));
      files.delete(sourceName);
    },
  };
}

export function createFakeSecureStorage(items: TextMap): SecureStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}
