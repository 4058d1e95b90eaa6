import type { ICloudFile } from '../../../modules/icloud-documents';
import { createICloudBackupStore } from '../iCloudBackupStore';

jest.mock('expo', () => ({}));

function buildFile(overrides?: Partial<ICloudFile>): ICloudFile {
  return {
    fileName: 'backup.json',
    sizeBytes: 2,
    modifiedAtMs: Date.UTC(2027, 0, 11, 8),
    isUploaded: false,
    isOverQuota: false,
    ...overrides,
  };
}

function buildNativeError(code: string) {
  return Object.assign(new Error('Native error'), { code });
}

function createStore() {
  const documents = {
    isAvailable: jest.fn().mockResolvedValue(true),
    listFiles: jest.fn().mockResolvedValue([buildFile()]),
    readFile: jest.fn().mockResolvedValue('{}'),
    writeFile: jest.fn().mockResolvedValue(buildFile()),
    deleteFile: jest.fn().mockResolvedValue(undefined),
  };
  return { documents, store: createICloudBackupStore(documents) };
}

async function runTimersUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([promise, jest.runAllTimersAsync()]);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fails to sign in while the device has no iCloud account', async () => {
  const { documents, store } = createStore();
  documents.isAvailable.mockResolvedValue(false);

  await expect(store.signIn()).rejects.toMatchObject({ failure: 'signIn' });
});

it('lists a file of unknown size, with its name as the id', async () => {
  const { documents, store } = createStore();
  documents.listFiles.mockResolvedValue([buildFile({ sizeBytes: undefined, isUploaded: true })]);

  expect(await store.list()).toEqual([
    {
      id: 'backup.json',
      fileName: 'backup.json',
      sizeBytes: null,
      modifiedAt: '2027-01-11T08:00:00.000Z',
      isUploaded: true,
    },
  ]);
});

it.each([
  ['ERR_ICLOUD_UNAVAILABLE', 'signIn'],
  ['ERR_ICLOUD_OFFLINE', 'offline'],
  ['ERR_UNEXPECTED', 'unknown'],
])('classifies %s as %s', async (code, failure) => {
  const { documents, store } = createStore();
  documents.readFile.mockRejectedValue(buildNativeError(code));

  await expect(store.get('backup.json')).rejects.toMatchObject({ failure });
});

describe('put', () => {
  it('waits until the file is uploaded', async () => {
    const { documents, store } = createStore();
    documents.listFiles
      .mockResolvedValueOnce([])
      .mockResolvedValueOnce([buildFile()])
      .mockResolvedValueOnce([buildFile({ isUploaded: true })]);

    const backup = await runTimersUntilSettled(store.put('{}', 'backup.json'));

    expect(backup.isUploaded).toBe(true);
  });

  it('resolves as not uploaded when the upload stays pending', async () => {
    const { documents, store } = createStore();
    const olderFile = buildFile({ fileName: 'older.json', isUploaded: true });
    documents.listFiles.mockResolvedValue([olderFile, buildFile()]);

    const backup = await runTimersUntilSettled(store.put('{}', 'backup.json'));

    expect(backup).toMatchObject({ id: 'backup.json', isUploaded: false });
  });

  it('resolves as not uploaded when the status query fails after the write', async () => {
    const { documents, store } = createStore();
    documents.listFiles.mockRejectedValue(buildNativeError('ERR_ICLOUD_OFFLINE'));

    const backup = await runTimersUntilSettled(store.put('{}', 'backup.json'));

    expect(backup.isUploaded).toBe(false);
  });

  it('fails as quota and deletes the file when iCloud storage is full', async () => {
    const { documents, store } = createStore();
    documents.listFiles.mockResolvedValue([buildFile({ isOverQuota: true })]);

    const upload = runTimersUntilSettled(store.put('{}', 'backup.json'));

    await expect(upload).rejects.toMatchObject({ failure: 'quota' });
    expect(documents.deleteFile.mock.calls).toEqual([['backup.json']]);
  });
});
