import { attemptAsync } from 'es-toolkit';

import type { AppContext } from '../appContext';
import { updateSettings } from '../dataActions';
import { selectLocalization } from '../selectors';
import { unlockApp } from './lockActions';
import { getPasscodeRepository } from './passcodeRepository';

function promptForBiometrics({ store, services }: AppContext): Promise<boolean> {
  const { t } = selectLocalization(store.getState());
  return services.authenticator.authenticateWithBiometrics(
    t('passcode.prompts.unlock'),
    t('common.cancel'),
  );
}

/** Turning on needs one successful prompt, which is also when iOS asks for Face ID permission. */
export async function setBiometricsOn(app: AppContext, biometricsOn: boolean): Promise<void> {
  if (biometricsOn && !(await promptForBiometrics(app))) return;
  updateSettings(app, { biometricsOn });
}

/** Shows no prompt when the option is off, the passcode is unreadable, or a lockout is running. */
export async function unlockWithBiometrics(app: AppContext): Promise<void> {
  const { lock, data } = app.store.getState();
  if (!data.settings.biometricsOn) return;
  if (lock.passcodeStatus !== 'on' || lock.lockoutRemainingSeconds > 0) return;
  if (!(await promptForBiometrics(app))) return;
  unlockApp(app);
  // If the reset fails, the only effect is that earlier wrong entries stay counted.
  await attemptAsync(() => getPasscodeRepository(app.services).resetAttempts());
}
