import type { IsoDate } from '@/lib/dates/isoDate';
import type { AppData, Task } from '@/lib/model/types';
import type { DeviceLocale } from '@/lib/settings/settings';
import type { UndoableChange } from '@/lib/undo/undoChange';
import type { LifecycleStatus } from '@/services/lifecycle';
import type { NotificationPermission } from '@/services/notifier';

import type { BackupState } from './backup/backupState';
import type { LockState } from './lock/lockState';

export interface Toast {
  message: string;
  /** A second line. Example: the notice that a reminder is in the past. */
  detail?: string;
  /** The change that the toast's Undo button reverts. */
  undoableChange?: UndoableChange;
}

export interface AppState {
  /** `data` holds defaults, and must not be saved or published, unless this is `ready`. */
  loadStatus: 'loading' | 'ready' | 'failed';
  hasSaveFailed: boolean;
  data: AppData;
  /** The number of unfinished restores and erases. Each discards an edit of `data` made meanwhile. */
  pendingReplacementCount: number;

  today: IsoDate;
  deviceLocale: DeviceLocale;
  lifecycleStatus: LifecycleStatus;
  /** Increments each time the app becomes active, and in each background refresh. */
  resumeCount: number;
  notificationPermission: NotificationPermission;

  selectedDate: IsoDate;
  /** A date in the month or week that the grid shows. Paging changes it, but not the selection. */
  visibleDate: IsoDate;
  /** Increments when something asks for the Calendar screen: a widget, a reminder, a search result. */
  calendarRequestCount: number;
  /** The day of the reminder that brought the app to the foreground, until it leaves again. */
  tappedReminderDate: IsoDate | null;
  /** The item that the checklist should scroll to: a search result, or a task just added. */
  scrollTarget: Task | undefined;
  isQuickEntryOpen: boolean;
  /** The name typed in the category picker and not added yet. It outlives the picker. */
  categoryNameDraft: string;
  /** The number of open forms and sheets, which a reload of the runtime would discard. */
  openEditorCount: number;
  toast: Toast | null;

  lock: LockState;
  backup: BackupState;
}
