import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '@/services/fileTransfer';

// Some Android document providers report a JSON file as one of the two generic types.
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

const getTransferDirectory = () => new Directory(Paths.cache, 'file-transfer');

/**
 * Deletes the unencrypted copy that the last transfer left in the cache. A transfer cannot delete
 * its own copy: on Android the receiving app reads it after the share sheet closes.
 */
export function deleteTransferCopy(): void {
  try {
    const directory = getTransferDirectory();
    if (directory.exists) directory.delete();
  } catch (error) {
    console.error('Deleting the file transfer directory failed', error);
  }
}

function resetTransferDirectory(): Directory {
  deleteTransferCopy();
  const directory = getTransferDirectory();
  directory.create({ idempotent: true });
  return directory;
}

export function createFileTransfer(): FileTransfer {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({
        type: PICKABLE_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      if (!assets?.[0]) return null;
      const cachedCopy = new File(assets[0].uri);
      await cachedCopy.move(resetTransferDirectory());
      // The picker's own `size` is absent when the document provider does not report it.
      return { sizeBytes: cachedCopy.size, readText: () => cachedCopy.text() };
    },

    async saveFile(fileName, text) {
      const file = new File(resetTransferDirectory(), fileName);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
  };
}
