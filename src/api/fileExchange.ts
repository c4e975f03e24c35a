import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from './types';

export const fileExchange: FileExchange = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    const { assets } = await getDocumentAsync({
      // Mail and cloud apps report a .json file under many MIME types, so every type is accepted.
      type: '*/*',
      // Android would copy a file of any size on the main thread. `File` reads its content URI.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
