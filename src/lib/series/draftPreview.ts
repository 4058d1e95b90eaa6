import { addDays, type IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate } from '@/lib/dates/wallClock';
import type { ReminderOffsetMin } from '@/lib/model/types';
import { findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { getReminderInstant } from '@/lib/reminders/reminderTime';

import { toSeries, type TaskDraft } from './taskDraft';

/**
 * `upcoming`: the reminder for the date of the draft is ahead. `laterOccurrence`: it has passed,
 * and `instant` is the next one of the series. `past`: it has passed and none follows.
 */
export interface ReminderPreview {
  status: 'upcoming' | 'laterOccurrence' | 'past';
  instant: Date;
}

/** Returns the first date on or after `onOrAfter` on which `draft` repeats once it is saved. */
export function findNextDraftDate(
  draft: TaskDraft,
  exceptions: readonly IsoDate[],
  onOrAfter: IsoDate,
): IsoDate | null {
  if (!draft.recurrence) return null;
  const series = { ...toSeries(draft, draft.recurrence, 'preview'), exceptions };
  return findNextOccurrenceDate(series, onOrAfter);
}

export function previewReminder(
  draft: TaskDraft,
  exceptions: readonly IsoDate[],
  offsetMin: ReminderOffsetMin,
  now: Date,
): ReminderPreview {
  const instant = getReminderInstant(draft.date, draft.time, offsetMin);
  if (instant > now) return { status: 'upcoming', instant };

  let date = findNextDraftDate(draft, exceptions, getLocalDate(now));
  while (date !== null) {
    const laterInstant = getReminderInstant(date, draft.time, offsetMin);
    if (laterInstant > now) return { status: 'laterOccurrence', instant: laterInstant };
    date = findNextDraftDate(draft, exceptions, addDays(date, 1));
  }
  return { status: 'past', instant };
}
