import { shouldLockOnResume } from '@/lib/passcode/autoLock';
import type { LifecycleStatus } from '@/services/lifecycle';
import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';
import { lockApp } from '@/store/lock/lockActions';
import { loadPasscode, refreshLockout } from '@/store/lock/passcodeActions';

import type { Subscriber } from './subscriber';

const COUNTDOWN_INTERVAL_MS = 1000;

/**
 * Locks on resume, runs the lockout countdown, and hides the app switcher's preview. It is not built
 * on `startSubscriber`, because it must also run when the data failed to load.
 */
export function startLockSubscriber(app: AppContext): Subscriber {
  const { appSwitcherPrivacy, clock, lifecycle } = app.services;
  let backgroundStartMs: number | null = null;
  let countdownTimer: ReturnType<typeof setInterval> | undefined;
  let lastRead = Promise.resolve();

  function applyPreviewPrivacy(): void {
    const isHidden = app.store.getState().lock.passcodeStatus !== 'off';
    appSwitcherPrivacy.setPreviewHidden(isHidden).catch((error: unknown) => {
      console.error(`setPreviewHidden failed: isHidden=${isHidden}`, error);
    });
  }

  function refreshCountdown(): void {
    lastRead = refreshLockout(app);
  }

  function startCountdown(): void {
    countdownTimer ??= setInterval(refreshCountdown, COUNTDOWN_INTERVAL_MS);
  }

  function stopCountdown(): void {
    clearInterval(countdownTimer);
    countdownTimer = undefined;
  }

  function handleResume(): void {
    const nowMs = clock.getNow().getTime();
    if (backgroundStartMs !== null && shouldLockOnResume(nowMs - backgroundStartMs)) lockApp(app);
    backgroundStartMs = null;
    if (app.store.getState().lock.lockoutRemainingSeconds > 0) refreshCountdown();
  }

  function handleStatus(status: LifecycleStatus): void {
    if (status === 'background') backgroundStartMs ??= clock.getNow().getTime();
    if (status === 'active') handleResume();
  }

  function handleState({ lock, resumeCount }: AppState, previousState: AppState): void {
    if (lock.passcodeStatus !== previousState.lock.passcodeStatus) applyPreviewPrivacy();
    if (lock.lockoutRemainingSeconds > 0) startCountdown();
    else stopCountdown();

    // The Keychain rejects a background launch's read until the device's first unlock.
    const hasResumed = resumeCount !== previousState.resumeCount;
    if (hasResumed && lock.passcodeStatus === 'unreadable') lastRead = loadPasscode(app);
  }

  const unsubscribeFromStatus = lifecycle.subscribeToStatus(handleStatus);
  const unsubscribeFromStore = app.store.subscribe(handleState);

  return {
    waitUntilIdle: () => lastRead,
    stop() {
      stopCountdown();
      unsubscribeFromStatus();
      unsubscribeFromStore();
    },
  };
}
