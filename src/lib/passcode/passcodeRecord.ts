import { z } from 'zod';

import type { AttemptState } from './lockout';

export const PASSCODE_LENGTH = 4;

/** Stored as one value, so the attempt state is created and deleted together with the hash. */
export interface PasscodeRecord {
  readonly salt: string;
  readonly hash: string;
  readonly attempts: AttemptState;
}

const passcodeRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  attempts: z.object({
    failedAttemptCount: z.int().nonnegative(),
    lockoutDeadlineMs: z.number().nullable(),
  }),
});

/** Throws when `json` is not a passcode record. */
export function parsePasscodeRecord(json: string): PasscodeRecord {
  return passcodeRecordSchema.parse(JSON.parse(json));
}
