import { BackupStoreError } from '@/services/backupStore';

import { buildErrorResponse } from './fakeDriveApi';
import { startFakeDrive, type Fault } from './fakeDriveServer';

describe('list', () => {
  it('returns an empty array for an empty app-data folder', async () => {
    const { store } = await startFakeDrive();

    expect(await store.list()).toEqual([]);
  });

  it('returns the name, size and modification time of a file', async () => {
    const { drive, store } = await startFakeDrive();
    drive.addFile({ name: 'manual.json', content: Buffer.alloc(120) });

    expect(await store.list()).toEqual([
      {
        id: 'file-1',
        fileName: 'manual.json',
        sizeBytes: 120,
        modifiedAt: '2027-01-11T08:00:00.000Z',
        isUploaded: true,
      },
    ]);
  });

  it('follows nextPageToken through short and empty pages', async () => {
    const { drive, store } = await startFakeDrive();
    for (const id of ['a', 'b', 'c', 'd']) drive.addFile({ id });
    drive.nextPageSizes.push(1, 0, 2);

    expect((await store.list()).map((file) => file.id)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('returns a null size when Drive omits it', async () => {
    const { drive, store } = await startFakeDrive();
    const file = { id: 'a', name: 'backup.json', modifiedTime: '2027-01-11T08:00:00Z' };
    drive.nextFaults.push({ status: 200, body: JSON.stringify({ files: [file] }) });

    expect(await store.list()).toMatchObject([{ id: 'a', sizeBytes: null }]);
  });

  it.each(['<html></html>', '{}', '{"files":[{"id":"a"}]}'])(
    'rejects the body %s',
    async (body) => {
      const { drive, store } = await startFakeDrive();
      drive.nextFaults.push({ status: 200, body });

      await expect(store.list()).rejects.toMatchObject({ failure: 'unknown' });
    },
  );
});

describe('get', () => {
  it('percent-encodes the id', async () => {
    const { drive, store } = await startFakeDrive();
    drive.addFile({ id: 'a/b?c#d', content: Buffer.from('{"title":"Milk"}') });

    expect(await store.get('a/b?c#d')).toBe('{"title":"Milk"}');
  });

  it('downloads again after the connection drops in the body', async () => {
    const { drive, store } = await startFakeDrive();
    drive.addFile({ id: 'a', content: Buffer.from('{"title":"우유"}') });
    drive.nextFaults.push('dropDuringResponse');

    expect(await store.get('a')).toBe('{"title":"우유"}');
  });

  it('rejects for a missing file without a retry', async () => {
    const { drive, store } = await startFakeDrive();

    await expect(store.get('missing')).rejects.toMatchObject({ failure: 'unknown' });
    expect(drive.requests).toHaveLength(1);
  });
});

describe('deleteBackup', () => {
  it('deletes only the given file', async () => {
    const { drive, store } = await startFakeDrive();
    for (const id of ['a', 'b']) drive.addFile({ id });

    await store.deleteBackup('a');

    expect(drive.files.map((file) => file.id)).toEqual(['b']);
  });

  it('resolves when the response to a successful deletion is lost', async () => {
    const { drive, store } = await startFakeDrive();
    drive.addFile({ id: 'a' });
    drive.nextFaults.push('dropBeforeResponse');

    await expect(store.deleteBackup('a')).resolves.toBeUndefined();
  });
});

describe('authorization', () => {
  it('refreshes an expired token and repeats the request', async () => {
    const { drive, store, tokenProvider } = await startFakeDrive();
    drive.validToken = 'token-2';

    expect(await store.list()).toEqual([]);
    expect(tokenProvider.refreshAccessToken.mock.calls).toEqual([['token-1']]);
  });

  it('fails as signIn when Drive also rejects the refreshed token', async () => {
    const { drive, store } = await startFakeDrive();
    drive.permanentFault = buildErrorResponse(401, 'authError');

    await expect(store.list()).rejects.toMatchObject({ failure: 'signIn' });
    expect(drive.requests).toHaveLength(2);
  });

  it('fails as signIn when the token lacks the Drive scope', async () => {
    const { drive, store } = await startFakeDrive();
    drive.permanentFault = buildErrorResponse(403, 'insufficientPermissions');

    await expect(store.list()).rejects.toMatchObject({ failure: 'signIn' });
  });

  it('is signed out from a rejected session until the next sign-in', async () => {
    const { drive, store } = await startFakeDrive();
    drive.permanentFault = buildErrorResponse(401, 'authError');

    await expect(store.list()).rejects.toThrow();
    expect(await store.isSignedIn()).toBe(false);

    await store.signIn();
    expect(await store.isSignedIn()).toBe(true);
  });

  it('stays signed in when a token is unavailable offline', async () => {
    const { store, tokenProvider } = await startFakeDrive();
    tokenProvider.getAccessToken.mockRejectedValue(new BackupStoreError('offline', 'No network'));

    await expect(store.list()).rejects.toMatchObject({ failure: 'offline' });
    expect(await store.isSignedIn()).toBe(true);
  });
});

describe('transient failures', () => {
  it.each<[string, Fault]>([
    ['429', buildErrorResponse(429, 'rateLimitExceeded')],
    ['403 rateLimitExceeded', buildErrorResponse(403, 'rateLimitExceeded')],
    ['403 userRateLimitExceeded', buildErrorResponse(403, 'userRateLimitExceeded')],
    ['500', buildErrorResponse(500, 'backendError')],
    ['502 with an HTML body', { status: 502, body: '<html>Bad Gateway</html>' }],
    ['a dropped connection', 'dropBeforeRequest'],
  ])('retries after %s', async (_, fault) => {
    const { drive, store } = await startFakeDrive();
    drive.nextFaults.push(fault);

    expect(await store.list()).toEqual([]);
  });

  it('stops after three retries', async () => {
    const { drive, store } = await startFakeDrive();
    drive.permanentFault = buildErrorResponse(503, 'backendError');

    await expect(store.list()).rejects.toMatchObject({ failure: 'unknown' });
    expect(drive.requests).toHaveLength(4);
  });

  it('waits four times the initial delay, or more, before the third retry', async () => {
    const { drive, store } = await startFakeDrive({ initialRetryDelayMs: 50 });
    drive.permanentFault = buildErrorResponse(503, 'backendError');

    await expect(store.list()).rejects.toThrow();

    const [, , secondRetry, thirdRetry] = drive.requests;
    expect(thirdRetry.receivedAtMs - secondRetry.receivedAtMs).toBeGreaterThan(195);
  });

  it.each<[string, Fault]>([
    ['every connection drops', 'dropBeforeRequest'],
    ['the server never responds', 'neverRespond'],
    ['the body stalls after the headers', 'stallDuringResponse'],
  ])('fails as offline when %s', async (_, fault) => {
    const { drive, store } = await startFakeDrive({ timeoutMs: 100 });
    drive.permanentFault = fault;

    await expect(store.list()).rejects.toMatchObject({ failure: 'offline' });
  });
});
