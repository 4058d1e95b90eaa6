import { buildErrorResponse, type ApiRequest } from './fakeDriveApi';
import { startFakeDrive, type Fault } from './fakeDriveServer';

const TWO_CHUNK_TEXT = '0123456789'.repeat(70_000);

function listContentRanges(requests: ApiRequest[]): string[] {
  return requests.flatMap((request) => request.headers['content-range'] ?? []);
}

it('creates the file in the app-data folder', async () => {
  const { drive, store } = await startFakeDrive();

  await store.put('{}', 'manual.json');

  expect(drive.files).toEqual([
    { id: 'file-1', name: 'manual.json', space: 'appDataFolder', content: Buffer.from('{}') },
  ]);
});

it('resolves with the stored file and its size in bytes', async () => {
  const { store } = await startFakeDrive();

  expect(await store.put('"우유"', 'manual.json')).toEqual({
    id: 'file-1',
    fileName: 'manual.json',
    sizeBytes: 8,
    modifiedAt: '2027-01-11T08:00:00.000Z',
    isUploaded: true,
  });
});

it('round-trips 16 MB of text whose characters span chunk boundaries', async () => {
  const { store } = await startFakeDrive();
  const text = 'é우유🥛x'.repeat(1_300_000);

  const { id, sizeBytes } = await store.put(text, 'large.json');

  expect(sizeBytes).toBe(16_900_000);
  // A failing `toBe` would print both strings.
  expect((await store.get(id)) === text).toBe(true);
});

it('resumes from the last stored byte after the connection drops in a chunk', async () => {
  const { drive, store } = await startFakeDrive();
  drive.nextFaults.push(null, 'dropDuringRequest');

  await store.put(TWO_CHUNK_TEXT, 'backup.json');

  expect(listContentRanges(drive.requests)).toEqual([
    'bytes 0-524287/700000',
    'bytes */700000',
    'bytes 262144-699999/700000',
  ]);
});

describe.each<[string, Fault]>([
  ['a lost request', 'dropBeforeRequest'],
  ['a lost response', 'dropBeforeResponse'],
  ['status 503', buildErrorResponse(503, 'backendError')],
])('after %s', (_, fault) => {
  it.each([
    ['the session request', [fault]],
    ['the first chunk', [null, fault]],
    ['the last chunk', [null, null, fault]],
    ['the last chunk and its status query', [null, null, fault, fault]],
  ])('at %s, stores exactly one complete file', async (_, faults) => {
    const { drive, store } = await startFakeDrive();
    drive.nextFaults.push(...faults);

    await store.put(TWO_CHUNK_TEXT, 'backup.json');

    expect(drive.files.map((file) => file.content.toString() === TWO_CHUNK_TEXT)).toEqual([true]);
  });
});

it('allows three retries for each chunk', async () => {
  const { drive, store } = await startFakeDrive();
  const threeDrops = Array<Fault>(3).fill('dropBeforeRequest');
  drive.nextFaults.push(null, ...threeDrops, null, null, ...threeDrops);

  expect(await store.put(TWO_CHUNK_TEXT, 'backup.json')).toMatchObject({ sizeBytes: 700_000 });
});

it('leaves no partial file when the network stays down', async () => {
  const { drive, store } = await startFakeDrive();
  drive.nextFaults.push(null, null);
  drive.permanentFault = 'dropBeforeRequest';

  const upload = store.put(TWO_CHUNK_TEXT, 'backup.json');

  await expect(upload).rejects.toMatchObject({ failure: 'offline' });
  expect(drive.files).toEqual([]);
});

it('fails as quota without a retry', async () => {
  const { drive, store } = await startFakeDrive();
  drive.nextFaults.push(null, buildErrorResponse(403, 'storageQuotaExceeded'));

  await expect(store.put('{}', 'backup.json')).rejects.toMatchObject({ failure: 'quota' });
  expect(drive.requests).toHaveLength(2);
});

it('fails when Drive acknowledges chunks and stores none', async () => {
  const { drive, store } = await startFakeDrive();
  drive.nextFaults.push(null);
  drive.permanentFault = { status: 308 };

  await expect(store.put('{}', 'backup.json')).rejects.toMatchObject({ failure: 'unknown' });
});

it('sends nothing to a session URL on another origin', async () => {
  const { drive, store } = await startFakeDrive();
  const otherServer = await startFakeDrive();
  drive.nextFaults.push({ status: 200, headers: { Location: `${otherServer.origin}/upload` } });

  await expect(store.put('{}', 'backup.json')).rejects.toMatchObject({ failure: 'unknown' });
  expect(otherServer.drive.requests).toEqual([]);
});
