import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/lib/services/deviceServices';

export const deviceFiles: FileService = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    try {
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      file.delete();
    }
  },

  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
  },
};
