import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileTransfer } from '@/services/fileTransfer';

import { APP_ID } from './appIdentifiers';

// Some Android document providers report a JSON file as one of the two generic types.
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

const getTransferDirectory = () => new Directory(Paths.cache, 'file-transfer');

/** The iOS picker imports a file here before expo-document-picker copies it to the cache. */
const getIosInboxDirectory = () =>
  new Directory(Paths.document.parentDirectory, 'tmp', `${APP_ID}-Inbox`);

function deleteCachedCopies(): void {
  const directories = [getTransferDirectory()];
  if (Platform.OS === 'ios') directories.push(getIosInboxDirectory());
  for (const directory of directories) {
    if (directory.exists) directory.delete();
  }
}

/**
 * Runs at launch and before each transfer, where a failure is only logged. A transfer cannot delete
 * its own copy: on Android the receiving app reads it after the share sheet closes.
 */
export function deleteStaleCopies(): void {
  try {
    deleteCachedCopies();
  } catch (error) {
    console.error('deleteCachedCopies failed', error);
  }
}

function resetTransferDirectory(): Directory {
  deleteStaleCopies();
  const directory = getTransferDirectory();
  directory.create({ idempotent: true });
  return directory;
}

export function createFileTransfer(): FileTransfer {
  return {
    deleteCachedCopies,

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
