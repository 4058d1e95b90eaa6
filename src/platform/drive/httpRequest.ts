import { withTimeout } from 'es-toolkit';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

/**
 * `response.text()` cannot apply a timeout per chunk. On Android, Expo's `fetch` also resolves it
 * with the partial body when the connection drops, whereas the stream reports the error.
 */
async function readBodyText({ body }: Response, timeoutMs: number): Promise<string> {
  if (!body) return '';
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (;;) {
    const chunk = await withTimeout(() => reader.read(), timeoutMs);
    if (chunk.done) return text + decoder.decode();
    text += decoder.decode(chunk.value, { stream: true });
  }
}

/**
 * Resolves with the complete response, whatever its status. `timeoutMs` limits the wait for the
 * headers and for each chunk of the body, so a slow download succeeds and a stalled one rejects.
 */
export async function sendHttpRequest(
  { url, ...init }: HttpRequest,
  timeoutMs: number,
): Promise<HttpResponse> {
  const controller = new AbortController();
  try {
    const response = await withTimeout(
      () => fetch(url, { ...init, credentials: 'omit', signal: controller.signal }),
      timeoutMs,
    );
    const text = await readBodyText(response, timeoutMs);
    return { status: response.status, headers: response.headers, text };
  } catch (error) {
    controller.abort();
    throw error;
  }
}
