import pRetry from 'p-retry';

import type { AccessTokenProvider } from './accessTokenProvider';
import { parseError, TransientDriveError } from './driveResponses';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './httpRequest';

const RETRY_COUNT = 3;

export interface DriveClientOptions {
  origin: string;
  /** The longest wait for the headers of a response, or for the next chunk of its body. */
  timeoutMs: number;
  /** Doubles with each retry, and is multiplied by a random factor from 1 to 2. */
  initialRetryDelayMs: number;
}

interface DriveRequest extends HttpRequest {
  /** A status outside 2xx that is not a failure for this request. */
  acceptedStatus?: number;
}

export interface DriveClient {
  origin: string;
  /** Refreshes the token once on 401. Rejects with `BackupStoreError`. */
  sendRequest(request: DriveRequest): Promise<HttpResponse>;
  /** Repeats `operation` after a transient failure. `attemptNumber` starts at 1. */
  runWithBackoff<Result>(operation: (attemptNumber: number) => Promise<Result>): Promise<Result>;
}

export function createDriveClient(
  tokenProvider: AccessTokenProvider,
  { origin, timeoutMs, initialRetryDelayMs }: DriveClientOptions,
): DriveClient {
  async function sendWithToken(request: HttpRequest, token: string): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    try {
      return await sendHttpRequest({ ...request, headers }, timeoutMs);
    } catch (cause) {
      // Each `fetch` implementation has its own error type and message, so neither is inspected.
      const message = `Drive sent no complete response: method=${request.method}`;
      throw new TransientDriveError('offline', message, { cause });
    }
  }

  return {
    origin,

    async sendRequest({ acceptedStatus, ...request }) {
      const token = await tokenProvider.getAccessToken();
      let response = await sendWithToken(request, token);
      if (response.status === 401) {
        response = await sendWithToken(request, await tokenProvider.refreshAccessToken(token));
      }
      if (response.status < 300 || response.status === acceptedStatus) return response;
      throw parseError(response);
    },

    runWithBackoff: (operation) =>
      pRetry(operation, {
        retries: RETRY_COUNT,
        minTimeout: initialRetryDelayMs,
        randomize: true,
        shouldRetry: (error) => error instanceof TransientDriveError,
      }),
  };
}
