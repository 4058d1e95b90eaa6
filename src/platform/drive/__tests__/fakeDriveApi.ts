import type { IncomingHttpHeaders } from 'node:http';

import { pick } from 'es-toolkit';

export interface ApiRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface ApiResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

interface DriveFile {
  id: string;
  name: string;
  space: 'drive' | 'appDataFolder';
  content: Buffer;
}

interface UploadSession extends Omit<DriveFile, 'id'> {
  fields: string | null;
  receivedByteCount: number;
  file?: DriveFile;
}

const CHUNK_GRANULARITY_BYTES = 256 * 1024;
const DEFAULT_FILE_FIELDS = 'kind,id,name,mimeType';

export function buildErrorResponse(status: number, reason: string): ApiResponse {
  const error = { code: status, message: reason, errors: [{ domain: 'global', reason }] };
  return { status, body: JSON.stringify({ error }) };
}

function toResource({ id, name, content }: DriveFile, fields?: string | null) {
  const resource: Record<string, string> = {
    kind: 'drive#file',
    id,
    name,
    mimeType: 'application/json',
    size: String(content.length),
    modifiedTime: '2027-01-11T08:00:00.000Z',
  };
  return pick(resource, (fields ?? DEFAULT_FILE_FIELDS).split(','));
}

/** The documented behaviour of the Drive v3 `files` methods that the app calls. */
export function createFakeDriveApi() {
  const files: DriveFile[] = [];
  const sessions: UploadSession[] = [];
  /** The sizes of the next pages. Drive may return fewer files than `pageSize`, or none. */
  const nextPageSizes: number[] = [];
  let createdFileCount = 0;

  function addFile(overrides: Partial<DriveFile> = {}): DriveFile {
    const file: DriveFile = {
      id: `file-${++createdFileCount}`,
      name: 'backup.json',
      space: 'appDataFolder',
      content: Buffer.from('{}'),
      ...overrides,
    };
    files.push(file);
    return file;
  }

  function listFiles(query: URLSearchParams): ApiResponse {
    const matches = files.filter((file) => file.space === (query.get('spaces') ?? 'drive'));
    const start = Number(query.get('pageToken')?.replace('+/=', '') ?? 0);
    if (Number.isNaN(start)) return buildErrorResponse(400, 'invalid');
    const end = start + (nextPageSizes.shift() ?? Number(query.get('pageSize') ?? 100));
    const fields = query.get('fields') ?? 'nextPageToken';
    const fileFields = fields.match(/files\((.*)\)/)?.[1];
    const hasNextPage = end < matches.length && fields.includes('nextPageToken');
    const page = {
      files: matches.slice(start, end).map((file) => toResource(file, fileFields)),
      // The prefix changes unless the client percent-encodes the token.
      nextPageToken: hasNextPage ? `+/=${end}` : undefined,
    };
    return { status: 200, body: JSON.stringify(page) };
  }

  function createSession({ url, headers, body }: ApiRequest): ApiResponse {
    const { name, parents } = JSON.parse(body.toString());
    sessions.push({
      name,
      space: parents?.includes('appDataFolder') ? 'appDataFolder' : 'drive',
      content: Buffer.alloc(Number(headers['x-upload-content-length'])),
      fields: url.searchParams.get('fields'),
      receivedByteCount: 0,
    });
    const query = `uploadType=resumable&upload_id=${sessions.length - 1}`;
    return { status: 200, headers: { Location: `${url.origin}${url.pathname}?${query}` } };
  }

  function getSessionStatus({ file, fields, receivedByteCount }: UploadSession): ApiResponse {
    if (file) return { status: 200, body: JSON.stringify(toResource(file, fields)) };
    if (receivedByteCount === 0) return { status: 308 };
    return { status: 308, headers: { Range: `bytes=0-${receivedByteCount - 1}` } };
  }

  function receiveChunk({ url, headers, body }: ApiRequest): ApiResponse {
    const session = sessions[Number(url.searchParams.get('upload_id'))];
    if (!session) return buildErrorResponse(404, 'notFound');
    const sizeBytes = session.content.length;
    if (headers['content-range'] === `bytes */${sizeBytes}`) return getSessionStatus(session);

    const start = session.receivedByteCount;
    const chunkSize = Number(headers['content-length']);
    const isNextRange =
      headers['content-range'] === `bytes ${start}-${start + chunkSize - 1}/${sizeBytes}`;
    const isValidSize =
      start + chunkSize === sizeBytes || chunkSize % CHUNK_GRANULARITY_BYTES === 0;
    if (!isNextRange || !isValidSize) return buildErrorResponse(400, 'badRequest');

    session.receivedByteCount += body.copy(session.content, start);
    if (session.receivedByteCount === sizeBytes) {
      session.file = addFile(pick(session, ['name', 'space', 'content']));
    }
    return getSessionStatus(session);
  }

  function handleFileRequest({ method, url }: ApiRequest): ApiResponse {
    const encodedId = url.pathname.match(/^\/drive\/v3\/files\/([^/]+)$/)?.[1] ?? '';
    const file = files.find(({ id }) => id === decodeURIComponent(encodedId));
    if (!file) return buildErrorResponse(404, 'notFound');
    if (method === 'DELETE') {
      files.splice(files.indexOf(file), 1);
      return { status: 204 };
    }
    const isDownload = url.searchParams.get('alt') === 'media';
    return { status: 200, body: isDownload ? file.content : JSON.stringify(toResource(file)) };
  }

  function handleRequest(request: ApiRequest): ApiResponse {
    const { pathname, searchParams } = request.url;
    if (pathname === '/drive/v3/files') return listFiles(searchParams);
    if (pathname === '/upload/drive/v3/files' && searchParams.get('uploadType') === 'resumable') {
      return request.method === 'POST' ? createSession(request) : receiveChunk(request);
    }
    return handleFileRequest(request);
  }

  return { files, nextPageSizes, addFile, handleRequest };
}
