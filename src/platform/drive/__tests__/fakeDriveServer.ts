import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createDriveBackupStore } from '../driveBackupStore';
import type { DriveClientOptions } from '../driveClient';
import {
  buildErrorResponse,
  createFakeDriveApi,
  type ApiRequest,
  type ApiResponse,
} from './fakeDriveApi';

/** A response replaces the one from the API; a name selects a network failure. */
export type Fault =
  | ApiResponse
  | 'neverRespond'
  | 'dropBeforeRequest'
  | 'dropDuringRequest'
  | 'dropBeforeResponse'
  | 'dropDuringResponse'
  | 'stallDuringResponse';

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  for (const stopServer of stopFunctions.splice(0)) stopServer();
});

function getFirstHalf(content: Buffer): Buffer {
  return content.subarray(0, Math.floor(content.length / 2));
}

function sendResponse(response: ServerResponse, apiResponse: ApiResponse, fault?: Fault): void {
  const body = Buffer.from(apiResponse.body ?? '');
  response.writeHead(apiResponse.status, { ...apiResponse.headers, 'Content-Length': body.length });
  if (fault === 'stallDuringResponse') response.write(getFirstHalf(body));
  else if (fault === 'dropDuringResponse')
    response.write(getFirstHalf(body), () => response.destroy());
  else response.end(body);
}

/** Serves the fake Drive API on a loopback port, and returns a store that is connected to it. */
export async function startFakeDrive(options?: Partial<DriveClientOptions>) {
  const api = createFakeDriveApi();
  const drive = {
    ...api,
    validToken: 'token-1',
    requests: [] as (ApiRequest & { receivedAtMs: number })[],
    /** One entry per upcoming request; null leaves that request unaffected. */
    nextFaults: [] as (Fault | null)[],
    /** Applies to every request after `nextFaults`. */
    permanentFault: undefined as Fault | undefined,
  };

  function handleRequest(request: ApiRequest, response: ServerResponse, fault?: Fault) {
    if (typeof fault === 'object') return sendResponse(response, fault);
    if (request.headers.authorization !== `Bearer ${drive.validToken}`) {
      return sendResponse(response, buildErrorResponse(401, 'authError'));
    }
    switch (fault) {
      case 'neverRespond':
        return;
      case 'dropBeforeRequest':
        return response.destroy();
      case 'dropDuringRequest':
        api.handleRequest({ ...request, body: getFirstHalf(request.body) });
        return response.destroy();
      case 'dropBeforeResponse':
        api.handleRequest(request);
        return response.destroy();
      default:
        return sendResponse(response, api.handleRequest(request), fault);
    }
  }

  const server = createServer(async (message, response) => {
    const request = {
      method: String(message.method),
      url: new URL(`http://${message.headers.host}${message.url}`),
      headers: message.headers,
      body: await buffer(message),
    };
    drive.requests.push({ ...request, receivedAtMs: performance.now() });
    const fault = drive.nextFaults.length > 0 ? drive.nextFaults.shift() : drive.permanentFault;
    handleRequest(request, response, fault ?? undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  stopFunctions.push(() => server.close().closeAllConnections());

  let tokenNumber = 1;
  const tokenProvider = {
    isSignedIn: () => true,
    signIn: jest.fn(async () => true),
    signOut: jest.fn(async () => {}),
    getAccessToken: jest.fn(async () => `token-${tokenNumber}`),
    refreshAccessToken: jest.fn(async () => `token-${++tokenNumber}`),
  };
  const store = createDriveBackupStore(tokenProvider, {
    origin,
    timeoutMs: 30_000,
    initialRetryDelayMs: 1,
    ...options,
  });
  return { drive, origin, store, tokenProvider };
}
