const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 30_000;

export interface AttemptState {
  /** Wrong entries since the last unlock or lockout. */
  readonly failedAttemptCount: number;
  /** Milliseconds since the Unix epoch. */
  readonly lockoutDeadlineMs: number | null;
}

export const INITIAL_ATTEMPT_STATE: AttemptState = {
  failedAttemptCount: 0,
  lockoutDeadlineMs: null,
};

export function hasLockout(attempts: AttemptState): boolean {
  return attempts.lockoutDeadlineMs !== null;
}

export function addFailedAttempt(attempts: AttemptState, nowMs: number): AttemptState {
  const failedAttemptCount = attempts.failedAttemptCount + 1;
  const isLimitReached = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return {
    failedAttemptCount,
    lockoutDeadlineMs: isLimitReached ? nowMs + LOCKOUT_DURATION_MS : null,
  };
}

/**
 * Ends an expired lockout, and shortens one that a clock set backwards made longer than
 * `LOCKOUT_DURATION_MS`. Returns `attempts` itself when neither applies.
 */
export function normalizeLockout(attempts: AttemptState, nowMs: number): AttemptState {
  const { lockoutDeadlineMs } = attempts;
  if (lockoutDeadlineMs === null) return attempts;
  if (lockoutDeadlineMs <= nowMs) return INITIAL_ATTEMPT_STATE;
  const maxDeadlineMs = nowMs + LOCKOUT_DURATION_MS;
  if (lockoutDeadlineMs <= maxDeadlineMs) return attempts;
  return { ...attempts, lockoutDeadlineMs: maxDeadlineMs };
}

/** Rounds up, so the result is 0 only when there is no lockout. */
export function getLockoutRemainingSeconds(attempts: AttemptState, nowMs: number): number {
  if (attempts.lockoutDeadlineMs === null) return 0;
  return Math.max(0, Math.ceil((attempts.lockoutDeadlineMs - nowMs) / 1000));
}
