import type { AppContext } from '../appContext';
import { eraseStoredData } from '../backup/eraseStoredData';
import { openCalendarOnDate } from '../calendarActions';
import { setCategoryNameDraft } from '../categoryActions';
import { showToast } from '../dataActions';
import { selectLocalization } from '../selectors';
import { updateLockState } from './lockActions';
import { NO_PASSCODE_LOCK_STATE } from './lockState';
import { getPasscodeRepository } from './passcodeRepository';
import { restrictCloudRestore } from './restoreAuthorization';

/** After `failed`, some steps may have run. Every step is idempotent, so the caller can retry. */
export type EraseResult = 'erased' | 'cancelled' | 'failed';

/** Returns the app to a fresh install. Cloud backups are kept. */
export async function eraseAllData(app: AppContext): Promise<EraseResult> {
  const { backupStores, fileTransfer, notifier, widgetPublisher } = app.services;
  try {
    await eraseStoredData(app);
    setCategoryNameDraft(app, '');
    fileTransfer.deleteCachedCopies();
    await notifier.cancelAll();
    await widgetPublisher.clearSnapshot();
    await backupStores.gdrive?.signOut();
    // The passcode is last, so an interrupted erase leaves whatever remains behind the lock.
    await getPasscodeRepository(app.services).deletePasscode();
  } catch {
    return 'failed';
  }

  const state = app.store.getState();
  openCalendarOnDate(app, state.today);
  updateLockState(app, NO_PASSCODE_LOCK_STATE);
  showToast(app, { message: selectLocalization(state).t('passcode.erase.done') });
  return 'erased';
}

/** The device's owner authenticates now or, with no screen lock, before the next cloud restore. */
export async function eraseForForgottenPasscode(app: AppContext): Promise<EraseResult> {
  const { authenticator } = app.services;
  const { t } = selectLocalization(app.store.getState());
  try {
    if (await authenticator.hasScreenLock()) {
      const isOwner = await authenticator.authenticateDeviceOwner(t('passcode.prompts.erase'));
      if (!isOwner) return 'cancelled';
    } else {
      await restrictCloudRestore(app);
    }
  } catch {
    return 'failed';
  }

  // The screens behind the lock hold drafts, which must not outlive the data.
  updateLockState(app, { isContentMounted: false });
  app.store.setState({ isQuickEntryOpen: false });
  return eraseAllData(app);
}
