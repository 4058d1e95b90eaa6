import type { AppContext } from '../appContext';
import { selectIsActiveAndUnlocked } from '../selectors';
import type { LockState } from './lockState';

export function updateLockState({ store }: AppContext, changes: Partial<LockState>): void {
  store.setState(({ lock }) => ({ lock: { ...lock, ...changes } }));
}

/** Does nothing unless a passcode is set. */
export function lockApp(app: AppContext): void {
  if (app.store.getState().lock.passcodeStatus === 'on') updateLockState(app, { isLocked: true });
}

export function unlockApp(app: AppContext): void {
  updateLockState(app, { isLocked: false, isContentMounted: true });
}

export function waitUntilActiveAndUnlocked({ store }: AppContext): Promise<void> {
  if (selectIsActiveAndUnlocked(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!selectIsActiveAndUnlocked(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
