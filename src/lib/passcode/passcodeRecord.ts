import { isPlainObject } from 'es-toolkit';

import type { AttemptState } from './lockout';

export const PASSCODE_LENGTH = 4;

/** Stored as one value, so the attempt state is created and deleted together with the hash. */
export interface PasscodeRecord {
  readonly salt: string;
  readonly hash: string;
  readonly attempts: AttemptState;
}

function isAttemptState(value: unknown): value is AttemptState {
  return (
    isPlainObject(value) &&
    Number.isSafeInteger(value.failedAttemptCount) &&
    value.failedAttemptCount >= 0 &&
    (value.lockoutDeadlineMs === null || Number.isFinite(value.lockoutDeadlineMs))
  );
}

// Written without zod, which would otherwise be evaluated on every launch.
function isPasscodeRecord(value: unknown): value is PasscodeRecord {
  return (
    isPlainObject(value) &&
    typeof value.salt === 'string' &&
    typeof value.hash === 'string' &&
    isAttemptState(value.attempts)
  );
}

/** Throws when `json` is not a passcode record. */
export function parsePasscodeRecord(json: string): PasscodeRecord {
  const value: unknown = JSON.parse(json);
  if (isPasscodeRecord(value)) return value;
  throw new Error('Passcode record is invalid: expected salt, hash and attempts');
}
