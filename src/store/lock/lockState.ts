export interface LockState {
  /** `unreadable` means that secure storage rejected the read; the app stays locked. */
  passcodeStatus: 'loading' | 'off' | 'on' | 'unreadable';
  isLocked: boolean;
  /** False until the first unlock. The screens then stay mounted behind a lock, to keep drafts. */
  isContentMounted: boolean;
  /** For display only: the deadline in secure storage enforces the lockout. */
  lockoutRemainingSeconds: number;
}

export const INITIAL_LOCK_STATE: LockState = {
  passcodeStatus: 'loading',
  isLocked: true,
  isContentMounted: false,
  lockoutRemainingSeconds: 0,
};

export const NO_PASSCODE_LOCK_STATE: LockState = {
  passcodeStatus: 'off',
  isLocked: false,
  isContentMounted: true,
  lockoutRemainingSeconds: 0,
};
