import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from './types';

export const fileExchange: FileExchange = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Mail and cloud apps report a .json file under many MIME types, so every type is accepted.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
