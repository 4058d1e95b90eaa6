import type { AppContext } from '@/store/appContext';
import { refreshNotificationPermission } from '@/store/notificationActions';
import { selectLocalization } from '@/store/selectors';

import { startSubscriber, type Subscriber } from './subscriber';

/** Translates the system's labels and reads the permission, at launch and on resume. */
export function startNotificationSetupSubscriber(app: AppContext): Subscriber {
  return startSubscriber(app, {
    name: 'notificationSetup',
    selectInputs: (state) => [state.resumeCount, selectLocalization(state)],
    async runPass(state) {
      const { t } = selectLocalization(state);
      // The labels create the Android channels, which must exist before a granted permission
      // lets the other subscribers post notifications.
      await app.services.notifier.setLabels({
        reminderChannel: t('reminders.reminderChannel'),
        badgeChannel: t('reminders.badgeChannel'),
        markDoneAction: t('reminders.markDone'),
      });
      await refreshNotificationPermission(app);
    },
  });
}
