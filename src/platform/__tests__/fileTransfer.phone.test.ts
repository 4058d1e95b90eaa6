import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { APP_ID } from '../appIdentifiers';
import { createFileTransfer, deleteStaleCopies } from '../fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileTransfer = createFileTransfer();

/** Makes the picker return a cached copy with `text`, and no size. */
function mockPickedFile(text: string): File {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'picked.json', lastModified: 0 }],
  });
  return file;
}

function getLastSharedFile(): File {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

function failNextDeletion(): void {
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Permission denied');
  });
}

it('resolves with null when the user cancels the picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});

it('reports the size in bytes when the picker omits it', async () => {
  mockPickedFile('"우유"');

  expect(await fileTransfer.pickFile()).toMatchObject({ sizeBytes: 8 });
});

it('reads the text of the picked file', async () => {
  mockPickedFile('"우유"');

  const pickedFile = await fileTransfer.pickFile();

  expect(await pickedFile?.readText()).toBe('"우유"');
});

it("leaves no copy in the picker's directory", async () => {
  const pickerCopy = mockPickedFile('{}');

  await fileTransfer.pickFile();

  expect(pickerCopy.exists).toBe(false);
});

it('shares a file with the given name and text', async () => {
  await fileTransfer.saveFile('backup.json', '{"title":"Milk"}');

  const file = getLastSharedFile();
  expect([file.name, await file.text()]).toEqual(['backup.json', '{"title":"Milk"}']);
});

it('saves the same file name twice', async () => {
  await fileTransfer.saveFile('backup.json', 'first');
  await fileTransfer.saveFile('backup.json', 'second');

  expect(await getLastSharedFile().text()).toBe('second');
});

describe('deleteCachedCopies', () => {
  it('deletes the copy of a saved file', async () => {
    await fileTransfer.saveFile('backup.json', '{}');

    fileTransfer.deleteCachedCopies();

    expect(getLastSharedFile().exists).toBe(false);
  });

  it('deletes the copy of a picked file', async () => {
    mockPickedFile('{}');
    await fileTransfer.pickFile();

    fileTransfer.deleteCachedCopies();

    expect(Paths.cache.list()).toEqual([]);
  });

  it("deletes the system picker's inbox on iOS only", () => {
    const inbox = new Directory(Paths.document.parentDirectory, 'tmp', `${APP_ID}-Inbox`);
    inbox.create({ intermediates: true });

    fileTransfer.deleteCachedCopies();

    expect(inbox.exists).toBe(Platform.OS !== 'ios');
  });

  it('throws when a copy cannot be deleted', async () => {
    await fileTransfer.saveFile('backup.json', '{}');
    failNextDeletion();

    expect(() => fileTransfer.deleteCachedCopies()).toThrow('Permission denied');
  });
});

describe('deleteStaleCopies', () => {
  it('logs a failure instead of throwing it', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await fileTransfer.saveFile('backup.json', '{}');
    failNextDeletion();

    deleteStaleCopies();

    expect(logError).toHaveBeenCalledWith('deleteCachedCopies failed', expect.any(Error));
  });
});
