import { attemptAsync } from 'es-toolkit';

import { getLockoutRemainingSeconds, type AttemptState } from '@/lib/passcode/lockout';

import type { AppContext } from '../appContext';
import { updateSettings } from '../dataActions';
import { unlockApp, updateLockState } from './lockActions';
import { NO_PASSCODE_LOCK_STATE } from './lockState';
import { getPasscodeRepository, type Verification } from './passcodeRepository';

/** `failed` means that secure storage rejected an operation. No action in this module rejects. */
export type PasscodeResult = Verification['result'] | 'failed';

function publishLockout(app: AppContext, attempts: AttemptState | null): void {
  const nowMs = app.services.clock.getNow().getTime();
  const lockoutRemainingSeconds = attempts ? getLockoutRemainingSeconds(attempts, nowMs) : 0;
  updateLockState(app, { lockoutRemainingSeconds });
}

/** An unreadable key-value store may hold data, so it does not count as a fresh install. */
async function isFreshInstall({ services }: AppContext): Promise<boolean> {
  try {
    return (await services.keyValueStore.listKeys()).length === 0;
  } catch {
    return false;
  }
}

/** Runs at launch, before the first write to the key-value store, and again on a retry. */
export async function loadPasscode(app: AppContext): Promise<void> {
  const repository = getPasscodeRepository(app.services);
  try {
    const attempts = await repository.readAttempts();
    if (attempts === null) {
      updateLockState(app, NO_PASSCODE_LOCK_STATE);
    } else if (await isFreshInstall(app)) {
      // The iOS Keychain keeps the passcode of a previous installation.
      await repository.deletePasscode();
      updateLockState(app, NO_PASSCODE_LOCK_STATE);
    } else {
      publishLockout(app, attempts);
      updateLockState(app, { passcodeStatus: 'on' });
    }
  } catch {
    updateLockState(app, { passcodeStatus: 'unreadable', isLocked: true });
  }
}

/** Updates the countdown. A failed read ends it, and the next entry then reports the failure. */
export async function refreshLockout(app: AppContext): Promise<void> {
  const [, attempts] = await attemptAsync(() => getPasscodeRepository(app.services).readAttempts());
  publishLockout(app, attempts);
}

/** A wrong `passcode` counts towards the lockout, whichever screen asked for it. */
export async function verifyPasscode(app: AppContext, passcode: string): Promise<PasscodeResult> {
  try {
    const { result, attempts } = await getPasscodeRepository(app.services).verifyPasscode(passcode);
    publishLockout(app, attempts);
    return result;
  } catch {
    return 'failed';
  }
}

export async function unlockWithPasscode(
  app: AppContext,
  passcode: string,
): Promise<PasscodeResult> {
  const result = await verifyPasscode(app, passcode);
  if (result === 'accepted') unlockApp(app);
  return result;
}

/** Sets the first passcode, or replaces one that the caller has verified. */
export async function setPasscode(
  app: AppContext,
  passcode: string,
): Promise<'accepted' | 'failed'> {
  try {
    await getPasscodeRepository(app.services).savePasscode(passcode);
  } catch {
    return 'failed';
  }
  updateLockState(app, { passcodeStatus: 'on' });
  return 'accepted';
}

/** Also resets the passcode's options, so that a later passcode starts with titles hidden. */
export async function turnOffPasscode(
  app: AppContext,
  currentPasscode: string,
): Promise<PasscodeResult> {
  const result = await verifyPasscode(app, currentPasscode);
  if (result !== 'accepted') return result;
  try {
    await getPasscodeRepository(app.services).deletePasscode();
  } catch {
    return 'failed';
  }
  updateLockState(app, NO_PASSCODE_LOCK_STATE);
  updateSettings(app, { biometricsOn: false, showTitlesWhenLocked: false });
  return 'accepted';
}
