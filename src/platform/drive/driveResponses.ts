import { z } from 'zod';

import { BackupStoreError, type StoredBackup } from '@/services/backupStore';

import type { HttpResponse } from './httpRequest';

/** A failure after which the same request may succeed. */
export class TransientDriveError extends BackupStoreError {}

export const FILE_FIELDS = 'id,name,size,modifiedTime';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const fileSchema = z
  .object({
    id: z.string().min(1),
    name: z.string(),
    // Drive encodes a 64-bit integer as a string.
    size: z.string().regex(/^\d+$/).nullish(),
    modifiedTime: z.iso.datetime({ offset: true }),
  })
  .transform((file): StoredBackup => ({
    id: file.id,
    fileName: file.name,
    sizeBytes: file.size ? Number(file.size) : null,
    modifiedAt: new Date(file.modifiedTime).toISOString(),
    isUploaded: true,
  }));

const filePageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().nullish(),
});

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Returns undefined when `text` is not JSON, as in the error page of a proxy. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(parseJson(response.text));
  if (result.success) return result.data;
  const message = `Drive returned an unexpected body: status=${response.status}`;
  throw new BackupStoreError('unknown', message, { cause: result.error });
}

export function parseFile(response: HttpResponse): StoredBackup {
  return parseBody(response, fileSchema);
}

export function parseFilePage(response: HttpResponse): z.output<typeof filePageSchema> {
  return parseBody(response, filePageSchema);
}

/** Status 403 has several meanings, which only `error.errors[].reason` distinguishes. */
export function parseError({ status, text }: HttpResponse): BackupStoreError {
  const errors = errorSchema.safeParse(parseJson(text)).data?.error.errors ?? [];
  const reasons = errors.map((error) => error.reason);
  const message = `Drive refused the request: status=${status} reasons=${reasons.join()}`;

  if (reasons.includes('storageQuotaExceeded')) return new BackupStoreError('quota', message);
  if (status === 401 || reasons.includes('insufficientPermissions')) {
    return new BackupStoreError('signIn', message);
  }
  const isRateLimited =
    status === 429 || reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason));
  if (isRateLimited || status >= 500) return new TransientDriveError('unknown', message);
  return new BackupStoreError('unknown', message);
}
