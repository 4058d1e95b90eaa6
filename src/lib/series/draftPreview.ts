import { addDays, countDaysBetween, type IsoDate } from '@/lib/dates/isoDate';
import { getLocalDate, getLocalTime, type ClockTime } from '@/lib/dates/wallClock';
import type { ReminderOffsetMin, Series } from '@/lib/model/types';
import { findNextOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { getReminderInstant } from '@/lib/reminders/reminderTime';

import { getDraftChanges, toSeries, type DraftSource, type TaskDraft } from './taskDraft';

const MAX_DAYS_PER_YEAR = 366;

interface ReminderPreview {
  /**
   * `upcoming`: the reminder for the date of the draft is ahead. `laterOccurrence`: it has passed,
   * and this is the next one of the series. `past`: it has passed, and none follows.
   */
  status: 'upcoming' | 'laterOccurrence' | 'past';
  date: IsoDate;
  time: ClockTime;
}

/** Returns the series of `source` if `draft` changes neither the date nor the rule. */
function findUnshiftedSeries(source: DraftSource, draft: TaskDraft): Series | null {
  const { hasDateChange, hasRuleChange } = getDraftChanges(source, draft);
  return hasDateChange || hasRuleChange ? null : source.series;
}

/**
 * Returns the date whose day the rule of `draft` repeats. While date and rule are unchanged it is
 * the anchor, because the occurrence may be on a clamped date, such as 28 February for the 31st.
 */
export function getRuleDate(source: DraftSource, draft: TaskDraft): IsoDate {
  return findUnshiftedSeries(source, draft)?.anchorDate ?? draft.date;
}

/** Returns the first date on or after `onOrAfter` on which `draft` repeats once it is saved. */
export function findNextDraftDate(
  source: DraftSource,
  draft: TaskDraft,
  onOrAfter: IsoDate,
): IsoDate | null {
  if (!draft.recurrence) return null;
  const series =
    findUnshiftedSeries(source, draft) ?? toSeries(draft, draft.recurrence, source.item.id);
  return findNextOccurrenceDate({ ...series, until: draft.recurrence.until }, onOrAfter);
}

export function previewReminder(
  source: DraftSource,
  draft: TaskDraft,
  offsetMin: ReminderOffsetMin,
  now: Date,
): ReminderPreview {
  const instant = getReminderInstant(draft.date, draft.time, offsetMin);
  if (instant > now) return createPreview('upcoming', instant);

  let date = findNextDraftDate(source, draft, getLocalDate(now));
  while (date !== null) {
    const laterInstant = getReminderInstant(date, draft.time, offsetMin);
    if (laterInstant > now) return createPreview('laterOccurrence', laterInstant);
    date = findNextDraftDate(source, draft, addDays(date, 1));
  }
  return createPreview('past', instant);
}

function createPreview(status: ReminderPreview['status'], instant: Date): ReminderPreview {
  return { status, date: getLocalDate(instant), time: getLocalTime(instant) };
}

/** True for an open task that does not repeat and is dated more than a year before `today`. */
export function isLikelyAnniversary(
  { item }: DraftSource,
  draft: TaskDraft,
  today: IsoDate,
): boolean {
  return !item.done && !draft.recurrence && countDaysBetween(draft.date, today) > MAX_DAYS_PER_YEAR;
}
