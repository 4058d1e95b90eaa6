import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { createBackupMiddleware } from '../../dev/backupMiddleware';

const profileId = randomUUID();
const profileDirectory = path.join(__dirname, '../../dev/.backups/icloud', profileId);
const server = createServer(createBackupMiddleware((_, response) => response.end('next')));

function sendRequest(pathname: string, init?: RequestInit) {
  return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}${pathname}`, init);
}

function sendFileRequest(fileName: string, init?: RequestInit) {
  return sendRequest(`/dev-backups/icloud/${profileId}/${encodeURIComponent(fileName)}`, init);
}

function putFile(fileName: string) {
  const headers = { 'X-Modified-At': '2027-01-11T08:00:00.000Z' };
  return sendFileRequest(fileName, { method: 'PUT', headers, body: '"우유"' });
}

async function listFiles() {
  return (await sendFileRequest('')).json();
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
afterEach(() => rm(profileDirectory, { recursive: true, force: true }));

it('writes a file to the directory of its target and profile', async () => {
  await putFile('backup.json');

  expect(await readFile(path.join(profileDirectory, 'backup.json'), 'utf8')).toBe('"우유"');
});

it("lists a file with its size and the browser's time", async () => {
  await putFile('backup.json');

  expect(await listFiles()).toMatchObject([
    { id: 'backup.json', sizeBytes: 8, modifiedAt: '2027-01-11T08:00:00.000Z' },
  ]);
});

it('deletes a file', async () => {
  await putFile('backup.json');

  await sendFileRequest('backup.json', { method: 'DELETE' });

  expect(await listFiles()).toEqual([]);
});

it("does not serve one profile's file to another profile", async () => {
  await putFile('backup.json');

  expect((await sendRequest('/dev-backups/icloud/other/backup.json')).status).toBe(404);
});

it.each(['../backup.json', '..\\backup.json', 'a/b.json', '.hidden'])(
  'refuses the file name %s',
  async (fileName) => {
    expect((await putFile(fileName)).status).toBe(400);
  },
);

it('passes other requests to the next middleware', async () => {
  expect(await (await sendRequest('/index.bundle')).text()).toBe('next');
});
