const BACKGROUND_TIMEOUT_MS = 60_000;

/** A negative duration means that the clock was set backwards, so the real one is unknown. */
export function shouldLockOnResume(backgroundDurationMs: number): boolean {
  return backgroundDurationMs > BACKGROUND_TIMEOUT_MS || backgroundDurationMs < 0;
}
