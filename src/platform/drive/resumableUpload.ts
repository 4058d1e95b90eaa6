import { BackupStoreError, type StoredBackup } from '@/services/backupStore';

import type { DriveClient } from './driveClient';
import { FILE_FIELDS, parseFile, TransientDriveError } from './driveResponses';

// Drive requires a multiple of 256 KiB. One chunk must fit in the request timeout on a slow link.
const CHUNK_SIZE_BYTES = 512 * 1024;
const RESUME_INCOMPLETE_STATUS = 308;
const JSON_MIME_TYPE = 'application/json';

interface UploadSession {
  client: DriveClient;
  url: string;
  content: Uint8Array<ArrayBuffer>;
}

type UploadStatus =
  { isComplete: true; file: StoredBackup } | { isComplete: false; receivedByteCount: number };

/** Safe to repeat: a session creates its file only when it receives the last byte. */
async function createSessionUrl(client: DriveClient, fileName: string, sizeBytes: number) {
  const response = await client.sendRequest({
    method: 'POST',
    url: `${client.origin}/upload/drive/v3/files?uploadType=resumable&fields=${FILE_FIELDS}`,
    headers: {
      'Content-Type': `${JSON_MIME_TYPE}; charset=UTF-8`,
      'X-Upload-Content-Type': JSON_MIME_TYPE,
      'X-Upload-Content-Length': String(sizeBytes),
    },
    body: JSON.stringify({ name: fileName, parents: ['appDataFolder'] }),
  });
  const location = response.headers.get('Location');
  // This URL receives the backup and the access token.
  if (location?.startsWith(`${client.origin}/`)) return location;
  throw new BackupStoreError('unknown', `Upload session is not on origin=${client.origin}`);
}

async function sendToSession(
  { client, url, content }: UploadSession,
  byteRange: string,
  chunk?: Uint8Array<ArrayBuffer>,
): Promise<UploadStatus> {
  const response = await client.sendRequest({
    method: 'PUT',
    url,
    headers: {
      'Content-Type': JSON_MIME_TYPE,
      'Content-Range': `bytes ${byteRange}/${content.length}`,
    },
    body: chunk,
    acceptedStatus: RESUME_INCOMPLETE_STATUS,
  });
  if (response.status !== RESUME_INCOMPLETE_STATUS) {
    return { isComplete: true, file: parseFile(response) };
  }
  // The header is absent until Drive has stored a byte.
  const lastByteIndex = response.headers.get('Range')?.match(/^bytes=0-(\d+)$/)?.[1];
  return { isComplete: false, receivedByteCount: lastByteIndex ? Number(lastByteIndex) + 1 : 0 };
}

function queryStatus(session: UploadSession): Promise<UploadStatus> {
  return sendToSession(session, '*');
}

async function sendChunk(session: UploadSession, offset: number): Promise<UploadStatus> {
  const chunk = session.content.slice(offset, offset + CHUNK_SIZE_BYTES);
  const status = await sendToSession(session, `${offset}-${offset + chunk.length - 1}`, chunk);
  if (status.isComplete || status.receivedByteCount > offset) return status;
  throw new TransientDriveError('unknown', `Drive stored no byte of a chunk: offset=${offset}`);
}

/** After a failed request, Drive may have none, some or all of the chunk. */
async function resumeUpload(session: UploadSession): Promise<UploadStatus> {
  const status = await queryStatus(session);
  return status.isComplete ? status : sendChunk(session, status.receivedByteCount);
}

/** Creates exactly one file in the app-data folder: every retry uses the same session. */
export async function uploadFile(
  client: DriveClient,
  fileName: string,
  text: string,
): Promise<StoredBackup> {
  // Offsets count bytes, and a chunk can end inside a character.
  const content = new TextEncoder().encode(text);
  const url = await client.runWithBackoff(() => createSessionUrl(client, fileName, content.length));
  const session = { client, url, content };

  let offset = 0;
  for (;;) {
    const status = await client.runWithBackoff((attemptNumber) =>
      attemptNumber === 1 ? sendChunk(session, offset) : resumeUpload(session),
    );
    if (status.isComplete) return status.file;
    offset = status.receivedByteCount;
  }
}
