import fc from 'fast-check';

import { applyDeviceSettings } from '@/lib/backup/backupContent';
import type { AppData } from '@/lib/model/types';
import type { StoredBackup } from '@/services/backupStore';
import { backUpNow } from '@/store/backup/backupActions';
import { readCloudBackup, restoreBackup, undoRestore } from '@/store/backup/restoreActions';
import { refreshToday } from '@/store/calendarActions';
import { eraseAllData } from '@/store/lock/eraseActions';
import { setPasscode, turnOffPasscode } from '@/store/lock/passcodeActions';
import { getResultValue } from '@test/backupHelpers';
import { buildData } from '@test/builders';
import type { LaunchedRuntime } from '@test/launchRuntime';
import { PASSCODE, resumeAfterMs } from '@test/passcode';

import { defineCommand, selectElement } from './command';
import { hasEqualRecords, type StorageModel } from './storageModel';

export interface Session {
  runtime: LaunchedRuntime;
  model: StorageModel;
  /** Each manual backup, with the data at that time. */
  backups: { file: StoredBackup; data: AppData }[];
}

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;

export async function createBackup({ runtime, model, backups }: Session): Promise<void> {
  const { data } = runtime.getState();
  backups.push({ file: getResultValue(await backUpNow(runtime.app, 'icloud')), data });
  model.recordEdit(runtime.getState().data);
}

const restore = defineCommand(
  'restore',
  { index: fc.nat(9) },
  async ({ runtime: { app }, model, backups }: Session, { index }) => {
    const backup = selectElement(backups, index);
    if (!backup) return;
    const previous = model.getLatestState();
    const data = applyDeviceSettings(backup.data, previous.data.settings);
    const outcomes = [{ data, preRestoreData: previous.data }];
    // The earlier copy may be kept only if that discards no record.
    const isBackedUp = backups.some((other) => hasEqualRecords(other.data, previous.data));
    if (isBackedUp && previous.preRestoreData) {
      outcomes.push({ data, preRestoreData: previous.preRestoreData });
    }

    const parsedBackup = getResultValue(await readCloudBackup(app, 'icloud', backup.file));
    const { status } = await restoreBackup(app, parsedBackup);
    model.recordReplacement(outcomes, status === 'succeeded');
  },
);

const swapWithCopy = defineCommand('undoRestore', {}, async ({ runtime, model }: Session) => {
  const { data, preRestoreData } = model.getLatestState();
  if (!preRestoreData) return;
  const outcome = {
    data: applyDeviceSettings(preRestoreData, data.settings),
    preRestoreData: data,
  };
  const { status } = await undoRestore(runtime.app);
  model.recordReplacement([outcome], status === 'succeeded');
});

const erase = defineCommand('erase', {}, async ({ runtime, model }: Session) => {
  const previousTasks = runtime.getState().data.tasks;
  await eraseAllData(runtime.app);
  // The result can be `failed` although the commit succeeded, so the state decides.
  const isCommitted = runtime.getState().data.tasks !== previousTasks;
  model.recordReplacement([{ data: buildData(), preRestoreData: null }], isCommitted);
  // The widgets have no snapshot until the next resume.
  resumeAfterMs(runtime.services, 0);
});

const togglePasscode = defineCommand('togglePasscode', {}, async ({ runtime, model }: Session) => {
  const { app, getState } = runtime;
  if (getState().lock.passcodeStatus === 'on') await turnOffPasscode(app, PASSCODE);
  else await setPasscode(app, PASSCODE);
  model.recordEdit(getState().data);
});

const reachMidnight = defineCommand(
  'reachMidnight',
  { dayCount: fc.integer({ min: 1, max: 4 }) },
  ({ runtime }: Session, { dayCount }) => {
    const { clock } = runtime.services;
    clock.advanceByMs(dayCount * MS_PER_DAY - (clock.getNow().getTime() % MS_PER_DAY));
    refreshToday(runtime.app);
  },
);

const resume = defineCommand('resume', { hourCount: fc.nat(60) }, ({ runtime }: Session, values) =>
  resumeAfterMs(runtime.services, values.hourCount * MS_PER_HOUR),
);

/** An asynchronous user action, or the passing of time. */
export const operationCommand = fc.oneof(
  reachMidnight,
  resume,
  togglePasscode,
  defineCommand('backUp', {}, createBackup),
  { arbitrary: restore, weight: 2 },
  { arbitrary: fc.oneof({ arbitrary: swapWithCopy, weight: 3 }, erase), weight: 2 },
);
