import { File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

function getFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStorage: FileStorage = {
  hasFile: async (fileName) => getFile(fileName).exists,
  readText: async (fileName) => getFile(fileName).text(),
  writeText: async (fileName, text) => getFile(fileName).write(text),
  moveFile: async (sourceName, targetName) =>
    getFile(sourceName).move(getFile(targetName), { overwrite: true }),
};
