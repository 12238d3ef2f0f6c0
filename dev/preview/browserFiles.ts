import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/lib/services/deviceServices';

export const browserFiles: FileService = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    const file = asset?.file;
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteCopy: () => URL.revokeObjectURL(asset.uri),
    };
  },
};
