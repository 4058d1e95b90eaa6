import type { AppContext } from '@/store/appContext';
import { backUpIfDue } from '@/store/backup/backupActions';

import { startSubscriber, type Subscriber } from './subscriber';

/** Checks at launch, on resume, at midnight and when daily backup is turned on; not after edits. */
export function startAutoBackupSubscriber(app: AppContext): Subscriber {
  return startSubscriber(app, {
    name: 'autoBackup',
    selectInputs: ({ resumeCount, today, data: { settings } }) => [
      resumeCount,
      today,
      settings.autoBackupOn,
      settings.backupTarget,
    ],
    async runPass({ lifecycleStatus }) {
      // The system may end a background launch before an upload finishes.
      if (lifecycleStatus !== 'background') await backUpIfDue(app);
    },
  });
}
